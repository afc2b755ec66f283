import type { User } from '@alcove/shared/contract/auth';
import { ApiError } from '@alcove/shared/contract/errors';
import { and, eq, inArray, isNotNull, isNull, notInArray } from 'drizzle-orm';
import { households } from '../../models/households';
import { records } from '../../models/records';
import { users } from '../../models/users';
import { getUser } from '../auth/sessions';
import { runTransaction, type Transaction } from '../database/database';
import { writeRecordsInTransaction } from '../records/writeRecords';
import type { Services } from '../services';
import { getInvite } from './invites';
import { deleteHousehold } from './membership';

/** Locks in id order, so that two owners who accept each other's invites cannot deadlock. */
async function lockHouseholds(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction
    .select()
    .from(households)
    .where(inArray(households.id, ids))
    .orderBy(households.id)
    .for('no key update');
}

/** Deletes the household if its only records are its own and the member record of `userId`. */
async function deleteHouseholdIfEmpty(
  transaction: Transaction,
  householdId: string,
  userId: string,
): Promise<void> {
  const isOtherRecord = notInArray(records.id, [householdId, userId]);
  const [otherRecord] = await transaction
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.householdId, householdId), isNotNull(records.data), isOtherRecord))
    .limit(1);
  if (!otherRecord) await deleteHousehold(transaction, householdId);
}

/** Adds the user to the invite's household and returns the updated user. Repeating it changes nothing. */
export function acceptInvite(
  services: Services,
  userId: string,
  { token, displayName }: { token: string; displayName: string },
): Promise<User> {
  return runTransaction(services.database, async (transaction) => {
    const inviteContext = { database: transaction, clock: services.clock };
    const { householdId } = await getInvite(inviteContext, token);
    const user = await getUser(transaction, userId);
    if (user.householdId === householdId) return user;
    if (user.householdId) {
      await lockHouseholds(transaction, [householdId, user.householdId]);
      await deleteHouseholdIfEmpty(transaction, user.householdId, userId);
    }

    await writeRecordsInTransaction(services, transaction, { householdId }, async (writer) => {
      // Removing a member revokes the invites under this lock, so only this check is final.
      await getInvite(inviteContext, token);
      const { rowCount } = await transaction
        .update(users)
        .set({ householdId })
        .where(and(eq(users.id, userId), isNull(users.householdId)));
      if (rowCount === 0) {
        throw new ApiError(409, 'household_not_empty', `household of user ${userId} has records`);
      }
      const fields = { displayName, role: 'member' as const };
      await writer.apply([
        { resource: 'member', id: userId, action: 'restore', fields },
        // `restore` leaves an existing record unchanged, such as a former member kept as a child.
        { resource: 'member', id: userId, action: 'update', fields },
      ]);
    });
    return getUser(transaction, userId);
  });
}
