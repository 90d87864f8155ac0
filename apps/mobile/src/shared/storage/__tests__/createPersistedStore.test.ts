import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createPersistedStore } from '../createPersistedStore';

async function createNameStore(storedText: string) {
  await AsyncStorage.clear();
  await AsyncStorage.setItem('names', storedText);
  return createPersistedStore({
    key: 'names',
    version: 1,
    schema: z.string().array(),
    initialValue: [],
  });
}

const STORED_TEXT = '{"version":1,"value":["Ana"]}';

it('applies a change made before hydration to the stored value', async () => {
  const store = await createNameStore(STORED_TEXT);

  await store.updateValue((names) => [...names, 'Luis']);

  expect(await AsyncStorage.getItem('names')).toBe('{"version":1,"value":["Ana","Luis"]}');
});

it.each([
  ['{"version":1,"val', 'unreadable'],
  ['{"version":1,"value":[5]}', 'unreadable'],
  ['{"version":2,"value":{}}', 'newer_version'],
])('preserves %s with the status %s', async (storedText, expectedStatus) => {
  const store = await createNameStore(storedText);

  await store.updateValue(() => ['Luis']);

  expect(await AsyncStorage.getItem('names')).toBe(storedText);
  expect(store.useStore.getState().status).toBe(expectedStatus);
});

it('does not overwrite a value after a failed read', async () => {
  const store = await createNameStore(STORED_TEXT);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));

  await store.updateValue(() => []);

  expect(await AsyncStorage.getItem('names')).toBe(STORED_TEXT);
});

it('archives an unreadable value before replacing it', async () => {
  const store = await createNameStore('corrupt');
  await store.updateValue(() => ['Ana']);

  await store.replaceUnreadableValue();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries.map(([, text]) => text)).toEqual([STORED_TEXT, 'corrupt']);
});

it('refuses a value that Android could not read back', async () => {
  const store = await createNameStore(STORED_TEXT);

  expect(await store.updateValue(() => ['ñ'.repeat(1_000_000)])).toBe(false);
});
