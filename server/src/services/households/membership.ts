import { createForbiddenError, createNotFoundError } from '@alcove/shared/contract/errors';
import { eq } from 'drizzle-orm';
import { households } from '../../models/households';
import { users } from '../../models/users';
import type { Transaction } from '../database/database';
import { disconnectSockets } from '../live/publish';
import type { RecordWriter } from '../records/RecordWriter';
import { createHouseholdNotFoundError, writeRecords } from '../records/writeRecords';
import type { Services } from '../services';

/** Runs `callback` under the household's lock, once it has confirmed the caller's role there. */
export function writeAsMember(
  services: Services,
  caller: { id: string; role: 'owner' | 'member' },
  householdId: string,
  callback: (writer: RecordWriter) => Promise<void>,
): Promise<void> {
  return writeRecords(services, { householdId, actorId: caller.id }, async (writer) => {
    const member = await writer.get('member', caller.id);
    if (!member) throw createHouseholdNotFoundError(householdId);
    if (member.role !== caller.role) throw createForbiddenError(`role must be ${caller.role}`);
    await callback(writer);
  });
}

export function removeMember(writer: RecordWriter, id: string): Promise<void> {
  return writer.apply([{ resource: 'member', id, action: 'delete' }]);
}

export async function transferOwnership(
  writer: RecordWriter,
  ownerId: string,
  memberId: string,
): Promise<void> {
  const member = await writer.get('member', memberId);
  if (member?.role !== 'member') throw createNotFoundError('member', memberId);
  await writer.apply([
    { resource: 'member', id: ownerId, action: 'update', fields: { role: 'member' } },
    { resource: 'member', id: memberId, action: 'update', fields: { role: 'owner' } },
  ]);
}

/** Foreign keys delete the household's data. Closing its sockets makes clients erase their copies. */
export async function deleteHousehold(
  transaction: Transaction,
  householdId: string,
): Promise<void> {
  await transaction
    .update(users)
    .set({ householdId: null, role: null })
    .where(eq(users.householdId, householdId));
  await transaction.delete(households).where(eq(households.id, householdId));
  await disconnectSockets(transaction, householdId);
}
