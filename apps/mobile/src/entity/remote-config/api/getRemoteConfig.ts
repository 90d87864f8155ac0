import { remoteConfigSchema, type RemoteConfig } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getRemoteConfig(apiClient: ApiClient): Promise<RemoteConfig> {
  return apiClient.sendRequest({ url: '/config' }, remoteConfigSchema);
}
