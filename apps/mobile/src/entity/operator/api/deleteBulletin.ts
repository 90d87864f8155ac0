import { emptyBodySchema, type ApiClient } from '~/shared/api';

export async function deleteBulletin(apiClient: ApiClient, bulletinId: string): Promise<void> {
  await apiClient.sendRequest(
    { method: 'DELETE', url: `/operator/bulletins/${bulletinId}` },
    emptyBodySchema
  );
}
