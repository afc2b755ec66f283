import type { Registration } from '@alcove/display/setup/registration';
import { devices } from '@alcove/server/models/devices';
import { findCaller } from '@alcove/server/services/auth/callers';
import { DEVICE_SECRET_PREFIX, hashToken } from '@alcove/server/services/auth/secrets';
import type { DeviceType } from '@alcove/shared/contract/roles';
import { eq } from 'drizzle-orm';
import {
  createMember,
  createOwner,
  createPairedDevice,
  createUserWithoutHousehold,
} from '../server/accounts';
import type { Actor } from '../server/actor';
import type { DevServer } from '../server/devServer';
import { seedAlbums } from './sampleAlbums';
import { seedChores } from './sampleChores';
import { seedEvents } from './sampleEvents';
import type { SampleFamily } from './sampleFamily';
import { seedLists } from './sampleLists';
import { seedVideo } from './sampleVideo';
import { TEST_LOGINS } from './testLogins';

function getSampleSecret(type: DeviceType): string {
  return `${DEVICE_SECRET_PREFIX}sample-${type}`;
}

/** Gives the device a fixed secret, so that the workbench can open it in any browser. */
async function createSampleDevice(
  server: DevServer,
  owner: Actor,
  type: DeviceType,
  name: string,
): Promise<string> {
  const { id } = await createPairedDevice(server, owner, type, name);
  await server.services.database
    .update(devices)
    .set({ secretHash: hashToken(getSampleSecret(type)) })
    .where(eq(devices.id, id));
  return id;
}

/** Returns null once the sample device has been removed. */
export async function findSampleRegistration(
  server: DevServer,
  type: DeviceType,
): Promise<Registration | null> {
  const secret = getSampleSecret(type);
  const caller = await findCaller(server.services, secret);
  return caller?.role === 'device'
    ? { deviceId: caller.id, householdId: caller.householdId, secret, type }
    : null;
}

export async function createSampleFamily(server: DevServer): Promise<SampleFamily> {
  const owner = await createOwner(server, {
    ...TEST_LOGINS.owner,
    name: 'The Riveras',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    country: 'US',
    homePlace: { name: 'Portland, Oregon', lat: 45.52, lon: -122.68 },
  });
  const family: SampleFamily = {
    server,
    owner,
    member: await createMember(server, owner, TEST_LOGINS.member),
    samId: await owner.createRecord('member', { displayName: 'Sam' }),
    leoId: await owner.createRecord('member', { displayName: 'Leo' }),
    frameId: await createSampleDevice(server, owner, 'frame', 'Living room'),
  };
  await createSampleDevice(server, owner, 'calendar', 'Kitchen');
  return family;
}

/** Does nothing when the sample household exists. */
export async function seedSampleHousehold(server: DevServer): Promise<void> {
  const { user } = await createUserWithoutHousehold(server, TEST_LOGINS.owner.email);
  if (user.householdId) return;

  const family = await createSampleFamily(server);
  await seedEvents(family);
  await seedLists(family);
  await seedChores(family);
  await seedAlbums(family);
  await seedVideo(family);
}
