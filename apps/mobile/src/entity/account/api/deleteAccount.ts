import { emptyBodySchema, type ApiClient } from '~/shared/api';

export async function deleteAccount(apiClient: ApiClient): Promise<void> {
  await apiClient.sendRequest({ method: 'DELETE', url: '/account' }, emptyBodySchema);
}
