import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { showError } from '../../api/showError';
import { CONNECTIONS_QUERY_KEY } from './useConnectionsQuery';

/** A mutation that stays pending until the copy and the connection list show its result. */
export function useConnectionMutation<Result, Variables = void>(
  options: Pick<UseMutationOptions<Result, Error, Variables>, 'mutationFn' | 'onError' | 'scope'>,
) {
  const syncClient = useSyncClient();
  const queryClient = useQueryClient();
  return useMutation({
    onError: showError,
    onSuccess: () =>
      Promise.all([
        syncClient.synchronize(),
        queryClient.invalidateQueries({ queryKey: CONNECTIONS_QUERY_KEY }),
      ]),
    ...options,
  });
}
