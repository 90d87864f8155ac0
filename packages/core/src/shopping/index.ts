export * from './barcode';
export * from './itemForm';
export * from './shoppingList';
export * from './shoppingTotals';
