import { type ManualRate } from '@morocota/core';
import { emptyBodySchema, type ApiClient } from '~/shared/api';

export async function postManualRate(apiClient: ApiClient, rate: ManualRate): Promise<void> {
  await apiClient.sendRequest(
    { method: 'POST', url: '/operator/manual-rates', data: rate },
    emptyBodySchema
  );
}
