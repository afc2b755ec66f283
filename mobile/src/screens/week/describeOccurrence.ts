import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import type { EventTime } from '@alcove/shared/contract/events';
import { formatDate, formatShortTime } from '../../locales/formatting';
import { i18n } from '../../locales/i18n';

export function formatInstant(instant: string, timeZone: string): string {
  return formatShortTime(toLocalDateTime(Date.parse(instant), timeZone).minutes);
}

export function describeHours(time: EventTime, timeZone: string): string {
  if (time.allDay) return i18n.t('allDay', { ns: 'week' });
  const start = formatInstant(time.start, timeZone);
  return time.start === time.end ? start : `${start} – ${formatInstant(time.end, timeZone)}`;
}

export function describeDates({ firstDate, lastDate }: Occurrence): string {
  return [...new Set([firstDate, lastDate])].map((date) => formatDate(date, 'long')).join(' – ');
}
