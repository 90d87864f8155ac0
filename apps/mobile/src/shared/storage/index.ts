export * from './createPersistedStore';
export * from './upsertById';
