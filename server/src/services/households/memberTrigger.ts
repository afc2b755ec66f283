import { createForbiddenError } from '@alcove/shared/contract/errors';
import { and, eq } from 'drizzle-orm';
import { users } from '../../models/users';
import type { HouseholdCaller } from '../auth/callers';
import { disconnectSockets } from '../live/publish';
import type { RecordTrigger, Transition } from '../records/RecordWriter';
import { revokeInvites } from './invites';

function authorizeTransition({ id, before, after }: Transition<'member'>, caller: HouseholdCaller) {
  if (before?.role === 'owner' && !after) throw createForbiddenError('the owner cannot be removed');
  const isOwnersChild = after?.role === 'child' && caller.role === 'owner';
  if (after && id !== caller.id && !isOwnersChild) {
    throw createForbiddenError(`caller may not rename member ${id}`);
  }
}

/** Mirrors a member's name, role and removal to the user's row, which decides access. */
export const memberTrigger: RecordTrigger<'member'> = {
  resource: 'member',
  async run(transitions, { transaction, householdId }, caller) {
    for (const transition of transitions) {
      if (caller) authorizeTransition(transition, caller);
      const { id, before, after } = transition;
      const userFields = after
        ? { displayName: after.displayName, role: after.role === 'child' ? null : after.role }
        : { householdId: null, role: null };
      await transaction
        .update(users)
        .set(userFields)
        .where(and(eq(users.id, id), eq(users.householdId, householdId)));
      if (after) continue;

      await disconnectSockets(transaction, householdId, id);
      // A user whom the owner removed could otherwise return through the link that admitted them.
      if (caller && before?.role === 'member') await revokeInvites(transaction, householdId);
    }
  },
};
