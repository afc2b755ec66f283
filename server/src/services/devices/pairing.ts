import { getDefaultTemperatureUnit } from '@alcove/shared/calendar/weather';
import type { DeviceSettings } from '@alcove/shared/contract/devices';
import { ApiError, assertFeature } from '@alcove/shared/contract/errors';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { MAX_DEVICES_PER_HOUSEHOLD, type Tier } from '@alcove/shared/contract/tiers';
import { and, eq, gt } from 'drizzle-orm';
import { devices } from '../../models/devices';
import type { HouseholdCaller } from '../auth/callers';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';

export const UNKNOWN_CODE_ERROR = 'pairing_code_unknown';

const DEFAULT_NAMES = { frame: 'Photo frame', calendar: 'Family calendar' };

function createDefaultSettings(country: string | null | undefined): DeviceSettings {
  return {
    brightness: 100,
    slideshowSec: 15,
    sleepFrom: null,
    sleepTo: null,
    wakeWord: false,
    volume: 60,
    tempUnit: getDefaultTemperatureUnit(country),
  };
}

function checkDeviceLimit(deviceCount: number, tier: Tier): void {
  const limit = MAX_DEVICES_PER_HOUSEHOLD;
  if (deviceCount >= limit) {
    throw new ApiError(403, 'device_limit_reached', `household has ${limit} devices`, { limit });
  }
  if (deviceCount >= 1) assertFeature(tier, 'multipleDevices');
}

/** Runs under the household's lock, so simultaneous requests cannot exceed the device limit. */
export function pairDevice(
  services: Services,
  { householdId, tier }: Pick<HouseholdCaller, 'householdId' | 'tier'>,
  { code, name }: { code: string; name?: string },
): Promise<RecordOf<'device'>> {
  const now = new Date(services.clock.now());
  return writeRecords(services, { householdId }, async (writer) => {
    checkDeviceLimit((await writer.list('device')).length, tier);
    const [device] = await writer.transaction
      .update(devices)
      .set({ householdId, pairingCode: null })
      .where(and(eq(devices.pairingCode, code), gt(devices.pairingExpiresAt, now)))
      .returning();
    if (!device) throw new ApiError(404, UNKNOWN_CODE_ERROR, 'code is unknown or expired');

    const { id, type } = device;
    const settings = createDefaultSettings((await writer.get('household', householdId))?.country);
    const fields = {
      type,
      name: name || DEFAULT_NAMES[type],
      online: false,
      lastSeenAt: now.toISOString(),
      settings,
      hasMicrophone: true,
    };
    await writer.apply([
      { resource: 'deviceSettings', id, action: 'create', fields: settings },
      { resource: 'device', id, action: 'create', fields },
    ]);
    return { id, ...fields };
  });
}
