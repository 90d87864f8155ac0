import { stationListSchema, type Station } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getStations(apiClient: ApiClient, municipality: string | null): Promise<Station[]> {
  return apiClient.sendRequest({ url: '/stations', params: { municipality } }, stationListSchema);
}
