import type { TokenStorage } from '~/shared/services';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem('token'),
  writeToken: async (token) => localStorage.setItem('token', token),
  deleteToken: async () => localStorage.removeItem('token'),
};
