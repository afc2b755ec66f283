import { DAY_MS, fromEpochDay } from '@alcove/shared/calendar/dates';
import { createTimedEventTime } from '@alcove/shared/calendar/eventTimes';
import type { EventTime } from '@alcove/shared/contract/events';
import { MAX_EVENTS_PER_HOUSEHOLD, SUPPORTED_YEARS } from '@alcove/shared/contract/limits';
import { hash } from 'node:crypto';
import { CalendarError } from './CalendarError';

const WINDOW_MONTHS = { past: 3, future: 18 };
const DIGEST_LENGTH = 22;
const EARLIEST_MS = Date.UTC(SUPPORTED_YEARS.min, 0, 1);
const LATEST_MS = Date.UTC(SUPPORTED_YEARS.max, 11, 31);

export interface SyncWindow {
  startMs: number;
  endMs: number;
  /** The household's zone, for times that name none. */
  timeZone: string;
}

export interface ExternalOccurrence {
  /** Unique within the series, and stable between syncs. */
  key: string;
  time: EventTime;
  title?: string | null;
  location?: string | null;
  url?: string | null;
}

export interface Expansion {
  occurrences: ExternalOccurrence[];
  skippedCount: number;
}

/** An outside event with its repeats and exceptions: the unit of change detection. */
export interface ExternalSeries {
  /** Stable between syncs. Series of the same name are told apart by their order. */
  name: string;
  /** Text that differs whenever the expansion over the same window could differ. */
  content: string;
  /** Throws when the whole series is unreadable. */
  expand(): Expansion;
}

/** The window moves once a day, and is padded by a day to cover every time zone. */
export function getSyncWindow(nowMs: number, timeZone: string): SyncWindow {
  const now = new Date(nowMs);
  const [year, month, day] = [now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate()];
  return {
    startMs: Date.UTC(year, month - WINDOW_MONTHS.past, day - 1),
    endMs: Date.UTC(year, month + WINDOW_MONTHS.future, day + 2),
    timeZone,
  };
}

/** For an all-day event, `startMs` and `endMs` are UTC midnights and the end is exclusive. */
export function createEventTime(isAllDay: boolean, startMs: number, endMs: number): EventTime {
  const firstMs = Math.max(startMs, EARLIEST_MS);
  const lastMs = Math.max(firstMs, Math.min(isAllDay ? endMs - 1 : endMs, LATEST_MS));
  return isAllDay
    ? { allDay: true, start: toDate(firstMs), end: toDate(lastMs) }
    : createTimedEventTime(firstMs, lastMs);
}

function toDate(instantMs: number): string {
  return fromEpochDay(Math.floor(instantMs / DAY_MS));
}

export function createDigest(text: string): string {
  return hash('sha256', text, 'base64url').slice(0, DIGEST_LENGTH);
}

export function assertEventCount(eventCount: number): void {
  if (eventCount <= MAX_EVENTS_PER_HOUSEHOLD) return;
  throw new CalendarError('calendar_too_large', `event count exceeds ${MAX_EVENTS_PER_HOUSEHOLD}`);
}
