import type { User } from '@alcove/shared/contract/auth';
import { createForbiddenError } from '@alcove/shared/contract/errors';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { households } from '../../models/households';
import { users } from '../../models/users';
import { getUser } from '../auth/sessions';
import { runTransaction } from '../database/database';
import { writeRecordsInTransaction } from '../records/writeRecords';
import type { Services } from '../services';

/** Creates a household that `userId` owns, and returns the updated user. */
export function createHousehold(
  services: Services,
  userId: string,
  { displayName, ...fields }: FieldsOf<'household'> & { displayName: string },
): Promise<User> {
  const householdId = randomUUID();
  return runTransaction(services.database, async (transaction) => {
    await transaction.insert(households).values({ id: householdId });
    const { rowCount } = await transaction
      .update(users)
      .set({ householdId, role: 'owner' })
      .where(and(eq(users.id, userId), isNull(users.householdId)));
    if (rowCount === 0) throw createForbiddenError(`user ${userId} already has a household`);

    await writeRecordsInTransaction(services, transaction, { householdId }, (writer) =>
      writer.apply([
        { resource: 'household', id: householdId, action: 'create', fields },
        {
          resource: 'member',
          id: userId,
          action: 'create',
          fields: { displayName, role: 'owner' },
        },
      ]),
    );
    return getUser(transaction, userId);
  });
}
