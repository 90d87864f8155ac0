import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient, type ApiClient } from '~/shared/api';

export function useOperatorQuery<Data>(
  key: string[],
  getData: (apiClient: ApiClient) => Promise<Data>
): UseQueryResult<Data> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['operator', ...key],
    queryFn: () => getData(apiClient),
    staleTime: 0,
    gcTime: 0,
  });
}

/** A write can change stations, digits or rates, so its success invalidates every query but the municipalities. */
export function useOperatorMutation<Input>(
  sendWrite: (apiClient: ApiClient, input: Input) => Promise<unknown>,
  onSuccess?: () => void
): UseMutationResult<unknown, Error, Input> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendWrite(apiClient, input),
    onSuccess() {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== 'municipalities',
      });
      onSuccess?.();
    },
  });
}
