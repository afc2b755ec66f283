import {
  CALENDAR_REQUEST_TIMEOUT_MS,
  refreshCalendarsEndpoint,
} from '@alcove/shared/contract/calendarConnections';
import { useHasFeature, useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/ApiProvider';
import { showError } from '../../api/showError';
import { CONNECTIONS_QUERY_KEY } from './useConnectionsQuery';

/** Pull-to-refresh: syncs the outside calendars, if there are any, and then the household copy. */
export function useCalendarRefresh() {
  const api = useApi();
  const syncClient = useSyncClient();
  const queryClient = useQueryClient();
  const isIncluded = useHasFeature('calendarSync');
  const hasConnections = useRecords('calendarConnection').length > 0;

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (isIncluded && hasConnections) {
        await api.call(refreshCalendarsEndpoint, { timeoutMs: CALENDAR_REQUEST_TIMEOUT_MS });
      }
      await Promise.all([
        syncClient.synchronize(),
        queryClient.invalidateQueries({ queryKey: CONNECTIONS_QUERY_KEY }),
      ]);
    },
    onError: showError,
  });
  return { isRefreshing: isPending, refreshCalendars: () => mutate() };
}
