import { moderatedClosureListSchema, type ModeratedClosure } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getModeratedClosures(apiClient: ApiClient): Promise<ModeratedClosure[]> {
  return apiClient.sendRequest({ url: '/operator/closures' }, moderatedClosureListSchema);
}
