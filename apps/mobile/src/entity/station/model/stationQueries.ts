import { MINUTE_MS, SECOND_MS, type Station, type StationDetail } from '@morocota/core';
import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  persistForSevenDays,
  persistUntilReplaced,
  useApiClient,
  type ApiClient,
} from '~/shared/api';
import { getStation } from '../api/getStation';
import { getStations } from '../api/getStations';

const DETAIL_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function getStationListOptions(
  apiClient: ApiClient,
  municipality: string | null
): UseQueryOptions<Station[]> {
  return {
    queryKey: ['stations', municipality],
    queryFn: () => getStations(apiClient, municipality),
    staleTime: municipality ? 30 * SECOND_MS : 15 * MINUTE_MS,
    persister: persistUntilReplaced,
  };
}

interface ListOptions {
  isEnabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

/** A null `municipality` gives the whole country. A covered screen sends no request. */
export function useStationsQuery(
  municipality: string | null,
  { isEnabled = true, ...timing }: ListOptions = {}
): UseQueryResult<Station[]> {
  return useQuery({
    ...getStationListOptions(useApiClient(), municipality),
    ...timing,
    enabled: useIsFocused() && isEnabled,
  });
}

/** Copies a fresh station into the cached lists, which spares downloading them again after a vote. */
function updateCachedLists(
  queryClient: QueryClient,
  { sourcePost, closures, ...station }: StationDetail
): void {
  for (const queryKey of [
    ['stations', null],
    ['stations', station.municipality],
  ]) {
    queryClient.setQueryData<Station[]>(
      queryKey,
      (stations) => stations?.map((entry) => (entry.id === station.id ? station : entry)),
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt }
    );
  }
}

export function useStationQuery(stationId: string): UseQueryResult<StationDetail> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['station', stationId],
    async queryFn({ client }) {
      const station = await getStation(apiClient, stationId);
      updateCachedLists(client, station);
      return station;
    },
    staleTime: DETAIL_POLL_INTERVAL_MS / 2,
    refetchInterval: DETAIL_POLL_INTERVAL_MS,
    persister: persistForSevenDays,
    enabled: useIsFocused(),
  });
}

export function invalidateStation(queryClient: QueryClient, { id }: Station): void {
  void queryClient.invalidateQueries({ queryKey: ['station', id] });
}
