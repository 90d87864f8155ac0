import type { z } from 'zod';
import { HttpError } from './HttpError';

/** Validates a request's body, query or parameters. Throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`
  );
  throw new HttpError(400, { code: 'invalid_input', message: problems.join('; ') });
}
