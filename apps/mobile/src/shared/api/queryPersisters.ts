import { DAY_MS } from '@morocota/core';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { createCacheStorage } from './cacheStorage';

const KEY_PREFIX = 'query-cache';

const persisterOptions = {
  prefix: KEY_PREFIX,
  // Increment when the shape of a cached response changes.
  buster: '1',
  // Android's AsyncStorage holds 6 MB. Half stays free for the user's own data.
  storage: createCacheStorage({
    keyPrefix: KEY_PREFIX,
    maxEntryLength: 1_500_000,
    maxTotalLength: 2_500_000,
  }),
};

// Pass one of these as the `persister` of a public query. Queries are not persisted by default.
export const persistUntilReplaced = createQueryPersister({
  ...persisterOptions,
  maxAge: Infinity,
}).persisterFn;
export const persistForSevenDays = createQueryPersister({
  ...persisterOptions,
  maxAge: 7 * DAY_MS,
}).persisterFn;
