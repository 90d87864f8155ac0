import { getDistanceMeters, type Coordinates } from './coordinates';

export const REGIONS = ['ve', 'border', 'intl'] as const;
export type Region = (typeof REGIONS)[number];

const BORDER_RADIUS_METERS = 50_000;
const COLOMBIAN_CROSSINGS = [
  { name: 'San Antonio', lat: 7.82, lng: -72.45 },
  { name: 'Boca de Grita', lat: 8.36, lng: -72.4 },
  { name: 'Paraguachón', lat: 11.36, lng: -72.13 },
  { name: 'El Amparo', lat: 7.09, lng: -70.74 },
  { name: 'Puerto Páez', lat: 6.2, lng: -67.47 },
];

/** What the app keeps of a location fix. `country` is null when reverse geocoding failed. */
export interface LocatedArea {
  country: string | null;
  isNearBorder: boolean;
}

export interface RegionInput {
  regionSetting: Region;
  isRegionAutomatic: boolean;
  /** Null when the location permission is not granted or no fix has arrived. */
  locatedArea: LocatedArea | null;
}

export function isNearBorderCrossing(position: Coordinates): boolean {
  return COLOMBIAN_CROSSINGS.some(
    (crossing) => getDistanceMeters(position, crossing) <= BORDER_RADIUS_METERS
  );
}

export function resolveRegion({
  regionSetting,
  isRegionAutomatic,
  locatedArea,
}: RegionInput): Region {
  if (!isRegionAutomatic || !locatedArea) return regionSetting;
  if (locatedArea.isNearBorder) return 'border';
  if (!locatedArea.country) return regionSetting;
  if (locatedArea.country !== 'VE') return 'intl';
  return regionSetting === 'border' ? 'border' : 've';
}
