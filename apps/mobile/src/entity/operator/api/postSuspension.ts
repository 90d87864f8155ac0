import { emptyBodySchema, type ApiClient } from '~/shared/api';

export async function postSuspension(apiClient: ApiClient, reportId: string): Promise<void> {
  await apiClient.sendRequest(
    { method: 'POST', url: `/operator/closures/${reportId}/suspension` },
    emptyBodySchema
  );
}
