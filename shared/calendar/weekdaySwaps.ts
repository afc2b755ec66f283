import isDeepEqual from 'fast-deep-equal';
import type { Change } from '../contract/changes';
import { eventResource } from '../contract/events';
import { addDays, getWeekday, type LocalDate } from './dates';
import { getCoveredDates, moveTimeToDate } from './eventTimes';
import { getOccurrenceId } from './occurrences';
import { listRepeatWeekdays } from './repeats';
import { endsBefore, toOriginalDate, toScheduledDate, type Schedule } from './schedules';
import { findSegment, type Series } from './series';
import { buildEventDeletion, buildSkipDeletion } from './seriesRepairs';

function listWeekdays({ repeat, anchorDate }: Schedule): number[] {
  return repeat.frequency === 'weekly' ? listRepeatWeekdays(repeat, anchorDate) : [];
}

/** A kept weekday replaces itself, and the nth added weekday replaces the nth removed one. */
function findReplacementDate(
  previous: Schedule,
  next: Schedule,
  date: LocalDate,
): LocalDate | undefined {
  const weekday = getWeekday(date);
  const previousWeekdays = listWeekdays(previous);
  const nextWeekdays = listWeekdays(next);
  if (nextWeekdays.includes(weekday)) return date;
  const removedWeekdays = previousWeekdays.filter((day) => !nextWeekdays.includes(day));
  const addedWeekdays = nextWeekdays.filter((day) => !previousWeekdays.includes(day));
  const replacement = addedWeekdays[removedWeekdays.indexOf(weekday)];
  return replacement === undefined ? undefined : addDays(date, replacement - weekday);
}

/**
 * Builds the changes that transfer `skips` and `exceptions` to the weekdays of `schedule`.
 * Otherwise a deleted week would return, and a changed week would have two occurrences.
 */
export function buildWeekdaySwap(
  series: Series,
  { skips, exceptions }: Pick<Series, 'skips' | 'exceptions'>,
  schedule: Schedule,
  timeZone: string,
): Change[] {
  function findTarget(previousOriginalDate: LocalDate) {
    const segment = findSegment(series, previousOriginalDate);
    if (!segment || isDeepEqual(segment.repeat.weekdays, schedule.repeat.weekdays))
      return undefined;
    const previousDate = toScheduledDate(segment, previousOriginalDate);
    const date = findReplacementDate(segment, schedule, previousDate);
    if (!date || date < schedule.firstDate || endsBefore(schedule, date)) return undefined;
    const originalDate = toOriginalDate(schedule, date);
    if (originalDate === previousOriginalDate) return undefined;
    return { id: getOccurrenceId(series.id, originalDate), originalDate, date };
  }

  const deletions: Change[] = [];
  const restorations: Change[] = [];
  for (const skip of skips) {
    const target = findTarget(skip.originalDate);
    if (!target) continue;
    const fields = { seriesId: series.id, originalDate: target.originalDate };
    deletions.push(buildSkipDeletion(skip));
    restorations.push({ resource: 'skippedOccurrence', id: target.id, action: 'restore', fields });
  }
  for (const exception of exceptions) {
    const target = findTarget(exception.originalDate);
    if (!target) continue;
    const { firstDate } = getCoveredDates(exception.time, timeZone);
    const hasOwnDate = firstDate !== toScheduledDate(schedule, exception.originalDate);
    const time = hasOwnDate
      ? exception.time
      : moveTimeToDate(exception.time, target.date, timeZone);
    const fields = eventResource.fields.parse({
      ...exception,
      time,
      originalDate: target.originalDate,
    });
    deletions.push(buildEventDeletion(exception));
    restorations.push({ resource: 'event', id: target.id, action: 'restore', fields });
  }
  // One record's new id can be another's old id.
  return [...deletions, ...restorations];
}
