import { createContext } from 'react';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { BuildConfig } from './buildConfig';
import type { LocationService } from './location';
import type { TokenStorage } from './tokenStorage';

/** What an entry point passes to the app: device adapters on a phone, and fakes elsewhere. */
export interface Services {
  config: BuildConfig;
  tokenStorage: TokenStorage;
  location: LocationService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
