import { emptyBodySchema, type ApiClient } from '~/shared/api';

export async function deleteClosure(apiClient: ApiClient, stationId: string): Promise<void> {
  await apiClient.sendRequest(
    { method: 'DELETE', url: `/stations/${stationId}/closures` },
    emptyBodySchema
  );
}
