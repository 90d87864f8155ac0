import type { Coordinates } from '@morocota/core';

/** `undetermined` can still be requested; `denied` can be changed only in the system settings. */
export type LocationPermission = 'precise' | 'approximate' | 'undetermined' | 'denied';

export interface LocationFix extends Coordinates {
  accuracyMeters: number;
  isMocked: boolean;
}

/** The position and country methods can reject or stay pending forever, so callers set a timeout. */
export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** A low-power position that can be a few minutes old. */
  getRecentPosition(): Promise<Coordinates>;
  getPreciseFix(): Promise<LocationFix>;
  /** Returns an ISO 3166-1 alpha-2 code. */
  getCountry(position: Coordinates): Promise<string | null>;
}
