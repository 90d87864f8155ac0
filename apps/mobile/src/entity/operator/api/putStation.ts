import { createdResourceSchema, type StationEdit } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function putStation(
  apiClient: ApiClient,
  stationId: string,
  edit: StationEdit
): Promise<{ id: string }> {
  return apiClient.sendRequest(
    { method: 'PUT', url: `/operator/stations/${stationId}`, data: edit },
    createdResourceSchema
  );
}
