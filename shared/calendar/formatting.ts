import { MINUTE_MS, MINUTES_PER_HOUR, type LocalDate } from './dates';
import { memoize } from './memoize';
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
  const createIntlFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, hourCycle, timeZone: 'UTC' });
  const { hour12 } = createIntlFormat(TIME_STYLES.hour).resolvedOptions();
  const formatters = new Map<Intl.DateTimeFormatOptions, (instantMs: number) => string>();

  /** Results are memoized, because the polyfilled `Intl` on phones is slow and a week repeats them. */
  function formatUtc(instantMs: number, options: Intl.DateTimeFormatOptions): string {
    let formatter = formatters.get(options);
    if (!formatter) {
      const intlFormat = createIntlFormat(options);
      formatter = memoize((value: number) => intlFormat.format(value));
      formatters.set(options, formatter);
    }
    return formatter(instantMs);
  }

  function formatDate(date: LocalDate, style: keyof typeof DATE_STYLES): string {
    return formatUtc(Date.parse(date), DATE_STYLES[style]);
  }

  /** `minutes` counts from 00:00. */
  function formatTime(minutes: number, style: keyof typeof TIME_STYLES = 'hourMinute'): string {
    return formatUtc(minutes * MINUTE_MS, TIME_STYLES[style]);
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
