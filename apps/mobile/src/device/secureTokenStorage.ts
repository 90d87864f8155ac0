import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { TokenStorage } from '~/shared/services';

const TOKEN_KEY = 'session-token';

export const secureTokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) =>
    setItemAsync(TOKEN_KEY, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
