import { calendarDateSchema, NATIONAL_AREA_CODE, plateDigitsSchema } from '@morocota/core';
import type { Command } from 'commander';
import { runAuditedWrite } from '../operator/audit';
import { insertPlatePublication } from '../plate-schedule/queries';
import { parseArgument, type ExecuteCommand } from './command';

export function addPlateCommand(program: Command, executeCommand: ExecuteCommand): void {
  program
    .command('set-national-plates')
    .description(
      "publish one day's national plate digits; bulletins set those of a state or municipality"
    )
    .argument('<date>', 'YYYY-MM-DD')
    .argument('<digits...>', 'such as 1 2')
    .action((dateText: string, digitTexts: string[]) => {
      const date = parseArgument('date', calendarDateSchema, dateText);
      const digits = parseArgument(
        'digits',
        plateDigitsSchema,
        digitTexts
          .join()
          .match(/[^,\s]+/g)
          ?.map(Number)
      );
      const publication = { date, digits, areaCode: NATIONAL_AREA_CODE };

      return executeCommand(async (context) => {
        await runAuditedWrite(context, 'set-national-plates', publication, (client) =>
          insertPlatePublication(client, publication)
        );
        return `The national digits of ${date} are ${digits.join(', ')}.`;
      });
    });
}
