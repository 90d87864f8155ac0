import type { BuildConfig, Services } from '~/shared/services';
import { backgroundTask } from './backgroundTask';
import { cameraScanner } from './cameraScanner';
import { deviceLocation } from './deviceLocation';
import { localPush } from './localPush';
import { selectMapView } from './map/selectMapView';
import { secureTokenStorage } from './secureTokenStorage';
import { systemSharing } from './systemSharing';

export { defineBackgroundTask } from './backgroundTask';

export function createDeviceServices(config: BuildConfig): Services {
  return {
    config,
    tokenStorage: secureTokenStorage,
    location: deviceLocation,
    scanner: cameraScanner,
    sharing: systemSharing,
    push: localPush,
    backgroundTask,
    MapView: selectMapView(),
  };
}
