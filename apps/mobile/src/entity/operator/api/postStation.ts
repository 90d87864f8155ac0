import { createdResourceSchema, type StationEdit } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function postStation(apiClient: ApiClient, edit: StationEdit): Promise<{ id: string }> {
  return apiClient.sendRequest(
    { method: 'POST', url: '/operator/stations', data: edit },
    createdResourceSchema
  );
}
