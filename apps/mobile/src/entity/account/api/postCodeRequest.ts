import type { CodeRequest } from '@morocota/core';
import { emptyBodySchema, type ApiClient } from '~/shared/api';

export async function postCodeRequest(apiClient: ApiClient, request: CodeRequest): Promise<void> {
  await apiClient.sendRequest(
    { method: 'POST', url: '/auth/request', data: request },
    emptyBodySchema
  );
}
