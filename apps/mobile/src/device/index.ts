import type { BuildConfig, Services } from '~/shared/services';
import { deviceLocation } from './deviceLocation';
import { secureTokenStorage } from './secureTokenStorage';

export function createDeviceServices(config: BuildConfig): Services {
  return {
    config,
    tokenStorage: secureTokenStorage,
    location: deviceLocation,
  };
}
