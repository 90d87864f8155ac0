import { sourceHealthSchema, type SourceHealth } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getSourceHealth(apiClient: ApiClient): Promise<SourceHealth> {
  return apiClient.sendRequest({ url: '/operator/sources' }, sourceHealthSchema);
}
