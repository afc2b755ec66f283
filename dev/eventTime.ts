import { addDays, type LocalDate } from '@alcove/shared/calendar/dates';
import { createTimedEventTime } from '@alcove/shared/calendar/eventTimes';
import { parseTimeOfDay, toInstantMs } from '@alcove/shared/calendar/timeZones';
import type { EventTime } from '@alcove/shared/contract/events';

/** `hours` is `HH:mm-HH:mm`. An end before the start is on the next date. */
export function parseEventTime(date: LocalDate, hours: string, timeZone: string): EventTime {
  const [startMinutes = 0, endMinutes = 0] = hours.split('-').map(parseTimeOfDay);
  const endDate = endMinutes < startMinutes ? addDays(date, 1) : date;
  return createTimedEventTime(
    toInstantMs({ date, minutes: startMinutes }, timeZone),
    toInstantMs({ date: endDate, minutes: endMinutes }, timeZone),
  );
}
