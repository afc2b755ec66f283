import isDeepEqual from 'fast-deep-equal';
import { getChangedFields } from '../contract/changedFields';
import type { Change } from '../contract/changes';
import type { EventDetails, EventTime } from '../contract/events';
import type { FieldsOf } from '../contract/resources';
import { buildUpdateChanges } from '../sync/updates';
import { addDays, countDaysBetween, type LocalDate } from './dates';
import { getCoveredDates, moveTimeToDate } from './eventTimes';
import type { Occurrence } from './occurrences';
import { isRepeatMatch, translateDate } from './repeats';
import {
  endsBefore,
  moveSchedule,
  toOriginalDate,
  toScheduledDate,
  toScheduleFields,
  type Schedule,
} from './schedules';
import { findSegment, type Segment, type Series } from './series';
import { buildEventDeletion, buildSkipDeletion } from './seriesRepairs';
import { buildWeekdaySwap } from './weekdaySwaps';

/** An edit of one occurrence that is to be applied to more of its series. */
export interface SeriesEdit {
  occurrence: Occurrence;
  /** The fields that changed. */
  fields: Partial<EventDetails>;
  series: Series;
  /** The segment that contains `occurrence`. */
  segment: Segment;
  originalDate: LocalDate;
  /** The date that `segment` gives the occurrence, even if it has been moved alone. */
  scheduledDate: LocalDate;
  timeZone: string;
}

function changesPattern({ fields: { repeat }, segment }: SeriesEdit): boolean {
  return Boolean(repeat && !isDeepEqual(repeat, { ...segment.repeat, until: repeat.until }));
}

function countMovedDays({ occurrence, fields: { time }, timeZone }: SeriesEdit): number {
  if (!time) return 0;
  return countDaysBetween(occurrence.firstDate, getCoveredDates(time, timeZone).firstDate);
}

/**
 * A move to another date of the same pattern changes only where the pattern begins, so a deleted
 * holiday stays on its date. Any other move takes the deleted and changed occurrences along.
 */
function applyMove(edit: SeriesEdit, schedule: Schedule, isFirst: boolean): Schedule {
  const { segment, scheduledDate } = edit;
  const dayCount = countMovedDays(edit);
  if (dayCount === 0) return schedule;
  const targetDate = addDays(scheduledDate, dayCount);
  const isOnPattern =
    isRepeatMatch(segment.repeat, segment.anchorDate, targetDate) &&
    !endsBefore(segment, targetDate);
  if (!isOnPattern) return moveSchedule(schedule, scheduledDate, dayCount);
  const firstDate = translateDate(schedule.repeat, scheduledDate, targetDate, schedule.firstDate);
  const precedesSegment = schedule === segment && targetDate < segment.firstDate;
  return isFirst || precedesSegment ? { ...schedule, firstDate } : schedule;
}

/** A new pattern is counted from the edited occurrence. A new end extends only the last segment. */
function applyRepeat(edit: SeriesEdit, schedule: Schedule, isLast: boolean): Schedule {
  const { repeat } = edit.fields;
  if (!repeat) return schedule;
  if (changesPattern(edit)) {
    const anchorDate = addDays(edit.scheduledDate, countMovedDays(edit));
    const originalAnchorDate = toOriginalDate(applyMove(edit, edit.segment, false), anchorDate);
    return { repeat, anchorDate, originalAnchorDate, firstDate: schedule.firstDate };
  }
  const { until } = repeat;
  const takesEnd = isLast || (until !== null && !endsBefore(schedule, until));
  return takesEnd ? { ...schedule, repeat: { ...schedule.repeat, until } } : schedule;
}

function buildSegmentUpdate(edit: SeriesEdit, { event }: Segment, schedule: Schedule): Change[] {
  const { time, repeat, ...details } = edit.fields;
  if (!time && !repeat) return buildUpdateChanges('event', event, details);
  const { originalDate, ...scheduleFields } = toScheduleFields(
    schedule,
    time ?? event.time,
    edit.timeZone,
  );
  const fields = getChangedFields<FieldsOf<'event'>>(event, { ...details, ...scheduleFields });
  // `originalDate` describes `time`, so a merge must take both from the same edit.
  if (fields.time || originalDate !== event.originalDate) {
    Object.assign(fields, { time: scheduleFields.time, originalDate });
  }
  return [{ resource: 'event', id: event.id, action: 'update', fields }];
}

/** An exception follows the series' new time, unless it was given a time of its own. */
function getExceptionTime(edit: SeriesEdit, exception: Series['exceptions'][number]): EventTime {
  const { fields, timeZone } = edit;
  const segment = findSegment(edit.series, exception.originalDate);
  if (!fields.time || !segment) return exception.time;

  const date = toScheduledDate(segment, exception.originalDate);
  if (exception.id === edit.occurrence.id) {
    if (edit.occurrence.firstDate !== date) return fields.time;
  } else if (!isDeepEqual(exception.time, moveTimeToDate(segment.event.time, date, timeZone))) {
    return exception.time;
  }
  const newDate = toScheduledDate(applyMove(edit, segment, false), exception.originalDate);
  return moveTimeToDate(fields.time, newDate, timeZone);
}

/** Builds the changes that fit the skips from `segment` on, and `exceptions`, to a new pattern. */
function buildPatternTransfer(
  edit: SeriesEdit,
  segment: Segment | undefined,
  exceptions: Series['exceptions'],
): Change[] {
  if (!segment || !changesPattern(edit)) return [];
  const { series, timeZone } = edit;
  const firstOriginalDate = toOriginalDate(segment, segment.firstDate);
  const skips = series.skips.filter(
    (skip) => skip.originalDate >= firstOriginalDate && !series.cutoffs.includes(skip),
  );
  const schedule = applyRepeat(edit, applyMove(edit, segment, true), true);
  return buildWeekdaySwap(series, { skips, exceptions }, schedule, timeZone);
}

/** Builds the changes that apply `edit` to `segments`, which are in date order, and `exceptions`. */
export function buildSegmentUpdates(
  edit: SeriesEdit,
  { segments, exceptions }: Pick<Series, 'segments' | 'exceptions'>,
): Change[] {
  const { repeat, ...occurrenceFields } = edit.fields;
  const segmentChanges = segments.flatMap((segment, index) => {
    if (index > 0 && changesPattern(edit)) return [buildEventDeletion(segment.event)];
    const movedSchedule = applyMove(edit, segment, index === 0);
    const schedule = applyRepeat(edit, movedSchedule, index === segments.length - 1);
    return buildSegmentUpdate(edit, segment, schedule);
  });
  const getExceptionFields = (exception: Series['exceptions'][number]) => ({
    ...occurrenceFields,
    time: getExceptionTime(edit, exception),
  });
  const exceptionChanges = exceptions.flatMap((exception) =>
    buildUpdateChanges('event', exception, getExceptionFields(exception)),
  );
  const transferChanges = buildPatternTransfer(
    edit,
    segments[0],
    exceptions.map((exception) => ({ ...exception, ...getExceptionFields(exception) })),
  );
  // A new repeat states where the series ends, which replaces the earlier cutoffs.
  const cutoffChanges = repeat ? edit.series.cutoffs.map(buildSkipDeletion) : [];
  return [...segmentChanges, ...exceptionChanges, ...transferChanges, ...cutoffChanges];
}
