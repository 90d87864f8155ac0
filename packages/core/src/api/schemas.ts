import { z } from 'zod';

export const decimalSchema = z.string().regex(/^\d{1,20}(\.\d{1,20})?$/);
export const positiveDecimalSchema = decimalSchema.regex(/[1-9]/);

// The year is bounded because PostgreSQL rejects year 0000, which ISO 8601 allows.
const YEAR_PATTERN = /^20\d\d-/;
export const instantSchema = z.iso.datetime().regex(YEAR_PATTERN);
export const calendarDateSchema = z.iso.date().regex(YEAR_PATTERN);

export const apiErrorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  retryAfterSeconds: z.number().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;

/**
 * Omits the items that fail `itemSchema`, so that an installed app accepts a newer server.
 * A non-empty list without a valid item is rejected, so that it cannot replace cached data.
 */
export function createTolerantListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items, context) => {
    const validItems = items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    });
    if (items.length > 0 && validItems.length === 0) {
      context.addIssue(`None of the ${items.length} list items matches the item schema`);
    }
    return validItems;
  });
}

/** A database id. It fits PostgreSQL's `bigint`. */
export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/);

// PostgreSQL cannot store NUL or an unpaired surrogate. Tab and line breaks are allowed.
const PRINTABLE_TEXT_PATTERN = /^[^\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]*$/u;

/** Non-empty text that a person typed, trimmed. The app translates each issue's message. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .max(maxLength, 'too_long')
    .regex(PRINTABLE_TEXT_PATTERN, 'control_character');
}
