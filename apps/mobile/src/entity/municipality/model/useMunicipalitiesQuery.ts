import { DAY_MS, type Municipality } from '@morocota/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { persistUntilReplaced, useApiClient } from '~/shared/api';
import { getMunicipalities } from '../api/getMunicipalities';

export function useMunicipalitiesQuery(): UseQueryResult<Municipality[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['municipalities'],
    queryFn: () => getMunicipalities(apiClient),
    staleTime: 14 * DAY_MS,
    persister: persistUntilReplaced,
  });
}

export function useMunicipality(code: string | null): Municipality | undefined {
  return useMunicipalitiesQuery().data?.find((municipality) => municipality.code === code);
}
