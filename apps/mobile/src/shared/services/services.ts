import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { MapViewProps } from '../map';
import type { Billing } from './billing';
import type { BuildConfig } from './buildConfig';
import type { LocationService } from './location';
import type { BackgroundTask, Push } from './push';
import type { Scanner } from './scanner';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** What an entry point passes to the app: device adapters on a phone, and fakes elsewhere. */
export interface Services {
  config: BuildConfig;
  tokenStorage: TokenStorage;
  location: LocationService;
  scanner: Scanner;
  sharing: Sharing;
  push: Push;
  backgroundTask: BackgroundTask;
  /** Absent until store billing is implemented. */
  billing?: Billing;
  MapView: ComponentType<MapViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
