import {
  calendarDateSchema,
  createTextSchema,
  getCaracasDayEnd,
  idSchema,
  INBOX_KINDS,
} from '@morocota/core';
import { Option, type Command } from 'commander';
import { z } from 'zod';
import { deleteInboxItem, insertInboxItem } from '../inbox/queries';
import { InputError } from '../InputError';
import { runAuditedWrite } from '../operator/audit';
import { parseArgument, type ExecuteCommand } from './command';

const titleSchema = createTextSchema(120);
const bodySchema = createTextSchema(2000);

const optionsSchema = z
  .object({
    kind: z.enum(INBOX_KINDS),
    title: titleSchema,
    body: bodySchema,
    titleEn: titleSchema.optional(),
    bodyEn: bodySchema.optional(),
    code: createTextSchema(40).optional(),
    expires: calendarDateSchema.transform(getCaracasDayEnd).optional(),
  })
  .refine(
    ({ kind, code, expires }) => kind !== 'coupon' || (code && expires),
    'A coupon needs --code and --expires'
  );

export function addInboxCommands(program: Command, executeCommand: ExecuteCommand): void {
  program
    .command('publish-inbox-item')
    .description('publish a notification, coupon or release note')
    .addOption(new Option('--kind <kind>').choices(INBOX_KINDS).makeOptionMandatory())
    .requiredOption('--title <text>', 'in Spanish')
    .requiredOption('--body <text>', 'in Spanish')
    .option('--title-en <text>', 'in English; defaults to the Spanish title')
    .option('--body-en <text>', 'in English; defaults to the Spanish body')
    .option('--code <code>', "a coupon's code")
    .option('--expires <date>', 'the last day on which the item is shown, as YYYY-MM-DD')
    .action((options: unknown) => {
      const { expires: expiresAt, ...texts } = parseArgument('options', optionsSchema, options);
      const item = { ...texts, expiresAt };
      return executeCommand(async (context) => {
        if (expiresAt && expiresAt <= context.now)
          throw new InputError(`--expires ends at ${expiresAt.toISOString()}, which is past`);
        const id = await runAuditedWrite(context, 'publish-inbox-item', item, (client, now) =>
          insertInboxItem(client, item, now)
        );
        return `Published inbox item ${id}.`;
      });
    });

  program
    .command('remove-inbox-item')
    .description('remove an inbox item')
    .argument('<id>', 'as printed at publication and listed by GET /inbox')
    .action((idText: string) => {
      const id = parseArgument('id', idSchema, idText);
      return executeCommand((context) =>
        runAuditedWrite(context, 'remove-inbox-item', { id }, async (client) => {
          if (!(await deleteInboxItem(client, id)))
            throw new InputError(`No inbox item has id=${id}`);
          return `Removed inbox item ${id}.`;
        })
      );
    });
}
