import { getSessionEndpoint } from '@alcove/shared/contract/auth';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../api/ApiProvider';
import { setSessionUser } from '../store/sessionStore';

const POLL_INTERVAL_MS = 10_000;

/**
 * Reloads the stored user, which another phone can make stale, whenever its member record changes.
 * Without that record no socket announces changes, so it polls.
 */
export function useSessionUserRefresh(member?: RecordOf<'member'>): void {
  const api = useApi();
  const { data: user } = useQuery({
    queryKey: ['sessionUser', member],
    queryFn: () => api.call(getSessionEndpoint),
    refetchInterval: member ? false : POLL_INTERVAL_MS,
    gcTime: 0,
  });
  useEffect(() => {
    if (user) setSessionUser(user);
  }, [user]);
}
