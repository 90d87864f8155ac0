import { z } from 'zod';
import { positiveDecimalSchema } from '../api';

export const PRICE_CURRENCIES = ['USD', 'VES', 'COP'] as const;
export const QUANTITY_UNITS = ['unit', 'kg'] as const;
export const MAX_ITEM_NAME_LENGTH = 80;

const barcodeSchema = z.string().regex(/^\d{13}$/);

export const shoppingItemSchema = z.object({
  id: z.uuid(),
  name: z.string().max(MAX_ITEM_NAME_LENGTH),
  barcode: barcodeSchema.nullable(),
  quantity: positiveDecimalSchema,
  unit: z.enum(QUANTITY_UNITS),
  /** Per unit or kilogram, in `currency` as typed. Null until the shopper knows it. */
  price: positiveDecimalSchema.nullable(),
  currency: z.enum(PRICE_CURRENCIES),
  checked: z.boolean(),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

export const budgetSchema = z.object({
  amount: positiveDecimalSchema,
  currency: z.enum(PRICE_CURRENCIES),
});
export type Budget = z.infer<typeof budgetSchema>;

/** The name and last price of a barcode that was scanned before. */
export const knownProductSchema = shoppingItemSchema
  .pick({ name: true, price: true, currency: true, unit: true })
  .extend({ barcode: barcodeSchema });
export type KnownProduct = z.infer<typeof knownProductSchema>;
