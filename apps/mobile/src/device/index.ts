import type { BuildConfig, Services } from '~/shared/services';
import { cameraScanner } from './cameraScanner';
import { deviceLocation } from './deviceLocation';
import { selectMapView } from './map/selectMapView';
import { secureTokenStorage } from './secureTokenStorage';
import { systemSharing } from './systemSharing';

export function createDeviceServices(config: BuildConfig): Services {
  return {
    config,
    tokenStorage: secureTokenStorage,
    location: deviceLocation,
    scanner: cameraScanner,
    sharing: systemSharing,
    MapView: selectMapView(),
  };
}
