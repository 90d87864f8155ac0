import { z } from 'zod';
import { InputError } from '../InputError';
import type { AuditContext } from '../operator/audit';

/** Runs a command against the database, and prints the text that it returns. */
export type ExecuteCommand = (
  runCommand: (context: AuditContext) => Promise<string>
) => Promise<void>;

export function parseArgument<Output>(
  name: string,
  schema: z.ZodType<Output>,
  value: unknown
): Output {
  const result = schema.safeParse(value);
  if (!result.success)
    throw new InputError(
      `Invalid ${name}: ${JSON.stringify(value)}\n${z.prettifyError(result.error)}`
    );
  return result.data;
}
