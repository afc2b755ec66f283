import { getPendingSettings, reportDeviceStateEndpoint } from '@alcove/shared/contract/devices';
import type { RequestInput } from '@alcove/shared/contract/endpoint';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { useRecord, useSyncClient, useSyncStatus } from '@alcove/shared/react/syncHooks';
import { RetryingTask } from '@alcove/shared/sync/RetryingTask';
import { useEffect, useMemo } from 'react';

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

/** Sends `report` once the server is reachable. `report` must keep its identity between renders. */
export function useStateReport(
  report: RequestInput<typeof reportDeviceStateEndpoint>['body'] | null,
): void {
  const { api } = useSyncClient();
  const isOffline = useSyncStatus((status) => status.isOffline);

  useEffect(() => {
    if (isOffline || !report) return;
    const task = new RetryingTask(() => api.call(reportDeviceStateEndpoint, { body: report }));
    void task.run();
    return () => task.stop();
  }, [api, isOffline, report]);
}

/** Reports the rendered settings for as long as the server's record of them differs. */
export function useSettingsReport(): void {
  const reportedSettings = useDevice().settings;
  const settings = useDeviceSettings();
  const report = useMemo(
    () => getPendingSettings(reportedSettings, settings) && { settings },
    [reportedSettings, settings],
  );
  useStateReport(report);
}
