import AsyncStorage from '@react-native-async-storage/async-storage';
import { createCacheStorage } from '../cacheStorage';

const LIMITS = { keyPrefix: 'cache', maxEntryLength: 5, maxTotalLength: 10 };

beforeEach(() => AsyncStorage.clear());

it('evicts the oldest cache entry, and no other key, above the total limit', async () => {
  await AsyncStorage.multiSet([
    ['settings', '12345'],
    ['cache-a', '12345'],
    ['cache-b', '12345'],
  ]);

  await createCacheStorage(LIMITS).setItem('cache-c', '1');

  expect(await AsyncStorage.getAllKeys()).toEqual(['settings', 'cache-b', 'cache-c']);
});

it('does not store an entry above the entry limit', async () => {
  await createCacheStorage(LIMITS).setItem('cache-a', '123456');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
