import {
  getPendingSettings,
  listDevicesEndpoint,
  pairDeviceEndpoint,
  pollPairingEndpoint,
  registerDeviceEndpoint,
  reportDeviceStateEndpoint,
} from '@alcove/shared/contract/devices';
import { consumeRateLimit, createRateLimiter } from '../services/database/rateLimits';
import { pairDevice } from '../services/devices/pairing';
import { createPairingLockout } from '../services/devices/pairingLockout';
import { pollPairing, registerDevice } from '../services/devices/registration';
import { readRecords } from '../services/records/readRecords';
import { writeRecords } from '../services/records/writeRecords';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

const REGISTRATION_LIMIT = { name: 'registrations', maxCount: 100, windowSeconds: 15 * 60 };

export function createDeviceRoutes(services: Services): Route[] {
  const { database } = services;
  const registrationLimiter = createRateLimiter(database, REGISTRATION_LIMIT);
  const runPairingAttempt = createPairingLockout(database);

  return [
    defineRoute(listDevicesEndpoint, async ({ caller }) => {
      const records = await readRecords(database, caller.householdId, ['device', 'deviceSettings']);
      return records.list('device').map((device) => {
        const requestedSettings = records.get('deviceSettings', device.id) ?? device.settings;
        return {
          ...device,
          pendingSettings: getPendingSettings(device.settings, requestedSettings),
        };
      });
    }),
    defineRoute(pairDeviceEndpoint, ({ caller, body }) =>
      runPairingAttempt(caller.id, () => pairDevice(services, caller, body)),
    ),
    defineRoute(registerDeviceEndpoint, async ({ body, request }) => {
      await consumeRateLimit(registrationLimiter, String(request.ip));
      return registerDevice(services, body.type);
    }),
    defineRoute(pollPairingEndpoint, ({ caller }) => pollPairing(services, caller.id)),
    defineRoute(reportDeviceStateEndpoint, ({ caller: { id, householdId }, body }) =>
      writeRecords(services, { householdId, actorId: id }, (writer) =>
        writer.apply([{ resource: 'device', id, action: 'update', fields: body }]),
      ),
    ),
  ];
}
