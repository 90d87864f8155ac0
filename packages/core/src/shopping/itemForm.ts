import { z } from 'zod';
import { createTextSchema } from '../api';
import type { Language } from '../locale';
import { createAmountTextSchema, createOptionalAmountTextSchema } from '../money';
import { MAX_ITEM_NAME_LENGTH, PRICE_CURRENCIES, type ShoppingItem } from './shoppingList';

export type ItemFields = Pick<ShoppingItem, 'name' | 'quantity' | 'unit' | 'price' | 'currency'>;
export type ItemFormValues = ItemFields & { price: string };

/** Each issue's message is a key that the app translates. */
export function createItemFormSchema(language: Language): z.ZodType<ItemFields, ItemFormValues> {
  const commonSchema = z.object({
    name: createTextSchema(MAX_ITEM_NAME_LENGTH),
    price: createOptionalAmountTextSchema(language),
    currency: z.enum(PRICE_CURRENCIES),
  });
  return z.discriminatedUnion('unit', [
    commonSchema.extend({
      unit: z.literal('unit'),
      quantity: createAmountTextSchema(language).pipe(z.string().regex(/^\d+$/, 'not_whole')),
    }),
    commonSchema.extend({
      unit: z.literal('kg'),
      quantity: createAmountTextSchema(language, { isMeasurement: true }),
    }),
  ]);
}
