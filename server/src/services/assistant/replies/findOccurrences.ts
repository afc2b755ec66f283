import { addDays, MINUTES_PER_HOUR, type DateRange } from '@alcove/shared/calendar/dates';
import { createTimedEventTime } from '@alcove/shared/calendar/eventTimes';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { toInstantMs } from '@alcove/shared/calendar/timeZones';
import type { EventTime } from '@alcove/shared/contract/events';
import type { Schedule } from '../commands';
import type { ReplyContext } from '../context';
import { readOccurrences } from '../householdQueries';
import { listKeywords } from '../interpreter/text';
import { countMatchingKeywords, selectBestMatches } from '../matching';
import { resolveEventTime } from '../schedules';
import { EVENT_KIND } from '../vocabulary/events';
import { compilePattern } from '../vocabulary/terms';
import { DAY_PARTS } from '../vocabulary/time';
import { describeDates, describeStart } from './wording';

/** An undated search widens step by step, so that the usual case reads few events. */
const SEARCH_WINDOWS_IN_DAYS = [14, 90, 366];
const MAX_RANGE_DAYS = 366;
const WHOLE_EVENT_KIND = compilePattern`^${EVENT_KIND}$`;

interface EventSearch {
  schedule: Schedule;
  query: string;
  memberId?: string;
  occurrenceId?: string;
  isPast?: boolean;
}

/** The dates that a question covers, and the hours if it names any. */
interface Period {
  range: DateRange;
  hours?: EventTime;
  description: string;
}

export function resolvePeriod(schedule: Schedule, context: ReplyContext): Period {
  const {
    date = context.today,
    endDate = schedule.repeat?.until ?? date,
    dayPart,
    startTime,
  } = schedule;
  const [, lastDate = date] = [date, endDate, addDays(date, MAX_RANGE_DAYS)].sort();
  const range = { firstDate: date, lastDate };
  const description = describeDates(range, context);
  if (date !== lastDate) return { range, description };
  if (startTime) {
    const hours = resolveEventTime({ ...schedule, date }, '', context);
    const end = schedule.endTime
      ? ` until ${context.formatInstant(hours.end, context.timeZone)}`
      : '';
    return { range, hours, description: `${describeStart(hours, context)}${end}` };
  }
  if (!dayPart) return { range, description };
  const getInstantMs = (hour: number) =>
    toInstantMs({ date, minutes: hour * MINUTES_PER_HOUR }, context.timeZone);
  const { startHour, endHour } = DAY_PARTS[dayPart];
  const hours = createTimedEventTime(getInstantMs(startHour), getInstantMs(endHour));
  return {
    range,
    hours,
    description: date === context.today ? `this ${dayPart}` : `${description} in the ${dayPart}`,
  };
}

export function isOverlapping(first: EventTime, second: EventTime): boolean {
  const [firstStartMs, secondStartMs] = [Date.parse(first.start), Date.parse(second.start)];
  return (
    firstStartMs === secondStartMs ||
    (firstStartMs < Date.parse(second.end) && secondStartMs < Date.parse(first.end))
  );
}

export async function readPeriod(
  { range, hours }: Period,
  context: ReplyContext,
): Promise<Occurrence[]> {
  const occurrences = await readOccurrences(context, range);
  return occurrences.filter(({ time }) => !hours || time.allDay || isOverlapping(time, hours));
}

export function involvesMember(
  { event }: Occurrence,
  memberId: string,
  { records }: ReplyContext,
): boolean {
  const firstName = listKeywords(records.get('member', memberId)?.displayName ?? '').slice(0, 1);
  return event.memberIds.includes(memberId) || countMatchingKeywords(firstName, event.title) > 0;
}

export function listSpecificKeywords(text: string): string[] {
  return listKeywords(text).filter((keyword) => !WHOLE_EVENT_KIND.test(keyword));
}

/** Returns the search that finds `occurrence` and no other. */
export function createExactSearch({ id, event, firstDate }: Occurrence) {
  return { query: event.title, occurrenceId: id, schedule: { date: firstDate } };
}

/** "Soccer practice" matches "Soccer", but not "Piano practice". */
export function selectMatches(
  occurrences: Occurrence[],
  { query, memberId, occurrenceId }: EventSearch,
  context: ReplyContext,
) {
  if (occurrenceId) return occurrences.filter(({ id }) => id === occurrenceId);
  const keywords = listKeywords(query);
  const specificKeywords = listSpecificKeywords(query);
  return selectBestMatches(occurrences, (occurrence) => {
    const memberScore = Number(!memberId || involvesMember(occurrence, memberId, context));
    if (keywords.length === 0) return memberScore;
    const { title, location } = occurrence.event;
    const titleKeywords = listKeywords(title);
    const specificCount = countMatchingKeywords(
      specificKeywords,
      `${title} ${location?.text ?? ''}`,
    );
    const isMatch =
      specificCount * 2 > specificKeywords.length ||
      specificKeywords.length === 0 ||
      countMatchingKeywords(titleKeywords, query) === titleKeywords.length;
    const matchCount = countMatchingKeywords(keywords, title);
    return isMatch && matchCount > 0 ? matchCount + memberScore : 0;
  });
}

async function readSearchWindow(
  { query, isPast }: EventSearch,
  dayCount: number,
  context: ReplyContext,
) {
  const firstDate = addDays(context.today, isPast ? -dayCount : 0);
  const range = { firstDate, lastDate: addDays(firstDate, dayCount) };
  const occurrences = await readOccurrences(context, range, listKeywords(query));
  const hasEnded = ({ time }: Occurrence) =>
    time.allDay ? time.end < context.today : Date.parse(time.end) < context.nowMs;
  return isPast
    ? occurrences.filter(hasEnded).reverse()
    : occurrences.filter((occurrence) => !hasEnded(occurrence));
}

/** Finds the occurrences that `search` describes: on its dates, or else the nearest first. */
export async function findOccurrences(
  search: EventSearch,
  context: ReplyContext,
): Promise<Occurrence[]> {
  if (search.schedule.date ?? search.schedule.startTime) {
    const matches = selectMatches(
      await readPeriod(resolvePeriod(search.schedule, context), context),
      search,
      context,
    );
    if (search.schedule.date || matches.length > 0) return matches;
  }
  for (const dayCount of SEARCH_WINDOWS_IN_DAYS) {
    const matches = selectMatches(
      await readSearchWindow(search, dayCount, context),
      search,
      context,
    );
    if (matches.length > 0) return matches;
  }
  return [];
}

export function describeNoMatch(
  { schedule, query, isPast }: EventSearch,
  context: ReplyContext,
): string {
  const period = schedule.date
    ? resolvePeriod(schedule, context).description
    : `in the ${isPast ? 'past' : 'coming'} year`;
  return `I can’t find ${query ? `“${query}”` : 'anything'} on the calendar ${period}.`;
}
