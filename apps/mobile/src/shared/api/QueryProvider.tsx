import { MINUTE_MS } from '@morocota/core';
import {
  addEventListener as addNetInfoListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { hasErrorCode } from './ApiError';

// NetInfo would otherwise poll a Google host.
configureNetInfo({ reachabilityShouldRun: () => false });

function createQueryClient(): QueryClient {
  return new QueryClient({
    // NetInfo can be wrong, so `always` sends each request and never replays a write later.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 5 * MINUTE_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && hasErrorCode(error, 'network', 'unavailable'),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    // A background task can start the app without showing it.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active')
    );
    return () => subscription.remove();
  }, []);
  useEffect(
    () => addNetInfoListener((state) => onlineManager.setOnline(state.isConnected !== false)),
    []
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
