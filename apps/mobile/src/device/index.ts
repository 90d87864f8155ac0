import type { BuildConfig, Services } from '~/shared/services';
import { deviceLocation } from './deviceLocation';
import { selectMapView } from './map/selectMapView';
import { secureTokenStorage } from './secureTokenStorage';

export function createDeviceServices(config: BuildConfig): Services {
  return {
    config,
    tokenStorage: secureTokenStorage,
    location: deviceLocation,
    MapView: selectMapView(),
  };
}
