import { expireStation, type Station } from '@morocota/core';
import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApiClient } from '~/shared/api';
import { useNow } from '~/shared/clock';
import { getStationListOptions } from './stationQueries';

/** Updates a few stations of the country-wide list from the small lists of their municipalities. */
export function useFreshStations(stations: Station[], listUpdatedAtMs: number): Station[] {
  const apiClient = useApiClient();
  const now = useNow();
  const isFocused = useIsFocused();
  const municipalities = new Set(stations.map((station) => station.municipality));
  const queries = useQueries({
    queries: [...municipalities].map((code) => ({
      ...getStationListOptions(apiClient, code),
      enabled: isFocused,
    })),
  });

  const newerStations = queries.flatMap((query) =>
    query.dataUpdatedAt >= listUpdatedAtMs ? (query.data ?? []) : []
  );
  return stations.map((station) =>
    expireStation(newerStations.find(({ id }) => id === station.id) ?? station, now)
  );
}
