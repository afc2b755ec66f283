import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type LocalDate,
} from '@alcove/shared/calendar/dates';
import { createTimedEventTime } from '@alcove/shared/calendar/eventTimes';
import {
  parseTimeOfDay,
  toInstantMs,
  toLocalDateTime,
  toTimeOfDay,
} from '@alcove/shared/calendar/timeZones';
import type { EventTime, Repeat } from '@alcove/shared/contract/events';
import type { Schedule } from './commands';
import type { SentenceContext } from './context';
import { compilePattern } from './vocabulary/terms';
import { DAYTIME_ACTIVITY, EVENING_ACTIVITY, MORNING_ACTIVITY } from './vocabulary/time';

export const HALF_DAY_MINUTES = 12 * 60;
const DEFAULT_DURATION_MINUTES = 60;
/** A corrected hour this close to the previous one takes its side of noon. */
const NEARBY_MINUTES = 3 * 60;
const NEARBY_DAYS = 3;

const MORNING_TITLE = compilePattern`\b${MORNING_ACTIVITY}\b`;
const DAYTIME_TITLE = compilePattern`\b${DAYTIME_ACTIVITY}\b`;
const EVENING_TITLE = compilePattern`\b${EVENING_ACTIVITY}\b`;

export function isScheduleEmpty(schedule: Schedule): boolean {
  return Object.keys(schedule).length === 0;
}

