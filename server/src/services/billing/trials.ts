import { DAY_MS } from '@alcove/shared/calendar/dates';
import type { PlanChoice } from '@alcove/shared/contract/billing';
import { ApiError } from '@alcove/shared/contract/errors';
import type { Subscription } from '@alcove/shared/contract/tiers';
import { eq } from 'drizzle-orm';
import { trials } from '../../models/trials';
import type { HouseholdCaller } from '../auth/callers';
import type { Services } from '../services';
import { setSubscription } from './subscriptions';

const TRIAL_DURATION_MS = 14 * DAY_MS;

/** Returns the expiry of the running trial or of one that starts now, or null if neither is possible. */
async function findTrialExpiry(
  { database, clock }: Services,
  { householdId, entitlement: { subscription } }: HouseholdCaller,
): Promise<Date | null> {
  // A trial must never replace a paid subscription.
  if (subscription && !subscription.trial) return null;
  const [trial] = await database.select().from(trials).where(eq(trials.householdId, householdId));
  const expiresAt =
    trial?.expiresAt ?? new Date(subscription?.expiresAt ?? clock.now() + TRIAL_DURATION_MS);
  return expiresAt.getTime() > clock.now() ? expiresAt : null;
}

export async function countTrialDays(services: Services, caller: HouseholdCaller): Promise<number> {
  const expiresAt = await findTrialExpiry(services, caller);
  return expiresAt ? Math.ceil((expiresAt.getTime() - services.clock.now()) / DAY_MS) : 0;
}

export async function startTrial(
  services: Services,
  owner: HouseholdCaller,
  plan: PlanChoice,
): Promise<Subscription> {
  const expiresAt = await findTrialExpiry(services, owner);
  if (!expiresAt) throw new ApiError(409, 'trial_unavailable', 'household has no trial left');

  const { householdId } = owner;
  await services.database.insert(trials).values({ householdId, expiresAt }).onConflictDoNothing();
  const subscription = { ...plan, trial: true, expiresAt: expiresAt.toISOString() };
  await setSubscription(services, owner.id, subscription);
  return subscription;
}
