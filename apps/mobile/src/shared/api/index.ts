export * from './ApiError';
export * from './apiClient';
export * from './QueryProvider';
export { persistForSevenDays, persistUntilReplaced } from './queryPersisters';