/** Returns the first date from `earliestDate` on that falls on `weekday`. */
export function getNextWeekdayDate(earliestDate: LocalDate, weekday: number): LocalDate {
  return addDays(
    earliestDate,
    (weekday - getWeekday(earliestDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
}

export function getFirstRepeatDate(earliestDate: LocalDate, repeat: Repeat | undefined): LocalDate {
  const dates = repeat?.weekdays.map((weekday) => getNextWeekdayDate(earliestDate, weekday));
  return dates?.sort()[0] ?? earliestDate;
}

/** Returns the hour from which a time without am or pm is read as am. */
function getFirstMorningHour(
  { dayPart, endTime, startTime = '' }: Schedule,
  title: string,
): number {
  if (dayPart) return dayPart === 'morning' ? 0 : 12;
  if (MORNING_TITLE.test(title)) return 5;
  if (EVENING_TITLE.test(title)) return 10;
  if (DAYTIME_TITLE.test(title)) return 7;
  const crossesNoon = endTime !== undefined && endTime < startTime;
  return crossesNoon ? 6 : 7.75;
}

/** Gives an hour without am or pm the reading that a family means: dinner at 7, soccer at 9. */
export function getStartMinutes(schedule: Schedule, title: string): number {
  const minutes = parseTimeOfDay(schedule.startTime ?? '00:00');
  const isAfternoon =
    schedule.isStartAmbiguous && minutes < getFirstMorningHour(schedule, title) * 60;
  return isAfternoon ? minutes + HALF_DAY_MINUTES : minutes;
}

/** A time without a date is its next occurrence. */
function resolveStart(
  schedule: Schedule,
  title: string,
  { nowMs, timeZone, today }: SentenceContext,
) {
  const nowMinutes = Math.floor(toLocalDateTime(nowMs, timeZone).minutes);
  const { date = today, repeat, isStartAmbiguous, dayPart } = schedule;
  let minutes = getStartMinutes(schedule, title);
  const mayMeanLater = isStartAmbiguous && !dayPart && !repeat && !MORNING_TITLE.test(title);
  const laterMinutes = (minutes % HALF_DAY_MINUTES) + HALF_DAY_MINUTES;
  if (mayMeanLater && date === today && minutes < nowMinutes && laterMinutes >= nowMinutes)
    minutes = laterMinutes;
  const earliestDate = !schedule.date && minutes < nowMinutes ? addDays(today, 1) : date;
  return { date: getFirstRepeatDate(earliestDate, repeat), minutes };
}

export function resolveEventTime(
  schedule: Schedule,
  title: string,
  context: SentenceContext,
): EventTime {
  const { startTime, endTime, endDate, durationMinutes = DEFAULT_DURATION_MINUTES } = schedule;
  if (!startTime || schedule.isAllDay) {
    const start = getFirstRepeatDate(schedule.date ?? context.today, schedule.repeat);
    const dayCount = Math.max(1, Math.ceil(durationMinutes / MINUTES_PER_DAY));
    return { allDay: true, start, end: endDate ?? addDays(start, dayCount - 1) };
  }

  const start = resolveStart(schedule, title, context);
  const startMs = toInstantMs(start, context.timeZone);
  if (!endTime) return createTimedEventTime(startMs, startMs + durationMinutes * MINUTE_MS);

  // Without its own date, the end is the first such time after the start.
  const cycleMinutes = schedule.isEndAmbiguous ? HALF_DAY_MINUTES : MINUTES_PER_DAY;
  const lengthMinutes = (parseTimeOfDay(endTime) - start.minutes + MINUTES_PER_DAY) % cycleMinutes;
  const end =
    endDate && endDate !== start.date
      ? {
          date: endDate,
          minutes: getStartMinutes(
            { startTime: endTime, isStartAmbiguous: schedule.isEndAmbiguous },
            '',
          ),
        }
      : { date: start.date, minutes: start.minutes + (lengthMinutes || cycleMinutes) };
  return createTimedEventTime(startMs, toInstantMs(end, context.timeZone));
}

/** The inverse of `resolveEventTime`. It states a length, so that a new start keeps that length. */
export function toSchedule(time: EventTime, timeZone: string): Schedule {
  if (time.allDay) {
    const durationMinutes = (countDaysBetween(time.start, time.end) + 1) * MINUTES_PER_DAY;
    return { date: time.start, isAllDay: true, durationMinutes };
  }
  const { date, minutes } = toLocalDateTime(Date.parse(time.start), timeZone);
  const durationMinutes = Math.round((Date.parse(time.end) - Date.parse(time.start)) / MINUTE_MS);
  return { date, startTime: toTimeOfDay(minutes), durationMinutes };
}

/** The parts of a schedule that become obsolete when a correction states the part in the key. */
const SUPERSEDED_PARTS: { [Part in keyof Schedule]: (keyof Schedule)[] } = {
  date: ['endDate', 'isPeriod', 'isWeekdayOnly'],
  startTime: ['isAllDay', 'isStartAmbiguous'],
  endTime: ['isEndAmbiguous'],
  dayPart: ['isAllDay'],
  durationMinutes: ['endTime', 'endDate'],
  isAllDay: ['startTime', 'endTime', 'dayPart'],
};

function findNearbyStartTime({ startTime }: Schedule, correction: Schedule): string | undefined {
  if (!startTime || !correction.startTime || !correction.isStartAmbiguous || correction.dayPart)
    return undefined;
  const morningMinutes = parseTimeOfDay(correction.startTime);
  return [morningMinutes, morningMinutes + HALF_DAY_MINUTES]
    .filter(
      (minutes) =>
        minutes >= 6 * 60 && Math.abs(minutes - parseTimeOfDay(startTime)) < NEARBY_MINUTES,
    )
    .map(toTimeOfDay)[0];
}

/** A corrected weekday is the one within the period, or nearest to the previous date. */
function findNearbyDate(base: Schedule, { date, isWeekdayOnly }: Schedule): LocalDate | undefined {
  if (!base.date || !date || !isWeekdayOnly) return undefined;
  const nearbyDate = getNextWeekdayDate(
    addDays(base.date, base.isPeriod ? 0 : -NEARBY_DAYS),
    getWeekday(date),
  );
  return nearbyDate > date ? nearbyDate : date;
}

/** Applies `correction`, such as "make it 4pm", and keeps the rest of `base`. */
export function mergeSchedules(base: Schedule, correction: Schedule): Schedule {
  const merged = { ...base };
  for (const part of Object.keys(correction) as (keyof Schedule)[]) {
    for (const supersededPart of SUPERSEDED_PARTS[part] ?? []) delete merged[supersededPart];
  }
  if (base.isAllDay && !merged.isAllDay) delete merged.durationMinutes;
  if (correction.dayPart && !base.isStartAmbiguous) delete merged.startTime;

  const startTime = findNearbyStartTime(base, correction);
  const date = findNearbyDate(base, correction);
  return {
    ...merged,
    ...correction,
    ...(date && { date }),
    ...(startTime && { startTime, isStartAmbiguous: false }),
  };
}

/** Returns the correction that starts `schedule` later by `offsetMinutes`, or earlier if negative. */
export function shiftSchedule({ date, startTime }: Schedule, offsetMinutes: number): Schedule {
  const minutes = parseTimeOfDay(startTime ?? '12:00') + offsetMinutes;
  return {
    ...(date && { date: addDays(date, Math.floor(minutes / MINUTES_PER_DAY)) }),
    ...(startTime && { startTime: toTimeOfDay(minutes) }),
  };
}
