export * from './closures';
export * from './municipality';
export * from './proximity';
export * from './queue';
export * from './schemas';
export * from './stationFilters';
export * from './stationState';
export * from './venezuelaOutline';
