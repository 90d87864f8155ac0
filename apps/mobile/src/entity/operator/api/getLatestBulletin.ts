import { bulletinListSchema, type Bulletin } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getLatestBulletin(apiClient: ApiClient, areaCode: string): Promise<Bulletin[]> {
  return apiClient.sendRequest(
    { url: '/operator/bulletins/latest', params: { areaCode } },
    bulletinListSchema
  );
}
