import { SyncContext } from '@alcove/shared/react/syncHooks';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { ErrorState } from '../components/ErrorState';
import { useServices } from '../services/services';
import { useSessionStore } from '../store/sessionStore';
import { useApi } from './ApiProvider';
import { maintainConnection } from './connectivity';
import { createPhoneSyncClient } from './createPhoneSyncClient';

interface SyncProviderProps {
  householdId: string;
  userId: string;
  children: ReactNode;
}

/** Erases the copy and cached photos if the session or membership has ended. A signed-out user's queue is kept. */
async function releaseClient(client: SyncClient): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.user.householdId === client.householdId) return client.disconnect();
  await client.eraseLocalData({ keepQueue: session === null });
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export function SyncProvider({ householdId, userId, children }: SyncProviderProps) {
  const services = useServices();
  const api = useApi();
  const {
    data: client,
    error,
    refetch,
  } = useQuery({
    queryKey: ['syncClient', householdId, userId],
    queryFn: async () => {
      const newClient = createPhoneSyncClient(services, api, { householdId, actorId: userId });
      await newClient.load();
      return newClient;
    },
    staleTime: 'static',
  });

  useEffect(() => {
    if (!client) return;
    const unsubscribe = maintainConnection(client);
    return () => {
      unsubscribe();
      releaseClient(client).catch((cause: unknown) => services.crashReporter.recordError(cause));
    };
  }, [client, services]);

  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return client ? <SyncContext value={client}>{children}</SyncContext> : null;
}
