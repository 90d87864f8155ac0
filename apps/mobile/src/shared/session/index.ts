import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { TokenStorage } from '../services';

interface Session {
  token: string | null;
  restoreSession(): Promise<void>;
  startSession(token: string): Promise<void>;
  endSession(): Promise<void>;
}

export type SessionStore = StoreApi<Session>;

export function createSessionStore(tokenStorage: TokenStorage): SessionStore {
  return createStore<Session>((setState) => ({
    token: null,
    async restoreSession() {
      // A token that the keystore cannot decrypt means that the user signs in again.
      setState({ token: await tokenStorage.readToken().catch(() => null) });
    },
    async startSession(token) {
      await tokenStorage.writeToken(token);
      setState({ token });
    },
    async endSession() {
      setState({ token: null });
      await tokenStorage.deleteToken();
    },
  }));
}

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSession(): Session {
  return useStore(useSessionStore());
}
