import { accountSchema, type Account } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getAccount(apiClient: ApiClient): Promise<Account> {
  return apiClient.sendRequest({ url: '/account' }, accountSchema);
}
