import { RetryingTask } from '@alcove/shared/sync/RetryingTask';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import type { Upload } from './upload';
import type { UploadQueue } from './UploadQueue';

const TARGET_RESOURCES = { photo: 'album', video: 'device' } as const;

/**
 * Cancels each upload once its album or all of its frames are deleted, because no screen shows it
 * after that. Returns the function that stops watching.
 */
export function cancelOrphanedUploads(
  queue: UploadQueue,
  client: SyncClient,
  onCancelled: (count: number) => void,
): () => void {
  const isOrphaned = ({ kind, targetIds }: Upload) =>
    !targetIds.some((id) => client.copy.has(TARGET_RESOURCES[kind], id));
  const listOrphans = () => queue.store.getState().uploads.filter(isOrphaned);

  const task = new RetryingTask(async () => {
    if (listOrphans().length === 0) return;
    // A copy that is still loading lacks records too, so only a finished pull proves a deletion.
    await client.synchronize();
    if (client.status.getState().isOffline || !client.copy.has('household', client.householdId)) {
      throw new Error('household copy is not synchronized');
    }
    const orphans = listOrphans();
    await Promise.all(orphans.map(({ id }) => queue.cancel(id)));
    if (orphans.length > 0) onCancelled(orphans.length);
  });

  const runTask = () => void task.run();
  const unsubscribeFromCopy = client.copy.subscribe(runTask);
  const unsubscribeFromQueue = queue.store.subscribe(runTask);
  return () => {
    unsubscribeFromCopy();
    unsubscribeFromQueue();
    task.stop();
  };
}
