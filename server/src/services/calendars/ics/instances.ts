import { DAY_MS } from '@alcove/shared/calendar/dates';
import { expandRule, floorTo, isAfterUntil } from './expandRule';
import type { FeedZones } from './FeedZones';
import {
  getInstantMs,
  measureDuration,
  parseDuration,
  parseTime,
  type Duration,
  type FeedEvent,
  type ZonedTime,
} from './parseEvent';
import { parseRule } from './parseRule';
import type { Property } from './properties';
import type { StepBudget } from './StepBudget';

const STEPS_PER_INSTANCE = 10;

export interface Instance {
  start: ZonedTime;
  duration: Duration;
}

/** Reads an EXDATE, RDATE or RECURRENCE-ID as a date or a time, whichever `seriesStart` is. */
export function parseInstanceStart(
  property: Property,
  seriesStart: ZonedTime,
  zones: FeedZones,
): ZonedTime {
  const time = parseTime(property, zones, seriesStart.zone);
  if (time.isDate === seriesStart.isDate) return time;
  if (time.isDate) {
    const timeOfDayMs = seriesStart.wallMs - floorTo(seriesStart.wallMs, DAY_MS);
    return { ...seriesStart, wallMs: time.wallMs + timeOfDayMs };
  }
  // Exchange names an all-day instance by its local midnight, which in UTC is near that date's.
  const roundingMs = time.isUtc ? DAY_MS / 2 - 1 : 0;
  return { ...seriesStart, wallMs: floorTo(time.wallMs + roundingMs, DAY_MS) };
}

/** An RDATE is a start, `start/end` or `start/duration`. */
function parseExtraInstance(property: Property, event: FeedEvent, zones: FeedZones): Instance {
  const [startText = '', endText] = property.value.split('/');
  const start = parseInstanceStart({ ...property, value: startText }, event.start, zones);
  if (!endText) return { start, duration: event.duration };
  const duration = /^\+?P/i.test(endText)
    ? parseDuration(endText)
    : measureDuration(start, parseTime({ ...property, value: endText }, zones, start.zone));
  return { start, duration };
}

/** Returns the union of DTSTART, RDATE and the part of each RRULE within `range`, by start instant. */
export function listInstances(
  event: FeedEvent,
  range: { startMs: number; endMs: number },
  zones: FeedZones,
  budget: StepBudget,
): Map<number, Instance> {
  const { properties, start, duration } = event;
  const rules = properties.list('RRULE').map(({ value }) => parseRule(value));
  const ruleTimes = rules.flatMap((rule) => expandRule(rule, start, range, budget));
  budget.spendSteps(ruleTimes.length * STEPS_PER_INSTANCE);
  // Deleting "this and following" from the first instance leaves an UNTIL before DTSTART.
  const includesStart =
    rules.length === 0 || rules.some((rule) => !isAfterUntil(rule, start.wallMs, start.zone));

  const instances = [
    ...(includesStart ? [{ start, duration }] : []),
    ...ruleTimes.map((wallMs) => ({ start: { ...start, wallMs }, duration })),
    ...properties.listItems('RDATE').map((property) => parseExtraInstance(property, event, zones)),
  ];
  return new Map(instances.map((instance) => [getInstantMs(instance.start), instance]));
}
