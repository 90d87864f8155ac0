import { bulletinListSchema, type Bulletin } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getBulletins(apiClient: ApiClient): Promise<Bulletin[]> {
  return apiClient.sendRequest({ url: '/operator/bulletins' }, bulletinListSchema);
}
