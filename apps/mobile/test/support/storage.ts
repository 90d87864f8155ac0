import AsyncStorage from '@react-native-async-storage/async-storage';

/** Makes writes to `failingKey` reject, until the returned function is called. */
export function failStorageWrites(failingKey: string) {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const writeItem = setItem.getMockImplementation();
  setItem.mockImplementation((key, value) =>
    key === failingKey ? Promise.reject(new Error('disk full')) : writeItem(key, value)
  );
  return () => setItem.mockImplementation(writeItem);
}
