import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { ApiClientContext, createApiClient, QueryProvider } from '~/shared/api';
import { ServicesContext, type Services } from '~/shared/services';
import { createSessionStore, SessionContext } from '~/shared/session';

/** Builds the app over the services of an entry point. Tests pass `routes`, as Jest has no `require.context`. */
export function createRootComponent(
  services: Services,
  routes: ComponentProps<typeof ExpoRoot>['context'] = require.context('./app')
): ComponentType {
  const sessionStore = createSessionStore(services.tokenStorage);
  const apiClient = createApiClient(services.config.apiUrl, sessionStore);

  return function Root(): ReactNode {
    return (
      <ServicesContext value={services}>
        <SessionContext value={sessionStore}>
          <ApiClientContext value={apiClient}>
            <QueryProvider>
              <ExpoRoot context={routes} />
            </QueryProvider>
          </ApiClientContext>
        </SessionContext>
      </ServicesContext>
    );
  };
}
