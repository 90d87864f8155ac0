import { idSchema } from '@morocota/core';
import type { Request } from 'express';
import { z } from 'zod';
import { createInvalidInputError } from './HttpError';

/** Validates a request's body, query or parameters. Throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`
  );
  throw createInvalidInputError(problems.join('; '));
}

/** A parameter without a value, as in `?municipality=`, counts as absent. */
export function parseQuery<Output>(schema: z.ZodType<Output>, request: Request): Output {
  return parseInput(
    schema,
    Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''))
  );
}

const idParametersSchema = z.object({ id: idSchema });

export function parseId(request: Request): string {
  return parseInput(idParametersSchema, request.params).id;
}
