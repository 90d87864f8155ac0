import { rateListSchema, resolveRates, SECOND_MS, type ResolvedRates } from '@morocota/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApiClient, type ApiClient } from '~/shared/api';
import { getNow, useNow } from '~/shared/clock';
import { createPersistedStore } from '~/shared/storage';
import { getRates } from '../api/getRates';

export const rateStore = createPersistedStore({
  key: 'rates',
  version: 1,
  schema: rateListSchema,
  initialValue: [],
  isCache: true,
});

/** Fetches the rates into `rateStore`. Resolves to null, because a query must not resolve to undefined. */
export async function refreshRates(apiClient: ApiClient): Promise<null> {
  const rates = await getRates(apiClient);
  await rateStore.updateValue((cachedRates) => [
    ...rates,
    // An omitted P2P rate was disabled. An omitted official rate has only not been collected yet.
    ...cachedRates.filter(
      (cachedRate) => cachedRate.valueDate && !rates.some((rate) => rate.code === cachedRate.code)
    ),
  ]);
  return null;
}

/** The state of the rates request. The values themselves come from `useRates`. */
export function useRatesQuery(refetchInterval?: number): UseQueryResult<null> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['rates'],
    queryFn: () => refreshRates(apiClient),
    staleTime: 30 * SECOND_MS,
    refetchOnMount: false,
    refetchInterval,
  });
}

export function getCurrentRates(): ResolvedRates {
  return resolveRates(rateStore.getValue(), getNow());
}

export function useRates(): ResolvedRates {
  const cachedRates = rateStore.useValue();
  const now = useNow();
  return useMemo(() => resolveRates(cachedRates, now), [cachedRates, now]);
}
