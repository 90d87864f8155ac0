import { sessionSchema, type CodeVerification } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function postCodeVerification(
  apiClient: ApiClient,
  verification: CodeVerification
): Promise<{ token: string }> {
  return apiClient.sendRequest(
    { method: 'POST', url: '/auth/verify', data: verification },
    sessionSchema
  );
}
