import { users } from '@alcove/server/models/users';
import { createSession, getUser } from '@alcove/server/services/auth/sessions';
import { setSubscription } from '@alcove/server/services/billing/subscriptions';
import { pairDevice } from '@alcove/server/services/devices/pairing';
import { pollPairing, registerDevice } from '@alcove/server/services/devices/registration';
import { createHousehold } from '@alcove/server/services/households/createHousehold';
import { writeRecords } from '@alcove/server/services/records/writeRecords';
import { DAY_MS } from '@alcove/shared/calendar/dates';
import type { Session } from '@alcove/shared/contract/auth';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import type { DeviceType } from '@alcove/shared/contract/roles';
import type { Tier } from '@alcove/shared/contract/tiers';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { createActor, type Actor } from './actor';
import type { DevServer } from './devServer';

// These call the server's services directly, so that set-up is fast and meets no rate limit.

type ServerHandle = Pick<DevServer, 'services' | 'url'>;

export interface Account extends Actor {
  session: Session;
}

interface UserOptions {
  email?: string;
  displayName?: string;
}

function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

async function loadAccount(
  server: ServerHandle,
  { token, user: { id } }: Session,
): Promise<Account> {
  const user = await getUser(server.services.database, id);
  if (!user.householdId) throw new Error(`user ${id} has no household`);
  return {
    ...createActor(server.url, { id, token, householdId: user.householdId }),
    session: { token, user },
  };
}

export function createUserWithoutHousehold(
  server: ServerHandle,
  email = createUniqueEmail(),
): Promise<Session> {
  return createSession(server.services.database, email);
}

export function setTier({ services }: ServerHandle, ownerId: string, tier: Tier): Promise<void> {
  const expiresAt = new Date(
    Math.max(services.clock.now(), Date.now()) + 365 * DAY_MS,
  ).toISOString();
  return setSubscription(
    services,
    ownerId,
    tier === 'none' ? null : { tier, period: 'year', trial: false, expiresAt },
  );
}

/** Creates a household and returns its owner. */
export async function createOwner(
  server: ServerHandle,
  {
    email,
    tier = 'ai',
    ...fields
  }: UserOptions & Partial<FieldsOf<'household'>> & { tier?: Tier } = {},
): Promise<Account> {
  const session = await createUserWithoutHousehold(server, email);
  const defaults = {
    displayName: 'Alex',
    name: 'Home',
    timeZone: 'America/New_York',
    country: null,
    homePlace: null,
  };
  await createHousehold(server.services, session.user.id, { ...defaults, ...fields });
  await setTier(server, session.user.id, tier);
  return loadAccount(server, session);
}

export async function createMember(
  server: ServerHandle,
  { householdId }: Actor,
  { email, displayName = 'Priya' }: UserOptions = {},
): Promise<Account> {
  const session = await createUserWithoutHousehold(server, email);
  const { id } = session.user;
  await writeRecords(server.services, { householdId }, async (writer) => {
    await writer.transaction
      .update(users)
      .set({ householdId, role: 'member' })
      .where(eq(users.id, id));
    await writer.apply([
      { resource: 'member', id, action: 'restore', fields: { displayName, role: 'member' } },
    ]);
  });
  return loadAccount(server, session);
}

export async function createUnpairedDevice(
  { services }: ServerHandle,
  type: DeviceType = 'calendar',
) {
  const registration = await registerDevice(services, type);
  const { code = '' } = await pollPairing(services, registration.deviceId);
  return { ...registration, code };
}

export async function createPairedDevice(
  server: ServerHandle,
  { householdId }: Actor,
  type: DeviceType,
  name?: string,
): Promise<Actor> {
  const { deviceId, secret, code } = await createUnpairedDevice(server, type);
  await pairDevice(server.services, { householdId, tier: 'ai' }, { code, name });
  return createActor(server.url, { id: deviceId, token: secret, householdId });
}
