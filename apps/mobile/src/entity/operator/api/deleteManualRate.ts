import { emptyBodySchema, type ApiClient } from '~/shared/api';

export async function deleteManualRate(apiClient: ApiClient, valueDate: string): Promise<void> {
  await apiClient.sendRequest(
    { method: 'DELETE', url: `/operator/manual-rates/${valueDate}` },
    emptyBodySchema
  );
}
