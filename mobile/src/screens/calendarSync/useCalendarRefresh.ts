import {
  CALENDAR_REQUEST_TIMEOUT_MS,
  refreshCalendarsEndpoint,
} from '@alcove/shared/contract/calendarConnections';
import { useHasFeature, useRecords } from '@alcove/shared/react/syncHooks';
import { useApi } from '../../api/ApiProvider';
import { useConnectionMutation } from './useConnectionMutation';

/** Pull-to-refresh: syncs the outside calendars, if there are any, and then the household copy. */
export function useCalendarRefresh() {
  const api = useApi();
  const isIncluded = useHasFeature('calendarSync');
  const hasConnections = useRecords('calendarConnection').length > 0;
  const { mutate, isPending } = useConnectionMutation({
    async mutationFn() {
      if (!isIncluded || !hasConnections) return;
      await api.call(refreshCalendarsEndpoint, { timeoutMs: CALENDAR_REQUEST_TIMEOUT_MS });
    },
  });
  return { isRefreshing: isPending, refreshCalendars: () => mutate() };
}
