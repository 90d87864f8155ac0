import { createdResourceSchema, type BulletinRequest } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function postBulletin(
  apiClient: ApiClient,
  bulletin: BulletinRequest
): Promise<{ id: string }> {
  return apiClient.sendRequest(
    { method: 'POST', url: '/operator/bulletins', data: bulletin },
    createdResourceSchema
  );
}
