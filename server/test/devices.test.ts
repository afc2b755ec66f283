import { createOwner, createPairedDevice, createUnpairedDevice } from '@alcove/dev/server/accounts';
import type { Actor } from '@alcove/dev/server/actor';
import { MINUTE_MS } from '@alcove/shared/calendar/dates';
import {
  listDevicesEndpoint,
  pairDeviceEndpoint,
  reportDeviceStateEndpoint,
} from '@alcove/shared/contract/devices';
import { deleteHouseholdEndpoint } from '@alcove/shared/contract/households';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  markDeviceOffline,
  markDeviceOnline,
  refreshPresence,
} from '../src/services/devices/presence';
import { pollPairing } from '../src/services/devices/registration';
import { startTestServer } from './support/server';

const server = await startTestServer();

function submitPairingCode(owner: Actor, code: string) {
  return owner.api.call(pairDeviceEndpoint, { body: { code } });
}

async function countSimultaneousPairings(owner: Actor) {
  const devices = await Promise.all([1, 2, 3, 4, 5].map(() => createUnpairedDevice(server)));
  const results = await Promise.allSettled(
    devices.map(({ code }) => submitPairingCode(owner, code)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

async function getOnlyDevice(owner: Actor) {
  const [device] = await owner.api.call(listDevicesEndpoint);
  return device;
}

test('a pairing code expires after ten minutes', async () => {
  const { code } = await createUnpairedDevice(server);
  server.clock.advanceTime(10 * MINUTE_MS);
  await assert.rejects(submitPairingCode(await createOwner(server), code), { status: 404 });
});

test('polling renews an expired pairing code', async () => {
  const { deviceId } = await createUnpairedDevice(server);
  server.clock.advanceTime(10 * MINUTE_MS);
  const { code } = await pollPairing(server.services, deviceId);
  assert.equal((await submitPairingCode(await createOwner(server), code)).id, deviceId);
});

test('five wrong codes lock pairing for 15 minutes', async () => {
  const owner = await createOwner(server);
  for (let attempt = 0; attempt < 5; attempt++) {
    await assert.rejects(submitPairingCode(owner, '00000000'), { status: 404 });
  }
  const { code } = await createUnpairedDevice(server);
  const error = await submitPairingCode(owner, code).catch((cause) => cause);
  assert.deepEqual([error.status, error.details.retryAfterMinutes], [429, 15]);
});

test('simultaneous requests pair one device without a plan', async () => {
  assert.equal(await countSimultaneousPairings(await createOwner(server, { tier: 'none' })), 1);
});

test('simultaneous requests pair three devices on Regular', async () => {
  assert.equal(await countSimultaneousPairings(await createOwner(server, { tier: 'regular' })), 3);
});

test('a late report does not clear a newer setting', async () => {
  const owner = await createOwner(server);
  const wall = await createPairedDevice(server, owner, 'frame');
  const { settings } = await getOnlyDevice(owner);
  for (const brightness of [50, 20]) {
    await owner.submitChanges([
      { resource: 'deviceSettings', id: wall.id, action: 'update', fields: { brightness } },
    ]);
  }

  await wall.api.call(reportDeviceStateEndpoint, {
    body: { settings: { ...settings, brightness: 50 } },
  });

  assert.deepEqual((await getOnlyDevice(owner)).pendingSettings, { brightness: 20 });
});

test('removing a device revokes its secret', async () => {
  const owner = await createOwner(server);
  const wall = await createPairedDevice(server, owner, 'frame');
  await owner.submitChanges([{ resource: 'device', id: wall.id, action: 'delete' }]);
  await assert.rejects(wall.pullRecords(), { status: 401 });
});

test('closing an older connection leaves the device online', async () => {
  const owner = await createOwner(server);
  const wall = await createPairedDevice(server, owner, 'frame');
  await markDeviceOnline(server.services, { ...wall, connectionId: 'older' });
  await markDeviceOnline(server.services, { ...wall, connectionId: 'newer' });

  await markDeviceOffline(server.services, { ...wall, connectionId: 'older' });

  assert.equal((await getOnlyDevice(owner)).online, true);
});

test('a device goes offline when no process renews its heartbeat', async () => {
  const owner = await createOwner(server);
  const wall = await createPairedDevice(server, owner, 'frame');
  await markDeviceOnline(server.services, { ...wall, connectionId: 'lost' });

  server.clock.advanceTime(MINUTE_MS);
  await refreshPresence(server.services, []);

  assert.equal((await getOnlyDevice(owner)).online, false);
});

test('a device whose newer connection closed is online again at its next heartbeat', async () => {
  const owner = await createOwner(server);
  const wall = await createPairedDevice(server, owner, 'frame');
  await markDeviceOnline(server.services, { ...wall, connectionId: 'older' });
  await markDeviceOnline(server.services, { ...wall, connectionId: 'newer' });
  await markDeviceOffline(server.services, { ...wall, connectionId: 'newer' });

  await refreshPresence(server.services, [{ ...wall, connectionId: 'older' }]);

  assert.equal((await getOnlyDevice(owner)).online, true);
});

test('a connection closes without an error after its household is deleted', async () => {
  const owner = await createOwner(server);
  const wall = await createPairedDevice(server, owner, 'frame');
  const connection = { ...wall, connectionId: 'socket' };
  await markDeviceOnline(server.services, connection);
  await owner.api.call(deleteHouseholdEndpoint, { params: { id: owner.householdId } });

  await assert.doesNotReject(markDeviceOffline(server.services, connection));
});
