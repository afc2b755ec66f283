import { ApiError, NO_RESPONSE_STATUS } from '@alcove/shared/contract/errors';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { openPaywallForError } from '../api/ApiProvider';
import { i18n } from '../locales/i18n';
import { useServices, type AppServices } from '../services/services';
import { useSessionStore } from '../store/sessionStore';
import { showToast } from '../store/toastStore';
import { cancelOrphanedUploads } from './cancelOrphanedUploads';
import type { Upload } from './upload';
import { UploadQueue } from './UploadQueue';

const UploadContext = createContext<UploadQueue | null>(null);

export function useUploadQueue(): UploadQueue {
  const queue = use(UploadContext);
  if (!queue) throw new Error('useUploadQueue requires an UploadProvider');
  return queue;
}

/** Returns the uploads to one frame or album, oldest first. */
export function useUploads(targetId: string): Upload[] {
  return useStore(
    useUploadQueue().store,
    useShallow(({ uploads }) => uploads.filter(({ targetIds }) => targetIds.includes(targetId))),
  );
}

/** Rejects with a temporary failure while edits that can be sent are still queued. */
async function flushEdits(client: SyncClient): Promise<void> {
  if (client.status.getState().pendingCount > 0) await client.synchronize();
  const { pendingCount, failedEntries } = client.status.getState();
  if (pendingCount > 0 && failedEntries.length === 0) {
    throw new ApiError(NO_RESPONSE_STATUS, 'network_error', `${pendingCount} edits are queued`);
  }
}

function createUploadQueue(services: AppServices, client: SyncClient): UploadQueue {
  return new UploadQueue({
    api: client.api,
    files: services.uploadFiles,
    storage: services.keyValueStorage,
    ownerKey: `${client.householdId}/${client.actorId}`,
    createId: client.createId,
    async flushTargets({ kind }) {
      if (kind === 'photo') await flushEdits(client);
    },
    onUploaded: () => client.synchronize(),
    onFailed(error) {
      if (error instanceof ApiError) openPaywallForError(error);
      else services.crashReporter.recordError(error);
    },
  });
}

function showCancellation(count: number): void {
  showToast({ icon: 'alert-circle', message: i18n.t('orphaned', { ns: 'uploads', count }) });
}

export function UploadProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const client = useSyncClient();
  const [queue] = useState(() => createUploadQueue(services, client));

  useEffect(() => {
    const recordError = (error: unknown) => services.crashReporter.recordError(error);
    queue.start().catch(recordError);
    // The socket reopens when the network or the app comes back.
    const unsubscribeFromMessages = client.subscribeToMessages(({ type }) => {
      if (type === 'ready') queue.resume();
    });
    // The socket can outlive a short outage.
    const unsubscribeFromStatus = client.status.subscribe((status, previousStatus) => {
      if (previousStatus.isOffline && !status.isOffline) queue.resume();
    });
    const stopCancelling = cancelOrphanedUploads(queue, client, showCancellation);
    return () => {
      unsubscribeFromMessages();
      unsubscribeFromStatus();
      stopCancelling();
      queue.stop();
      // A signed-out user's uploads wait for the next sign-in; a former member's are erased.
      const { session } = useSessionStore.getState();
      const hasLeftHousehold = session && session.user.householdId !== client.householdId;
      if (hasLeftHousehold) queue.eraseLocalData().catch(recordError);
    };
  }, [client, queue, services]);

  return <UploadContext value={queue}>{children}</UploadContext>;
}
