import { MINUTE_MS, MINUTES_PER_HOUR, type LocalDate } from './dates';
import { toLocalDateTime } from './timeZones';

export interface LocaleSettings {
  /** A BCP 47 tag. */
  locale: string;
  /** Overrides the locale's clock. */
  uses24HourClock?: boolean;
}

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  day: { day: 'numeric' },
  monthShort: { month: 'short' },
  monthShortYear: { month: 'short', year: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthLongDay: { month: 'long', day: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  longWithYear: { dateStyle: 'full' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLES = {
  hour: { hour: 'numeric' },
  hourMinute: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormatter = ReturnType<typeof createDateFormatter>;

function getHourCycle(uses24HourClock: boolean | undefined) {
  if (uses24HourClock === undefined) return undefined;
  return uses24HourClock ? 'h23' : 'h12';
}

/** Formats wall-clock values. They are already in the household's zone, so none is applied here. */
export function createDateFormatter({ locale, uses24HourClock }: LocaleSettings) {
  const hourCycle = getHourCycle(uses24HourClock);
  const formats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const { hour12 } = getFormat(TIME_STYLES.hour).resolvedOptions();

  function getFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format =
      formats.get(options) ??
      new Intl.DateTimeFormat(locale, { ...options, hourCycle, timeZone: 'UTC' });
    formats.set(options, format);
    return format;
  }

  function formatDate(date: LocalDate, style: keyof typeof DATE_STYLES): string {
    return getFormat(DATE_STYLES[style]).format(Date.parse(date));
  }

  /** `minutes` counts from 00:00. */
  function formatTime(minutes: number, style: keyof typeof TIME_STYLES = 'hourMinute'): string {
    return getFormat(TIME_STYLES[style]).format(minutes * MINUTE_MS);
  }

  /** Omits ":00" on a 12-hour clock: "3 PM" and "3:30 PM", but "15:00". */
  function formatShortTime(minutes: number): string {
    const isWholeHour = minutes % MINUTES_PER_HOUR === 0;
    return formatTime(minutes, isWholeHour && hour12 ? 'hour' : 'hourMinute');
  }

  /** Formats the time of day that `instant` has in `timeZone`. */
  function formatInstant(instant: string, timeZone: string): string {
    return formatShortTime(toLocalDateTime(Date.parse(instant), timeZone).minutes);
  }

  return { formatDate, formatTime, formatShortTime, formatInstant };
}
