import type { ApiClient } from '@alcove/shared/api/client';
import { SyncClient } from '@alcove/shared/sync/SyncClient';
import { randomUUID } from 'expo-crypto';
import { i18n } from '../locales/i18n';
import type { AppServices } from '../services/services';
import { setSessionUser, useSessionStore } from '../store/sessionStore';
import { showToast } from '../store/toastStore';
import { openPaywallForError } from './ApiProvider';
import { describeError } from './describeError';
import { describeOperation } from './describeOperation';

/** After a 401 the session is already cleared, so this only affects a removed member. */
function leaveHousehold(householdId: string): void {
  const user = useSessionStore.getState().session?.user;
  if (user?.householdId === householdId) setSessionUser({ ...user, householdId: null, role: null });
}

export function createPhoneSyncClient(
  services: AppServices,
  api: ApiClient,
  identity: { householdId: string; actorId: string },
): SyncClient {
  const client: SyncClient = new SyncClient({
    ...identity,
    api,
    copyStorage: services.copyStorage,
    queueStorage: services.keyValueStorage,
    createId: randomUUID,
    createWebSocket: (url) => new WebSocket(url),
    onRejected: (operation, error) => {
      const subject = describeOperation(operation, client.copy);
      const message = i18n.t('sync.notSaved', { subject, reason: describeError(error) });
      showToast({ tone: 'danger', icon: 'alert-circle', message });
      openPaywallForError(error);
    },
    onAccessLost: () => leaveHousehold(identity.householdId),
    onUnexpectedError: (error) => services.crashReporter.recordError(error),
  });
  return client;
}
