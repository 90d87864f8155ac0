export * from './locationStore';
export * from './useLocationRequest';
export * from './useRegionFeatures';
