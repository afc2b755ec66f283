import { ApiError } from '@alcove/shared/contract/errors';
import { HEARTBEAT_INTERVAL_MS } from '@alcove/shared/contract/live';
import { and, eq, inArray, isNotNull, lt } from 'drizzle-orm';
import { devices } from '../../models/devices';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';

const STALE_AFTER_MS = HEARTBEAT_INTERVAL_MS * 3;

export interface DeviceConnection {
  id: string;
  householdId: string;
  connectionId: string;
}

export function markDeviceOnline(services: Services, connection: DeviceConnection): Promise<void> {
  const { id, householdId, connectionId } = connection;
  const heartbeatAt = new Date(services.clock.now());
  return writeRecords(services, { householdId }, async (writer) => {
    await writer.transaction
      .update(devices)
      .set({ connectionId, heartbeatAt })
      .where(eq(devices.id, id));
    const fields = { online: true, lastSeenAt: heartbeatAt.toISOString() };
    await writer.apply([{ resource: 'device', id, action: 'update', fields }]);
  });
}

/** Does nothing when the device has opened a newer connection or its household is deleted. */
export async function markDeviceOffline(
  services: Services,
  { id, householdId, connectionId }: DeviceConnection,
  lastSeenAt = new Date(services.clock.now()),
): Promise<void> {
  try {
    await writeRecords(services, { householdId }, async (writer) => {
      const { rowCount } = await writer.transaction
        .update(devices)
        .set({ connectionId: null })
        .where(and(eq(devices.id, id), eq(devices.connectionId, connectionId)));
      if (rowCount === 0) return;
      const fields = { online: false, lastSeenAt: lastSeenAt.toISOString() };
      await writer.apply([{ resource: 'device', id, action: 'update', fields }]);
    });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'household_not_found')) throw error;
  }
}

async function renewHeartbeats(services: Services, connections: DeviceConnection[]): Promise<void> {
  const deviceIds = connections.map(({ id }) => id);
  const rows = await services.database
    .update(devices)
    .set({ heartbeatAt: new Date(services.clock.now()) })
    .where(inArray(devices.id, deviceIds))
    .returning({ id: devices.id, connectionId: devices.connectionId });
  // A connected device is marked offline by a database outage, or by closing its second tab.
  const offlineIds = new Set(rows.filter((row) => !row.connectionId).map(({ id }) => id));
  for (const connection of connections) {
    if (offlineIds.has(connection.id)) await markDeviceOnline(services, connection);
  }
}

async function markStaleDevicesOffline(services: Services): Promise<void> {
  const isStale = lt(devices.heartbeatAt, new Date(services.clock.now() - STALE_AFTER_MS));
  const staleDevices = await services.database
    .select()
    .from(devices)
    .where(and(isNotNull(devices.connectionId), isStale));
  for (const { id, householdId, connectionId, heartbeatAt } of staleDevices) {
    if (!householdId || !connectionId || !heartbeatAt) continue;
    await markDeviceOffline(services, { id, householdId, connectionId }, heartbeatAt);
  }
}

/** Renews this process's devices, then marks offline those whose process has stopped renewing. */
export async function refreshPresence(
  services: Services,
  connections: DeviceConnection[],
): Promise<void> {
  await renewHeartbeats(services, connections);
  await markStaleDevicesOffline(services);
}
