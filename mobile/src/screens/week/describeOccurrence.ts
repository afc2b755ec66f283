import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import type { EventTime } from '@alcove/shared/contract/events';
import { formatDate, formatInstant } from '../../locales/formatting';
import { i18n } from '../../locales/i18n';

export function describeHours(time: EventTime, timeZone: string): string {
  if (time.allDay) return i18n.t('allDay', { ns: 'week' });
  const start = formatInstant(time.start, timeZone);
  return time.start === time.end ? start : `${start} – ${formatInstant(time.end, timeZone)}`;
}

export function describeDates({ firstDate, lastDate }: Occurrence): string {
  return [...new Set([firstDate, lastDate])].map((date) => formatDate(date, 'long')).join(' – ');
}
