import { ApiError, createForbiddenError } from '@alcove/shared/contract/errors';
import { and, eq, isNull } from 'drizzle-orm';
import { assistantMessages } from '../../models/assistant';
import { users } from '../../models/users';
import type { Caller } from '../auth/callers';
import type { Queryable } from '../database/database';
import type { RecordWriter } from '../records/RecordWriter';
import type { Services } from '../services';
import { deleteHousehold, removeMember, writeAsMember } from './membership';

async function deleteUser(database: Queryable, userId: string): Promise<void> {
  const { rowCount } = await database
    .delete(users)
    .where(and(eq(users.id, userId), isNull(users.householdId)));
  if (rowCount === 0) throw createForbiddenError(`user ${userId} still has a household`);
  // An author may also be a device, so no foreign key deletes these.
  await database.delete(assistantMessages).where(eq(assistantMessages.authorId, userId));
}

async function deleteUnsharedHousehold(writer: RecordWriter): Promise<void> {
  const members = await writer.list('member');
  if (members.some(({ role }) => role === 'member')) {
    throw new ApiError(409, 'household_has_members', 'owner must first transfer or delete it');
  }
  await deleteHousehold(writer.transaction, writer.householdId);
}

export function deleteAccount(services: Services, caller: Caller): Promise<void> {
  if (caller.role !== 'owner' && caller.role !== 'member') {
    return deleteUser(services.database, caller.id);
  }
  return writeAsMember(services, caller, caller.householdId, async (writer) => {
    if (caller.role === 'owner') await deleteUnsharedHousehold(writer);
    else await removeMember(writer, caller.id);
    await deleteUser(writer.transaction, caller.id);
  });
}
