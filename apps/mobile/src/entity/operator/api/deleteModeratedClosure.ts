import { emptyBodySchema, type ApiClient } from '~/shared/api';

export async function deleteModeratedClosure(
  apiClient: ApiClient,
  reportId: string
): Promise<void> {
  await apiClient.sendRequest(
    { method: 'DELETE', url: `/operator/closures/${reportId}` },
    emptyBodySchema
  );
}
