import { listCalendarConnectionsEndpoint } from '@alcove/shared/contract/calendarConnections';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/ApiProvider';

export const CONNECTIONS_QUERY_KEY = ['calendarConnections'];

/** Loads what the household copy omits: sync times, calendars and the configured providers. */
export function useConnectionsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: CONNECTIONS_QUERY_KEY,
    queryFn: ({ signal }) => api.call(listCalendarConnectionsEndpoint, { signal }),
  });
}
