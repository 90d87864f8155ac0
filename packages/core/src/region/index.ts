export * from './coordinates';
export * from './deviceCountry';
export * from './regionFeatures';
export * from './resolveRegion';
