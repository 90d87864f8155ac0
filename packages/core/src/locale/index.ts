export * from './language';
export * from './normalizeSearchText';
