import { ApiError } from '@alcove/shared/contract/errors';
import { MAX_EVENTS_PER_HOUSEHOLD } from '@alcove/shared/contract/limits';

/** Returns the new event count. Throws when an increase takes it past the household's limit. */
export function addToEventCount(eventCount: number, countChange: number): number {
  const maximum = MAX_EVENTS_PER_HOUSEHOLD;
  if (countChange > 0 && eventCount + countChange > maximum) {
    throw new ApiError(409, 'event_limit_reached', `event count would exceed ${maximum}`, {
      maximum,
    });
  }
  return eventCount + countChange;
}
