import { decimalSchema, DEFAULT_REMOTE_CONFIG, remoteConfigSchema } from '@morocota/core';
import { Argument, type Command } from 'commander';
import { runAuditedWrite } from '../operator/audit';
import { upsertConfigValue } from '../remote-config/queries';
import { parseArgument, type ExecuteCommand } from './command';

const CONFIG_KEYS = Object.entries(DEFAULT_REMOTE_CONFIG).flatMap(([section, values]) =>
  Object.keys(values).map((name) => `${section}.${name}`)
);

export function addConfigCommand(program: Command, executeCommand: ExecuteCommand): void {
  program
    .command('set-config')
    .description(
      'set a fuel price (USD per litre), the Pago Móvil fee preset or the IGTF percentage'
    )
    .addArgument(new Argument('<key>', 'the value to set').choices(CONFIG_KEYS))
    .argument('<value>', 'a number without grouping, such as 0.50 or 0,50')
    .action((key: string, valueText: string) => {
      const [section = '', name = ''] = key.split('.');
      const value = parseArgument('value', decimalSchema, valueText.replace(',', '.'));
      parseArgument('value', remoteConfigSchema, { [section]: { [name]: value } });

      return executeCommand(async (context) => {
        await runAuditedWrite(context, 'set-config', { key, value }, (client) =>
          upsertConfigValue(client, section, name, value)
        );
        return `${key} is now ${value}.`;
      });
    });
}
