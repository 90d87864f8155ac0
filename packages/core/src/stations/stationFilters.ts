import type { Station } from './schemas';

/** The four counts of the station summary. Each is also a filter. */
export const STATION_FILTERS = ['active', 'out_of_service', 'diesel', 'super_premium'] as const;
export type StationFilter = (typeof STATION_FILTERS)[number];

export function filterStations(stations: Station[], filter: StationFilter | null): Station[] {
  if (filter === null) return stations;
  if (filter === 'active' || filter === 'out_of_service')
    return stations.filter((station) => station.status === filter);
  return stations.filter(
    (station) => station.status !== 'out_of_service' && station.fuels.includes(filter)
  );
}
