export interface CountrySignals {
  /** ISO 3166-1 alpha-2 code of the last permitted location fix. */
  locationCountry: string | null;
  localeRegion: string | null;
  timeZone: string | null;
}

// Phones in any country ship with these regions, because they are the defaults of a language.
const LANGUAGE_DEFAULT_REGIONS = ['US', 'ES', 'MX', '419'];

/** Returns an ISO 3166-1 alpha-2 code, or null for an unknown country outside Venezuela. */
export function getDeviceCountry({
  locationCountry,
  localeRegion,
  timeZone,
}: CountrySignals): string | null {
  if (locationCountry) return locationCountry;
  if (localeRegion && !LANGUAGE_DEFAULT_REGIONS.includes(localeRegion)) return localeRegion;
  return timeZone === 'America/Caracas' ? 'VE' : null;
}
