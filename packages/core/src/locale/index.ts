export * from './language';
export * from './searchText';
