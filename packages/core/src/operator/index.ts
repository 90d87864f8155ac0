export * from './bulletin';
export * from './moderation';
export * from './rateSources';
export * from './stationEdit';
