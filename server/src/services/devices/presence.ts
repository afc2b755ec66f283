import { HEARTBEAT_INTERVAL_MS } from '@alcove/shared/contract/live';
import { and, eq, inArray, isNotNull, lt } from 'drizzle-orm';
import { devices } from '../../models/devices';
import { disconnectSockets } from '../live/publish';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';

const STALE_AFTER_MS = HEARTBEAT_INTERVAL_MS * 3;

interface DeviceConnection {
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

/** Does nothing when the device has opened a newer connection. */
export function markDeviceOffline(
  services: Services,
  { id, householdId, connectionId }: DeviceConnection,
  lastSeenAt = new Date(services.clock.now()),
): Promise<void> {
  return writeRecords(services, { householdId }, async (writer) => {
    const { rowCount } = await writer.transaction
      .update(devices)
      .set({ connectionId: null })
      .where(and(eq(devices.id, id), eq(devices.connectionId, connectionId)));
    if (rowCount === 0) return;
    const fields = { online: false, lastSeenAt: lastSeenAt.toISOString() };
    await writer.apply([{ resource: 'device', id, action: 'update', fields }]);
  });
}

/** Renews this process's devices, then marks offline those whose process has stopped renewing. */
export async function refreshPresence(services: Services, deviceIds: string[]): Promise<void> {
  const { database, clock } = services;
  await database
    .update(devices)
    .set({ heartbeatAt: new Date(clock.now()) })
    .where(inArray(devices.id, deviceIds));

  const isStale = lt(devices.heartbeatAt, new Date(clock.now() - STALE_AFTER_MS));
  const staleDevices = await database
    .select()
    .from(devices)
    .where(and(isNotNull(devices.connectionId), isStale));
  for (const { id, householdId, connectionId, heartbeatAt } of staleDevices) {
    if (!householdId || !connectionId || !heartbeatAt) continue;
    await markDeviceOffline(services, { id, householdId, connectionId }, heartbeatAt);
    // After a database outage the socket can still be open; reconnecting marks it online again.
    await disconnectSockets(database, householdId, id);
  }
}
