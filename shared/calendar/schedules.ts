import isDeepEqual from 'fast-deep-equal';
import type { EventTime, Repeat } from '../contract/events';
import { addDays, getWeekday, getWeekRange, type LocalDate } from './dates';
import { getCoveredDates, moveTimeToDate } from './eventTimes';
import type { CalendarEvent } from './occurrences';
import { addPeriods, translateDate } from './repeats';
import { toLocalDateTime } from './timeZones';

/** The longest gap between two leap days is eight years. */
const MAX_ANCHOR_STEPS = 8;

/** The dates of a repeating event. */
export interface Schedule {
  repeat: Omit<Repeat, 'from'>;
  /** The date that the pattern is counted from. */
  anchorDate: LocalDate;
  /** What `anchorDate` was before any move. Occurrence ids derive from it, so they survive moves. */
  originalAnchorDate: LocalDate;
  /** The first date on which an occurrence may start. */
  firstDate: LocalDate;
}

type ScheduleFields = Pick<CalendarEvent, 'time' | 'originalDate'> & { repeat: Repeat };

export function readSchedule(fields: ScheduleFields, timeZone: string): Schedule {
  const { from, ...repeat } = fields.repeat;
  const anchorDate = getCoveredDates(fields.time, timeZone).firstDate;
  const originalAnchorDate = fields.originalDate ?? anchorDate;
  return { repeat, anchorDate, originalAnchorDate, firstDate: from ?? anchorDate };
}

export function toOriginalDate(schedule: Schedule, date: LocalDate): LocalDate {
  return translateDate(schedule.repeat, schedule.anchorDate, schedule.originalAnchorDate, date);
}

export function toScheduledDate(schedule: Schedule, originalDate: LocalDate): LocalDate {
  const { repeat, anchorDate, originalAnchorDate } = schedule;
  return translateDate(repeat, originalAnchorDate, anchorDate, originalDate);
}

export function endsBefore({ repeat: { until } }: Schedule, date: LocalDate): boolean {
  return until !== null && until < date;
}

/** Returns the day that a monthly or yearly pattern has in the month of `date`, otherwise `date`. */
function alignDate(repeat: Repeat, anchorDate: LocalDate, date: LocalDate): LocalDate {
  return translateDate(repeat, anchorDate, anchorDate, date);
}

/** Moves every occurrence as the one on `date` moves by `dayCount`. Each keeps its original date. */
export function moveSchedule(schedule: Schedule, date: LocalDate, dayCount: number): Schedule {
  const { repeat, anchorDate } = schedule;
  const sourceDate = alignDate(repeat, anchorDate, date);
  const targetDate = addDays(sourceDate, dayCount);
  const moveDate = (value: LocalDate) => translateDate(repeat, sourceDate, targetDate, value);
  const moveEndDate = (until: LocalDate) =>
    addDays(moveDate(until), alignDate(repeat, anchorDate, until) > until ? -1 : 0);
  const moveWeekday = (weekday: number) =>
    getWeekday(addDays(getWeekRange(date).firstDate, weekday - 1 + dayCount));

  const skipsWeeks = repeat.weekdays.length > 0 && repeat.interval > 1;
  // The anchor's month can be too short for the new day of the month.
  const keepsAnchor = alignDate(repeat, moveDate(anchorDate), targetDate) === targetDate;
  const pivotDate = keepsAnchor ? anchorDate : sourceDate;
  return {
    repeat: {
      ...repeat,
      ...(skipsWeeks && { weekStart: moveWeekday(repeat.weekStart ?? 1) }),
      weekdays: repeat.weekdays.map(moveWeekday).sort(),
      until: repeat.until && moveEndDate(repeat.until),
    },
    anchorDate: moveDate(pivotDate),
    originalAnchorDate: toOriginalDate(schedule, pivotDate),
    firstDate: moveDate(schedule.firstDate),
  };
}

function listWallClockMinutes(time: EventTime, timeZone: string): number[] {
  const instants = time.allDay ? [] : [time.start, time.end];
  return instants.map((instant) => toLocalDateTime(Date.parse(instant), timeZone).minutes);
}

/**
 * Returns the fields that store `schedule` with the wall-clock times of `time`. Every occurrence
 * is derived from the stored start, so that steps back past short months and skipped hours.
 */
export function toScheduleFields(
  { repeat, anchorDate, originalAnchorDate, firstDate }: Schedule,
  time: EventTime,
  timeZone: string,
): ScheduleFields {
  const isExactStart = (date: LocalDate) =>
    alignDate(repeat, date, anchorDate) === anchorDate &&
    isDeepEqual(
      listWallClockMinutes(moveTimeToDate(time, date, timeZone), timeZone),
      listWallClockMinutes(time, timeZone),
    );

  let latestOffset = 0;
  while (addPeriods(repeat, anchorDate, latestOffset) > firstDate) latestOffset -= 1;
  const offsets = Array.from({ length: MAX_ANCHOR_STEPS + 1 }, (_, step) => latestOffset - step);
  const periodOffset =
    offsets.find((offset) => isExactStart(addPeriods(repeat, anchorDate, offset))) ?? latestOffset;

  const startDate = addPeriods(repeat, anchorDate, periodOffset);
  const originalDate = addPeriods(repeat, originalAnchorDate, periodOffset);
  return {
    time: moveTimeToDate(time, startDate, timeZone),
    repeat: startDate === firstDate ? repeat : { ...repeat, from: firstDate },
    originalDate: originalDate === startDate ? null : originalDate,
  };
}
