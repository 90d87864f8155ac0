import { stationDetailSchema, type StationDetail } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getStation(apiClient: ApiClient, stationId: string): Promise<StationDetail> {
  return apiClient.sendRequest(
    { url: `/stations/${encodeURIComponent(stationId)}` },
    stationDetailSchema
  );
}
