import { createApiClient } from '@alcove/shared/api/client';
import { SyncContext } from '@alcove/shared/react/syncHooks';
import { SyncClient } from '@alcove/shared/sync/SyncClient';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as createId } from 'uuid';
import { i18n } from '../locales/i18n';
import { useServices } from '../services';
import type { Registration } from '../setup/registration';
import { DeviceScreen } from './DeviceScreen';
import { eraseWallData } from './eraseWallData';
import { showNotice } from './noticeStore';

interface PairedWallProps {
  registration: Registration;
  householdId: string;
  onRemoved: () => Promise<void>;
}

/** Owns the sync client for as long as the wall is paired. */
export function PairedWall({
  registration: { deviceId, secret },
  householdId,
  onRemoved,
}: PairedWallProps) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [loadedClient, setLoadedClient] = useState<SyncClient>();

  const handleRemoval = useEffectEvent(async (client: SyncClient) => {
    await eraseWallData(client, queryClient, services);
    await onRemoved();
  });

  useEffect(() => {
    const client: SyncClient = new SyncClient({
      api: createApiClient({ baseUrl: services.apiUrl, token: secret }),
      householdId,
      actorId: deviceId,
      copyStorage: services.copyStorage,
      queueStorage: services.keyValueStorage,
      // crypto.randomUUID is missing on plain HTTP.
      createId,
      createWebSocket: (url) => new WebSocket(url),
      onRejected: () => showNotice(i18n.t('changeNotSaved')),
      onAccessLost: () => void handleRemoval(client),
      onUnexpectedError: (error) => reportError(error),
    });
    void client.load().then(() => {
      setLoadedClient(client);
      client.connect();
    });
    const reconnect = () => client.connect();
    addEventListener('online', reconnect);
    return () => {
      removeEventListener('online', reconnect);
      client.stop();
    };
  }, [services, householdId, deviceId, secret]);

  if (!loadedClient) return null;
  return (
    <SyncContext value={loadedClient}>
      <DeviceScreen />
    </SyncContext>
  );
}
