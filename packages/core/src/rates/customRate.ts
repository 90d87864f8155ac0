import { z } from 'zod';
import { instantSchema, positiveDecimalSchema } from '../api';
import { CURRENCIES, type Currency } from '../money';

export const MAX_CUSTOM_RATE_NAME_LENGTH = 30;

/** A rate that a shop or an agent sets, in the direction in which it is quoted. */
export const customRateSchema = z
  .object({
    id: z.uuid(),
    name: z.string().min(1).max(MAX_CUSTOM_RATE_NAME_LENGTH),
    baseCurrency: z.enum(CURRENCIES),
    quoteCurrency: z.enum(CURRENCIES),
    quotePerBase: positiveDecimalSchema,
    updatedAt: instantSchema,
  })
  .refine((rate) => rate.baseCurrency !== rate.quoteCurrency);
export type CustomRate = z.infer<typeof customRateSchema>;

export function isCustomRateApplicable(
  customRate: CustomRate,
  currencies: readonly Currency[]
): boolean {
  return (
    currencies.includes(customRate.baseCurrency) && currencies.includes(customRate.quoteCurrency)
  );
}
