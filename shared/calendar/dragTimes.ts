import type { EventTime } from '../contract/events';
import { addDays, HOUR_MS, MINUTE_MS } from './dates';
import { createTimedEventTime } from './eventTimes';
import { toInstantMs, toLocalDateTime, type LocalDateTime } from './timeZones';

export const SNAP_MINUTES = 15;
const MIN_DURATION_MS = SNAP_MINUTES * MINUTE_MS;

/** The part of a block that is held. Its body moves it, and an edge resizes it. */
export type DragHandle = 'body' | 'start' | 'end';

interface DragOffset {
  days: number;
  minutes: number;
}

export function snapMinutes(minutes: number): number {
  return Math.round(minutes / SNAP_MINUTES) * SNAP_MINUTES;
}

/** Returns the time of a new event: one hour from `start`. */
export function createSlotTime(start: LocalDateTime, timeZone: string): EventTime {
  const startMs = toInstantMs(start, timeZone);
  return createTimedEventTime(startMs, startMs + HOUR_MS);
}

/** A sideways drag keeps a time such as 3:10; only a vertical one snaps it. */
function shiftInstantMs(instantMs: number, offset: DragOffset, timeZone: string): number {
  const isVertical = snapMinutes(offset.minutes) !== 0;
  if (!isVertical && offset.days === 0) return instantMs;
  const local = toLocalDateTime(instantMs, timeZone);
  const minutes = isVertical ? snapMinutes(local.minutes + offset.minutes) : local.minutes;
  return toInstantMs({ date: addDays(local.date, offset.days), minutes }, timeZone);
}

/** Returns the timed `time` after `handle` is dragged by `offset` on the wall-clock grid. */
export function applyDrag(
  time: EventTime,
  handle: DragHandle,
  offset: DragOffset,
  timeZone: string,
): EventTime {
  const startMs = Date.parse(time.start);
  const endMs = Date.parse(time.end);
  const shiftedMs = shiftInstantMs(handle === 'end' ? endMs : startMs, offset, timeZone);
  if (shiftedMs === (handle === 'end' ? endMs : startMs)) return time;
  switch (handle) {
    case 'body':
      return createTimedEventTime(shiftedMs, shiftedMs + endMs - startMs);
    case 'start':
      return createTimedEventTime(Math.min(shiftedMs, endMs - MIN_DURATION_MS), endMs);
    case 'end':
      return createTimedEventTime(startMs, Math.max(shiftedMs, startMs + MIN_DURATION_MS));
  }
}
