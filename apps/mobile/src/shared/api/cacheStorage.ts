import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AsyncStorage as PersisterStorage } from '@tanstack/query-persist-client-core';

interface CacheLimits {
  keyPrefix: string;
  maxEntryLength: number;
  maxTotalLength: number;
}

async function readEntryLengths(keyPrefix: string): Promise<Map<string, number>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await AsyncStorage.multiGet(keys);
  return new Map(entries.map(([key, text]) => [key, text?.length ?? 0]));
}

/** AsyncStorage with a size limit. It evicts the entries that were written least recently. */
export function createCacheStorage({
  keyPrefix,
  maxEntryLength,
  maxTotalLength,
}: CacheLimits): PersisterStorage {
  let pendingLengths: Promise<Map<string, number>> | undefined;

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, text) {
      if (text.length > maxEntryLength) return AsyncStorage.removeItem(key);

      const lengthsByKey = await (pendingLengths ??= readEntryLengths(keyPrefix));
      // A Map iterates in insertion order, so inserting again makes `key` the last to be evicted.
      lengthsByKey.delete(key);
      lengthsByKey.set(key, text.length);

      let totalLength = [...lengthsByKey.values()].reduce((sum, length) => sum + length);
      for (const [oldestKey, length] of lengthsByKey) {
        if (totalLength <= maxTotalLength) break;
        totalLength -= length;
        lengthsByKey.delete(oldestKey);
        await AsyncStorage.removeItem(oldestKey);
      }
      return AsyncStorage.setItem(key, text);
    },
  };
}
