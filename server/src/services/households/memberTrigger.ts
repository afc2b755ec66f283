import { createForbiddenError } from '@alcove/shared/contract/errors';
import { and, eq } from 'drizzle-orm';
import { users } from '../../models/users';
import type { HouseholdCaller } from '../auth/callers';
import { disconnectSockets } from '../live/publish';
import type { RecordTrigger, Transition } from '../records/RecordWriter';

function authorizeTransition({ id, before, after }: Transition<'member'>, caller: HouseholdCaller) {
  if (before?.role === 'owner' && !after) throw createForbiddenError('the owner cannot be removed');
  const isOwnersChild = after?.role === 'child' && caller.role === 'owner';
  if (after && id !== caller.id && !isOwnersChild) {
    throw createForbiddenError(`caller may not rename member ${id}`);
  }
}

/** Mirrors a member's name and removal to the user's row, which decides access. */
export const memberTrigger: RecordTrigger<'member'> = {
  resource: 'member',
  async run(transitions, { transaction, householdId }, caller) {
    for (const transition of transitions) {
      if (caller) authorizeTransition(transition, caller);
      const { id, after } = transition;
      await transaction
        .update(users)
        .set(after ? { displayName: after.displayName } : { householdId: null, role: null })
        .where(and(eq(users.id, id), eq(users.householdId, householdId)));
      if (!after) await disconnectSockets(transaction, householdId, id);
    }
  },
};
