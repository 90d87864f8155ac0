export * from './convertAmount';
export * from './exchangeRate';
export * from './gap';
export * from './resolveRates';
export * from './schemas';
export * from './valueDate';
