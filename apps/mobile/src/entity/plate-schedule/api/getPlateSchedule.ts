import { plateScheduleSchema, type PlateDay } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

// Twice what the screen shows, so that a cached schedule still covers a week some days later.
const DAY_COUNT = 15;

export function getPlateSchedule(
  apiClient: ApiClient,
  municipality: string | null
): Promise<PlateDay[]> {
  return apiClient.sendRequest(
    { url: '/plate-schedule', params: { municipality, days: DAY_COUNT } },
    plateScheduleSchema
  );
}
