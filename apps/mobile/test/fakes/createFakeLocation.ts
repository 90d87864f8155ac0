import type { LocationFix, LocationPermission, LocationService } from '~/shared/services';

export interface FakeLocationOptions {
  /** `undetermined` becomes `precise` when it is requested. */
  permission?: LocationPermission;
  fix?: Partial<LocationFix>;
  country?: string | null;
}

const CARACAS_FIX = { lat: 10.506, lng: -66.915, accuracyMeters: 10, isMocked: false };

export function createFakeLocation(options: FakeLocationOptions = {}): LocationService {
  const { country = 'VE' } = options;
  const fix = { ...CARACAS_FIX, ...options.fix };
  let permission = options.permission ?? 'precise';

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'precise';
      return permission;
    },
    getRecentPosition: async () => ({ lat: fix.lat, lng: fix.lng }),
    getPreciseFix: async () => fix,
    getCountry: async () => country,
  };
}
