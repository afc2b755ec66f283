import type { Change } from '@alcove/shared/contract/changes';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import { buildUndoChanges } from '@alcove/shared/sync/undo';
import { useCallback } from 'react';
import { showError } from '../api/showError';
import { i18n } from '../locales/i18n';
import { showToast } from '../store/toastStore';

interface SubmitOptions {
  /** Shows this message with an Undo button once the changes are queued. */
  undoMessage?: string;
  /** Splits independent changes into operations of this size, when one would be too large. */
  batchSize?: number;
}

function splitIntoBatches(changes: readonly Change[], batchSize: number): Change[][] {
  return Array.from({ length: Math.ceil(changes.length / batchSize) }, (_, index) =>
    changes.slice(index * batchSize, (index + 1) * batchSize),
  );
}

async function submitChanges(
  client: SyncClient,
  changes: readonly Change[],
  { undoMessage, batchSize }: SubmitOptions = {},
): Promise<boolean> {
  const undoChanges = buildUndoChanges(client.copy, changes);
  const batches = batchSize ? splitIntoBatches(changes, batchSize) : [changes];
  try {
    await Promise.all(batches.map((batch) => client.submit(batch)));
  } catch (error) {
    showError(error);
    return false;
  }
  if (undoMessage) {
    const onPress = () => void submitChanges(client, undoChanges, { batchSize });
    showToast({ message: undoMessage, action: { label: i18n.t('undo'), onPress } });
  }
  return true;
}

/** Returns a function that queues changes as one operation. On failure it tells the user and resolves to false. */
export function useSubmitChanges() {
  const client = useSyncClient();
  return useCallback(
    (changes: readonly Change[], options?: SubmitOptions) =>
      submitChanges(client, changes, options),
    [client],
  );
}
