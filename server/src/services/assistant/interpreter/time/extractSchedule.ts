import {
  addDays,
  DAYS_PER_WEEK,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '@alcove/shared/calendar/dates';
import { parseTimeOfDay, toLocalDateTime, toTimeOfDay } from '@alcove/shared/calendar/timeZones';
import type { Schedule } from '../../commands';
import type { SentenceContext } from '../../context';
import { getFirstRepeatDate, getStartMinutes } from '../../schedules';
import { compilePattern } from '../../vocabulary/terms';
import { DAY_NAME } from '../../vocabulary/time';
import { extractMatch, GAP, type Extraction } from '../text';
import { extractClockTime } from './clockTimes';
import { extractDates } from './dates';
import { CLOCK_DURATION, DURATION, extractDuration, parseDurationMinutes } from './durations';
import { extractRepeat } from './repeats';
import { rewriteSpokenTimes } from './spokenTimes';
import { joinConsecutiveWeekdays } from './weekdays';

/** Reads one kind of time phrase from `text`. `schedule` holds what the earlier stages found. */
type Stage = (text: string, schedule: Schedule, context: SentenceContext) => Extraction<Schedule>;

const ADVANCE_NOTICE = compilePattern`\b(?:(?:and )?remind me |with an? (?:reminder|alert) )?${DURATION} (?:before(?:hand)?|ahead|prior|in advance)(?: it)?(?=$|,| (?:about|of|to)\b)`;
const RELATIVE_TIME = compilePattern`\b(?:(?:in|after) (?:about |like )?(${CLOCK_DURATION})(?: from now)?|(${CLOCK_DURATION}) from now)\b`;
const RANGE_BETWEEN_TIMES = /\n.* (?:to|until|till?|through|-) .*\n/i;
const IMPOSSIBLE_TIME = /\b(?:at )?\d+(?::\d\d(?: ?[ap]m)?| ?[ap]m)\b/i;
const ALL_DAY = /\b(?:for )?(?:the )?(?:all|whole|entire|full)[ -]day\b/i;
const DAY_PART = compilePattern`\b(?:(?:later )?(?<today>this (?=morning|afternoon|evening)|to(?=night))|in the |at (?=night)|(?<=\b(?:${DAY_NAME}s?|yesterday|weekday) )|(?<daily>(?:every|each) )|^)(?<part>morning|afternoon|evening|night)(?<plural>s)?\b(?<!^\w+(?<!tonight)(?= \w))`;

const readRelativeTime: Stage = (text, _, { nowMs, timeZone }) => {
  const { value, remainder } = extractMatch(text, RELATIVE_TIME);
  const phrase = value?.[1] ?? value?.[2];
  if (!phrase) return { value: {}, remainder };
  const { date, minutes } = toLocalDateTime(
    nowMs + parseDurationMinutes(phrase) * MINUTE_MS,
    timeZone,
  );
  return { value: { date, startTime: toTimeOfDay(minutes) }, remainder };
};

const readLength: Stage = (text) => {
  const allDay = extractMatch(text, ALL_DAY);
  const { value: durationMinutes, remainder } = extractDuration(allDay.remainder);
  return {
    value: { ...(allDay.value && { isAllDay: true }), ...(durationMinutes && { durationMinutes }) },
    remainder,
  };
};

/** A second time is the end, as in "Friday 5pm to Sunday 2pm" or "at 3 in the gym until 5". */
const readClockTimes: Stage = (text) => {
  const first = extractClockTime(text);
  if (Boolean(first.value.startTime) === Boolean(first.value.endTime)) return first;
  const { value: second, remainder } = extractClockTime(first.remainder);
  if (!first.value.startTime || !second.startTime)
    return { value: { ...second, ...first.value }, remainder };
  if (!RANGE_BETWEEN_TIMES.test(remainder)) return first;
  return {
    value: { ...first.value, endTime: second.startTime, isEndAmbiguous: second.isStartAmbiguous },
    remainder,
  };
};

/** "25:00" becomes a length without a start, so the reply asks for the time. */
const readImpossibleTime: Stage = (text, { startTime }) => {
  const { value, remainder } = extractMatch(text, IMPOSSIBLE_TIME);
  return value && !startTime
    ? { value: { durationMinutes: MINUTES_PER_HOUR }, remainder }
    : { value: {}, remainder: text };
};

const readDayPart: Stage = (text) => {
  const groups = DAY_PART.exec(text)?.groups;
  if (!groups?.part) return { value: {}, remainder: text };
  const dayPart = groups.part.toLowerCase().replace('night', 'evening') as Schedule['dayPart'];
  // The date or repeat that the phrase implies is left for the later stages.
  const implication =
    (groups.today && 'today') ||
    (groups.daily && 'daily') ||
    (groups.plural && !/weekly/i.test(text) && 'weekly') ||
    GAP;
  return { value: { dayPart }, remainder: text.replace(DAY_PART, implication) };
};

const readRepeat: Stage = (text, { startTime }, context) => {
  const rangeText = startTime ? text : joinConsecutiveWeekdays(text);
  const { value: repeat, remainder } = extractRepeat(rangeText, context.today);
  if (!repeat) return { value: {}, remainder };

  const [, head, tail] = /^(.*)\b((?:until|till?|through|ending) .+)$/is.exec(remainder) ?? [];
  const end = tail ? extractDates(tail, context) : undefined;
  if (!end?.value.date) return { value: { repeat }, remainder };
  const until = end.value.endDate ?? end.value.date;
  return {
    value: { repeat: { ...repeat, until } },
    remainder: `${head}${end.remainder.replace(/^\w+/, '')}`,
  };
};

/** "June 7 to 11, 9am-3pm" is a daily series, unlike "June 7 9am to June 11 3pm". */
const readDates: Stage = (text, { endTime, repeat }, context) => {
  const { value, remainder } = extractDates(text, context);
  const { date, endDate: until, isPeriod } = value;
  const hasDailyHours = endTime !== undefined && !RANGE_BETWEEN_TIMES.test(text);
  if (isPeriod && repeat && date)
    return {
      value: { date, repeat: { ...repeat, until: (repeat.until && until) ?? null } },
      remainder,
    };
  if (!until || isPeriod || !(repeat || hasDailyHours)) return { value, remainder };
  return {
    value: { date, repeat: { frequency: 'daily', interval: 1, weekdays: [], ...repeat, until } },
    remainder,
  };
};

const STAGES = [
  readRelativeTime,
  readLength,
  readClockTimes,
  readImpossibleTime,
  readDayPart,
  readRepeat,
  readDates,
];

/** Applies the rules that depend on several parts of the schedule. */
function reconcileParts(schedule: Schedule, text: string, context: SentenceContext): Schedule {
  const { durationMinutes = 0, ...otherParts } = schedule;
  const { date, repeat, startTime } = schedule;
  const { today, nowMs, timeZone } = context;
  if (repeat && durationMinutes >= MINUTES_PER_DAY) {
    // "For six weeks" is the length of the series.
    const until = addDays(
      getFirstRepeatDate(date ?? today, repeat),
      Math.ceil(durationMinutes / MINUTES_PER_DAY) - 1,
    );
    return { ...otherParts, repeat: { ...repeat, until } };
  }
  if (!date || !startTime) return schedule;
  if (schedule.dayPart === 'evening' && parseTimeOfDay(startTime) < 60) {
    // "Tonight at midnight" falls on the next date.
    return { ...schedule, date: addDays(date, 1), isStartAmbiguous: false };
  }
  const hasPassed =
    date === today &&
    getStartMinutes(schedule, text) < toLocalDateTime(nowMs, timeZone).minutes - 1;

  return hasPassed && schedule.isWeekdayOnly
    ? { ...schedule, date: addDays(today, DAYS_PER_WEEK) }
    : schedule;
}

/** Extracts everything that `sentence` says about dates, times, length and repeats. */
export function extractSchedule(sentence: string, context: SentenceContext): Extraction<Schedule> {
  let remainder = rewriteSpokenTimes(sentence).replace(ADVANCE_NOTICE, GAP);
  let schedule: Schedule = {};
  for (const readStage of STAGES) {
    const extraction = readStage(remainder, schedule, context);
    schedule = { ...schedule, ...extraction.value };
    remainder = extraction.remainder;
  }
  return { value: reconcileParts(schedule, sentence, context), remainder };
}
