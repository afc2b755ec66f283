import type { Subscription } from '@alcove/shared/contract/tiers';
import { eq } from 'drizzle-orm';
import { users } from '../../models/users';
import { publishMessage } from '../live/publish';
import type { Services } from '../services';

/** Replaces a user's subscription and tells the clients of the user's household. */
export async function setSubscription(
  { database }: Pick<Services, 'database'>,
  userId: string,
  subscription: Subscription | null,
): Promise<void> {
  const [user] = await database
    .update(users)
    .set({ subscription })
    .where(eq(users.id, userId))
    .returning({ householdId: users.householdId });
  if (user?.householdId) await publishMessage(database, user.householdId, { type: 'entitlement' });
}
