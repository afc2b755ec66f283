import { DAY_MS, DAYS_PER_WEEK } from '@alcove/shared/calendar/dates';
import ICAL from 'ical.js';
import { SECOND_MS, type Zone } from './expandRule';
import { UTC_ZONE, type FeedZones } from './FeedZones';
import { parseWallTime, Properties, type Property, type WallTime } from './properties';
import type { StepBudget } from './StepBudget';

/** A date's zone is UTC, so that its instant is its UTC midnight. */
export interface ZonedTime extends WallTime {
  zone: Zone;
}

/** Days keep the wall-clock time across a clock change; `exactMs` does not (RFC 5545, 3.3.6). */
export interface Duration {
  dayCount: number;
  exactMs: number;
}

export type FeedEvent = ReturnType<typeof parseEvent>;

export function getInstantMs({ wallMs, zone }: ZonedTime): number {
  return zone(wallMs);
}

export function getLengthMs({ dayCount, exactMs }: Duration): number {
  return dayCount * DAY_MS + exactMs;
}

/** A time that names no known zone is in `floatingZone`. */
export function parseTime(property: Property, zones: FeedZones, floatingZone: Zone): ZonedTime {
  const time = parseWallTime(property.value);
  if (time.isDate || time.isUtc) return { ...time, zone: UTC_ZONE };
  const [, quotedName, name = quotedName] =
    /;TZID=(?:"([^"]*)"|([^;]*))/i.exec(property.parameters) ?? [];
  return { ...time, zone: zones.findZone(name?.replaceAll('\\', '').trim()) ?? floatingZone };
}

export function parseDuration(text: string): Duration {
  const duration = ICAL.Duration.fromString(text.toUpperCase());
  const sign = duration.isNegative ? -1 : 1;
  const dayCount = sign * (duration.weeks * DAYS_PER_WEEK + duration.days);
  return { dayCount, exactMs: duration.toSeconds() * SECOND_MS - dayCount * DAY_MS };
}

export function measureDuration(start: ZonedTime, end: ZonedTime): Duration {
  const endZone = start.isDate || end.isDate ? start.zone : end.zone;
  return { dayCount: 0, exactMs: endZone(end.wallMs) - getInstantMs(start) };
}

/** Reads one VEVENT, apart from its recurrence. Throws when its times are unreadable. */
export function parseEvent(component: string, zones: FeedZones, budget: StepBudget) {
  const properties = new Properties(component, budget);
  const recurrenceId = properties.get('RECURRENCE-ID');
  const startProperty = properties.get('DTSTART') ?? recurrenceId;
  if (!startProperty) throw new RangeError('VEVENT has no DTSTART');
  const start = parseTime(startProperty, zones, zones.getDefaultZone());
  const endProperty = properties.get('DTEND');

  return {
    properties,
    recurrenceId,
    start,
    duration: endProperty
      ? measureDuration(start, parseTime(endProperty, zones, start.zone))
      : parseDuration(properties.get('DURATION')?.value ?? 'PT0S'),
    sequence: Number(properties.get('SEQUENCE')?.value) || 0,
    isCancelled: /^CANCELL?ED$/i.test(properties.get('STATUS')?.value ?? ''),
    details: {
      title: properties.getText('SUMMARY'),
      location: properties.getText('LOCATION'),
      url: properties.get('URL')?.value,
    },
  };
}
