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
}

async function submitChanges(
  client: SyncClient,
  changes: readonly Change[],
  { undoMessage }: SubmitOptions = {},
): Promise<boolean> {
  const undoChanges = buildUndoChanges(client.copy, changes);
  try {
    await client.submit(changes);
  } catch (error) {
    showError(error);
    return false;
  }
  if (undoMessage) {
    const onPress = () => void submitChanges(client, undoChanges);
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
