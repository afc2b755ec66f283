import { MINUTE_MS } from '@alcove/shared/calendar/dates';
import { PAIRING_CODE_LENGTH } from '@alcove/shared/contract/devices';
import { createNotFoundError } from '@alcove/shared/contract/errors';
import type { DeviceType } from '@alcove/shared/contract/roles';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { customAlphabet } from 'nanoid';
import { randomUUID } from 'node:crypto';
import { devices } from '../../models/devices';
import { createToken, DEVICE_SECRET_PREFIX, hashToken } from '../auth/secrets';
import type { Services } from '../services';

const PAIRING_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** Omits the look-alikes 0/O/D/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V. */
const generatePairingCode = customAlphabet('ACEFHJKMNPRTWXY3479', PAIRING_CODE_LENGTH);

function createPairingValues({ clock }: Services) {
  return {
    pairingCode: generatePairingCode(),
    pairingExpiresAt: new Date(clock.now() + PAIRING_CODE_LIFETIME_MS),
  };
}

export async function registerDevice(services: Services, type: DeviceType) {
  const deviceId = randomUUID();
  const secret = createToken(DEVICE_SECRET_PREFIX);
  await services.database.insert(devices).values({
    id: deviceId,
    type,
    secretHash: hashToken(secret),
    ...createPairingValues(services),
  });
  return { deviceId, secret };
}

/** Returns the device's household, or its pairing code after renewing an expired one. */
export async function pollPairing(services: Services, deviceId: string) {
  const { database, clock } = services;
  const isDevice = eq(devices.id, deviceId);
  const isExpired = lte(devices.pairingExpiresAt, new Date(clock.now()));
  await database
    .update(devices)
    .set(createPairingValues(services))
    .where(and(isDevice, isNull(devices.householdId), isExpired));

  const [device] = await database.select().from(devices).where(isDevice);
  if (device?.householdId) return { status: 'paired' as const, householdId: device.householdId };
  if (device?.pairingCode) return { status: 'unpaired' as const, code: device.pairingCode };
  throw createNotFoundError('device', deviceId);
}
