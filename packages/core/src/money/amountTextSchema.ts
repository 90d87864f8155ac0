import { z } from 'zod';
import type { Language } from '../locale';
import { parseAmount, type ParseAmountOptions } from './parseAmount';

/** Parses a form field. An issue's message is the `AmountError`. */
export function createAmountTextSchema(
  language: Language,
  options?: ParseAmountOptions
): z.ZodType<string, string> {
  return createOptionalAmountTextSchema(language, options).pipe(z.string('empty'));
}

/** Parses a form field, and gives null for an empty one. */
export function createOptionalAmountTextSchema(
  language: Language,
  options?: ParseAmountOptions
): z.ZodType<string | null, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, language, options);
    if (result.isValid) return result.amount;
    if (result.error !== 'empty') context.addIssue(result.error);
    return null;
  });
}
