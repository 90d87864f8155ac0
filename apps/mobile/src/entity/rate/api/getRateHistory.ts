import { rateHistorySchema, type RateHistoryPoint } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getRateHistory(
  apiClient: ApiClient,
  dayCount: number
): Promise<RateHistoryPoint[]> {
  return apiClient.sendRequest(
    { url: '/rates/history', params: { days: dayCount } },
    rateHistorySchema
  );
}
