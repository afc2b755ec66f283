import { addDays, DAYS_PER_WEEK } from '@alcove/shared/calendar/dates';
import { getCoveredDates } from '@alcove/shared/calendar/eventTimes';
import { listRepeatDates } from '@alcove/shared/calendar/repeats';
import { getChangedFields } from '@alcove/shared/contract/changedFields';
import { eventDetailsSchema, type EventDetails } from '@alcove/shared/contract/events';
import { nameRule } from '@alcove/shared/contract/primitives';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

export interface EventFieldProps {
  control: Control<EventDetails>;
}

/** The contract's rules, and one for a changed repeat: it must leave at least one occurrence. */
export function createEventFormSchema(initialDetails: EventDetails, timeZone: string) {
  function hasOccurrence(details: EventDetails): boolean {
    const { repeat } = details;
    const changedFields = getChangedFields(initialDetails, details);
    if (!repeat || !changedFields.repeat) return true;
    const { firstDate } = getCoveredDates(details.time, timeZone);
    // Only chosen weekdays can delay the first occurrence, and by at most one interval.
    const lastDate = addDays(firstDate, repeat.interval * DAYS_PER_WEEK);
    return listRepeatDates(repeat, firstDate, { firstDate, lastDate }).length > 0;
  }

  const schema = eventDetailsSchema.refine(
    hasOccurrence,
    nameRule('repeatHasOccurrence', ['repeat', 'until']),
  );
  // The form always holds every field, so its input type needs no optional ones.
  return schema as z.ZodType<EventDetails, EventDetails>;
}
