import { ApiError } from '@alcove/shared/contract/errors';
import type { RecordTrigger } from '../records/RecordWriter';

/** Only calendar sync may change or delete an event that comes from an outside calendar. */
export const outsideEventTrigger: RecordTrigger<'event'> = {
  resource: 'event',
  run(transitions, _writer, caller) {
    const transition = caller && transitions.find(({ before }) => before?.external);
    if (!transition) return;
    throw new ApiError(403, 'event_read_only', `event ${transition.id} is external`);
  },
};
