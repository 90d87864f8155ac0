export * from './currency';
export * from './decimal';
export * from './formatNumber';
export * from './parseAmount';
export * from './amountTextSchema';
