import type { DeviceType } from '@alcove/shared/contract/roles';
import {
  getEffectiveTier,
  type Entitlement,
  type Subscription,
  type Tier,
} from '@alcove/shared/contract/tiers';
import type { Services } from '../services';
import { DEVICE_SECRET_PREFIX, hashToken } from './secrets';

interface Identity {
  /** The user's or the device's id. */
  id: string;
  /** The session's or the device's id. */
  credentialId: string;
}

interface Membership extends Identity {
  householdId: string;
  entitlement: Entitlement;
  tier: Tier;
}

export type HouseholdCaller = Membership &
  ({ role: 'owner' } | { role: 'member' } | { role: 'device'; deviceType: DeviceType });

export type Caller =
  HouseholdCaller | (Identity & ({ role: 'userWithoutHousehold' } | { role: 'unpairedDevice' }));

interface CallerRow extends Identity {
  householdId: string | null;
  role: HouseholdCaller['role'] | null;
  subscription: Subscription | null;
}

const OWNER_JOIN = `left join users owner
  on owner.household_id = caller.household_id and owner.role = 'owner'`;

const FIND_USER_CALLER = {
  name: 'find_user_caller',
  text: `select caller.id, sessions.id as "credentialId", caller.household_id as "householdId",
      caller.role, owner.subscription
    from sessions join users caller on caller.id = sessions.user_id ${OWNER_JOIN}
    where sessions.token_hash = $1`,
};

const FIND_DEVICE_CALLER = {
  name: 'find_device_caller',
  text: `select caller.id, caller.id as "credentialId", caller.household_id as "householdId",
      'device' as role, caller.type as "deviceType", owner.subscription
    from devices caller ${OWNER_JOIN}
    where caller.secret_hash = $1`,
};

/** Resolves a session token or a device secret to its caller, with one query. */
export async function findCaller(
  { database, config, clock }: Services,
  token: string,
): Promise<Caller | undefined> {
  const isDevice = token.startsWith(DEVICE_SECRET_PREFIX);
  const statement = isDevice ? FIND_DEVICE_CALLER : FIND_USER_CALLER;
  const { rows } = await database.$client.query<CallerRow>({
    ...statement,
    values: [hashToken(token)],
  });
  if (!rows[0]) return undefined;

  const { subscription, ...row } = rows[0];
  if (!row.householdId)
    return { ...row, role: isDevice ? 'unpairedDevice' : 'userWithoutHousehold' };
  const entitlement = { subscription, defaultTier: config.DEFAULT_TIER };
  const tier = getEffectiveTier(entitlement, clock.now());
  return { ...row, entitlement, tier } as HouseholdCaller;
}
