import type { Account } from '@morocota/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '~/shared/api';
import { useSession } from '~/shared/session';
import { getAccount } from '../api/getAccount';

export const ACCOUNT_QUERY_KEY = ['account'];

/** Has no data while signed out. It is keyed by token, so that one user never sees another's account. */
export function useAccountQuery(): UseQueryResult<Account> {
  const apiClient = useApiClient();
  const { token } = useSession();
  return useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, token],
    queryFn: () => getAccount(apiClient),
    staleTime: 0,
    enabled: token !== null,
  });
}
