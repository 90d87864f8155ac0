import { buildDailyHistory, HOUR_MS, type RateHistoryPoint } from '@morocota/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { persistUntilReplaced, useApiClient } from '~/shared/api';
import { useToday } from '~/shared/clock';
import { getRateHistory } from '../api/getRateHistory';
import { useRates } from './rateStore';

type HistoryQuery = UseQueryResult<RateHistoryPoint[]>;

export function useRateHistoryQuery(dayCount: number, staleTime = HOUR_MS): HistoryQuery {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['rate-history', dayCount],
    queryFn: () => getRateHistory(apiClient, dayCount),
    staleTime,
    persister: persistUntilReplaced,
  });
}

/** `points` has one entry per day, ending today. Its values are null until `query` has data. */
export function useDailyHistory(dayCount: number): {
  query: HistoryQuery;
  points: RateHistoryPoint[];
} {
  const query = useRateHistoryQuery(dayCount);
  return { query, points: buildDailyHistory(query.data ?? [], useRates(), useToday(), dayCount) };
}
