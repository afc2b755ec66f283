import { getChoreCheckId } from '@alcove/shared/contract/chores';
import { ApiError } from '@alcove/shared/contract/errors';
import type { RecordTrigger } from '../records/RecordWriter';

/** Refuses a check under any other id than its chore and date give, so that none exists twice. */
export const choreCheckTrigger: RecordTrigger<'choreCheck'> = {
  resource: 'choreCheck',
  run(transitions) {
    for (const { id, after } of transitions) {
      if (!after) continue;
      const expectedId = getChoreCheckId(after.choreId, after.date);
      if (id !== expectedId) {
        throw new ApiError(400, 'invalid_request', `choreCheck id ${id} must be ${expectedId}`);
      }
    }
  },
};
