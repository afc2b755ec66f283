import { getPendingSettings, reportDeviceStateEndpoint } from '@alcove/shared/contract/devices';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { useRecord, useSyncClient, useSyncStatus } from '@alcove/shared/react/syncHooks';
import { RetryingTask } from '@alcove/shared/sync/RetryingTask';
import { useEffect } from 'react';

function useOwnRecord<R extends 'device' | 'deviceSettings'>(resource: R): RecordOf<R> {
  const record = useRecord(resource, useSyncClient().actorId);
  if (!record) throw new Error(`the ${resource} record of this wall is not loaded`);
  return record;
}

export function useDevice(): RecordOf<'device'> {
  return useOwnRecord('device');
}

/** Returns the owner's settings, which the wall applies by rendering with them. */
export function useDeviceSettings(): RecordOf<'deviceSettings'> {
  return useOwnRecord('deviceSettings');
}

/** Reports the rendered settings for as long as the server's record of them differs. */
export function useSettingsReport(): void {
  const { api } = useSyncClient();
  const reportedSettings = useDevice().settings;
  const settings = useDeviceSettings();
  const isOffline = useSyncStatus((status) => status.isOffline);

  useEffect(() => {
    if (isOffline || !getPendingSettings(reportedSettings, settings)) return;
    const task = new RetryingTask(() =>
      api.call(reportDeviceStateEndpoint, { body: { settings } }),
    );
    void task.run();
    return () => task.stop();
  }, [api, isOffline, reportedSettings, settings]);
}
