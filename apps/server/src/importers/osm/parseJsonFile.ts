import type { z } from 'zod';
import { InputError } from '../../InputError';

export function parseJsonFile<Output>(
  text: string,
  schema: z.ZodType<Output>,
  formatName: string
): Output {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new InputError(`The ${formatName} is not JSON: ${(error as Error).message}`);
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new InputError(
    `The ${formatName} is invalid at ${issue?.path.join('.') || 'the top level'}: ${issue?.message}`
  );
}
