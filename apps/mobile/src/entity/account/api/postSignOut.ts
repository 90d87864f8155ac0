import { emptyBodySchema, type ApiClient } from '~/shared/api';

export async function postSignOut(apiClient: ApiClient): Promise<void> {
  await apiClient.sendRequest({ method: 'POST', url: '/auth/sign-out' }, emptyBodySchema);
}
