import { Command } from 'commander';
import { addAccountCommands } from './accountCommands';
import type { ExecuteCommand } from './command';
import { addConfigCommand } from './configCommand';
import { addImportCommands } from './importCommands';
import { addInboxCommands } from './inboxCommands';
import { addPlateCommand } from './plateCommand';

export function createProgram(executeCommand: ExecuteCommand): Command {
  const program = new Command('npm run cli --').description(
    'Morocota operator commands. They need DATABASE_URL.'
  );
  for (const addCommands of [
    addImportCommands,
    addAccountCommands,
    addConfigCommand,
    addPlateCommand,
    addInboxCommands,
  ]) {
    addCommands(program, executeCommand);
  }
  return program;
}
