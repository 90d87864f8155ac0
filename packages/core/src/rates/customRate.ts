import { z } from 'zod';
import { createTextSchema, instantSchema, positiveDecimalSchema } from '../api';
import type { Language } from '../locale';
import { createAmountTextSchema, CURRENCIES, type Currency } from '../money';

const fieldsSchema = z
  .object({
    name: createTextSchema(30),
    baseCurrency: z.enum(CURRENCIES),
    quoteCurrency: z.enum(CURRENCIES),
  })
  .refine((rate) => rate.baseCurrency !== rate.quoteCurrency, {
    path: ['baseCurrency'],
    message: 'same_currency',
  });

/** A rate that a shop or an agent sets, in the direction in which it is quoted. */
export const customRateSchema = fieldsSchema.safeExtend({
  id: z.uuid(),
  quotePerBase: positiveDecimalSchema,
  updatedAt: instantSchema,
});
export type CustomRate = z.infer<typeof customRateSchema>;

export function isCustomRateApplicable(
  customRate: CustomRate,
  currencies: readonly Currency[]
): boolean {
  return (
    currencies.includes(customRate.baseCurrency) && currencies.includes(customRate.quoteCurrency)
  );
}

type CustomRateFields = Omit<CustomRate, 'id' | 'updatedAt'>;

/** Each issue's message is a key that the app translates. */
export function createCustomRateFormSchema(
  language: Language
): z.ZodType<CustomRateFields, CustomRateFields> {
  return fieldsSchema.safeExtend({ quotePerBase: createAmountTextSchema(language) });
}
