import { closureSchema, type Closure, type ClosureRequest } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function postClosure(
  apiClient: ApiClient,
  stationId: string,
  report: ClosureRequest
): Promise<Closure> {
  return apiClient.sendRequest(
    { method: 'POST', url: `/stations/${stationId}/closures`, data: report },
    closureSchema
  );
}
