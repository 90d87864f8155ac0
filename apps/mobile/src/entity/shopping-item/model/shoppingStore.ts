import {
  budgetSchema,
  Decimal,
  isInStoreBarcode,
  knownProductSchema,
  shoppingItemSchema,
  type KnownProduct,
  type ShoppingItem,
} from '@morocota/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createPersistedStore, upsertById } from '~/shared/storage';

const listSchema = z.object({
  items: z.array(shoppingItemSchema),
  budget: budgetSchema.nullable(),
  rateChoice: z.string(),
});

export const shoppingStore = createPersistedStore({
  key: 'shopping-list',
  version: 1,
  schema: listSchema,
  initialValue: { items: [], budget: null, rateChoice: 'official' },
});

export const knownProductStore = createPersistedStore({
  key: 'known-products',
  version: 1,
  schema: z.array(knownProductSchema),
  initialValue: [],
});

export function updateShoppingList(changes: Partial<z.infer<typeof listSchema>>): void {
  void shoppingStore.updateValue((list) => ({ ...list, ...changes }));
}

function upsertItem(item: ShoppingItem): void {
  updateShoppingList({ items: upsertById(shoppingStore.getValue().items, item) });
}

/** Also remembers the name and price of the item's barcode. */
export function saveItem(item: ShoppingItem): void {
  upsertItem(item);
  if (!item.barcode || isInStoreBarcode(item.barcode)) return;
  void knownProductStore.updateValue((products) => [
    ...products.filter(({ barcode }) => barcode !== item.barcode),
    knownProductSchema.parse(item),
  ]);
}

export function checkItem(item: ShoppingItem, checked: boolean): void {
  upsertItem({ ...item, checked });
}

export function deleteItems(shouldDelete: (item: ShoppingItem) => boolean): void {
  updateShoppingList({
    items: shoppingStore.getValue().items.filter((item) => !shouldDelete(item)),
  });
}

/** Adds one more of a product, to its existing row if the list has one. Returns that row. */
export function addKnownProduct(product: KnownProduct): ShoppingItem {
  const listedItem = shoppingStore
    .getValue()
    .items.find(({ barcode }) => barcode === product.barcode);
  const item = listedItem
    ? { ...listedItem, quantity: Decimal(listedItem.quantity).plus(1).toFixed() }
    : { ...product, id: randomUUID(), quantity: '1', checked: false };
  upsertItem(item);
  return item;
}
