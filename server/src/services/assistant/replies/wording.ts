import { formatFullDate } from '@alcove/shared/assistant/cardContent';
import { countDaysBetween, type DateRange, type LocalDate } from '@alcove/shared/calendar/dates';
import { getCoveredDates } from '@alcove/shared/calendar/eventTimes';
import type { EventTime } from '@alcove/shared/contract/events';
import type { ReplyContext } from '../context';

const MAX_LISTED_COUNT = 20;
const RELATIVE_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const listFormat = new Intl.ListFormat('en-GB');

function limitTexts(texts: readonly string[]): readonly string[] {
  const omittedCount = texts.length - MAX_LISTED_COUNT;
  return omittedCount > 0 ? [...texts.slice(0, MAX_LISTED_COUNT), `${omittedCount} more`] : texts;
}

/** Writes "a, b and c". */
export function joinTexts(texts: readonly string[]): string {
  return listFormat.format(limitTexts(texts));
}

export function formatLines(heading: string, lines: readonly string[]): string {
  return [`${heading}:`, ...limitTexts(lines).map((line) => `• ${line}`)].join('\n');
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Writes "tomorrow" or "on Tuesday, March 16". */
export function describeDate(date: LocalDate, context: ReplyContext): string {
  return (
    RELATIVE_DAYS[countDaysBetween(context.today, date)] ?? `on ${formatFullDate(date, context)}`
  );
}

export function describeDates({ firstDate, lastDate }: DateRange, context: ReplyContext): string {
  if (firstDate === lastDate) return describeDate(firstDate, context);
  return `from ${formatFullDate(firstDate, context)} to ${formatFullDate(lastDate, context)}`;
}

/** Writes "tomorrow at 3 PM". */
export function describeStart(time: EventTime, context: ReplyContext): string {
  const dates = getCoveredDates(time, context.timeZone);
  if (time.allDay) return describeDates(dates, context);
  return `${describeDate(dates.firstDate, context)} at ${context.formatInstant(time.start, context.timeZone)}`;
}
