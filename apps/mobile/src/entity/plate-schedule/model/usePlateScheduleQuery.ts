import type { PlateDay } from '@morocota/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { persistForSevenDays, useApiClient } from '~/shared/api';
import { getPlateSchedule } from '../api/getPlateSchedule';

/** A null `municipality` gives the national schedule. */
export function usePlateScheduleQuery(municipality: string | null): UseQueryResult<PlateDay[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['plate-schedule', municipality],
    queryFn: () => getPlateSchedule(apiClient, municipality),
    persister: persistForSevenDays,
    enabled: useIsFocused(),
  });
}
