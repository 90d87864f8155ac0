import { DEFAULT_REMOTE_CONFIG, HOUR_MS, type RemoteConfig } from '@morocota/core';
import { useQuery } from '@tanstack/react-query';
import { persistUntilReplaced, useApiClient } from '~/shared/api';
import { getRemoteConfig } from '../api/getRemoteConfig';

/** Returns the built-in defaults until the server's values have been loaded once. */
export function useRemoteConfig(): RemoteConfig {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: ['config'],
    queryFn: () => getRemoteConfig(apiClient),
    staleTime: HOUR_MS,
    persister: persistUntilReplaced,
  });
  return query.data ?? DEFAULT_REMOTE_CONFIG;
}
