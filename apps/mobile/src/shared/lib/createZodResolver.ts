import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** For flat forms. @hookform/resolvers is CommonJS, and makes Metro bundle react-hook-form twice. */
export function createZodResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const entries = result.error.issues.map(({ path, code, message }) => [
      path[0],
      { type: code, message },
    ]);
    return { values: {}, errors: Object.fromEntries(entries) as FieldErrors<Values> };
  };
}
