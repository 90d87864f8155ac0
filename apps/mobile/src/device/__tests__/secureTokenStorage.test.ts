import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureTokenStorage } from '../secureTokenStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes the key that it reads, and excludes it from backups', async () => {
  await secureTokenStorage.readToken();
  await secureTokenStorage.writeToken('token');

  expect(setItemAsync).toHaveBeenCalledWith(jest.mocked(getItemAsync).mock.lastCall[0], 'token', {
    keychainAccessible: 6,
  });
});
