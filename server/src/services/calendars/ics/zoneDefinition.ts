import { DAY_MS, HOUR_MS, MINUTE_MS } from '@alcove/shared/calendar/dates';
import { expandRule, type Zone } from './expandRule';
import { parseRule } from './parseRule';
import { parseWallTime, Properties, splitComponents } from './properties';
import type { StepBudget } from './StepBudget';

const MAX_OBSERVANCE_COUNT = 1000;
/** An event that starts in the window can end after it. */
const HORIZON_MS = 366 * DAY_MS;

interface Transition {
  /** The first wall-clock reading that takes `toOffsetMs`. */
  wallMs: number;
  fromOffsetMs: number;
  toOffsetMs: number;
}

/** Reads `+0530`, `-05:00` or `+1`. */
export function parseOffsetMs(text = ''): number {
  const [, sign, hours, minutes = 0] = /^([+-])(\d\d?):?(\d\d)?/.exec(text) ?? [];
  if (!sign) throw new RangeError(`${text} is not a UTC offset`);
  return Number(`${sign}1`) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function listTransitions(observance: string, endMs: number, budget: StepBudget): Transition[] {
  const properties = new Properties(observance, budget);
  const fromOffsetMs = parseOffsetMs(properties.get('TZOFFSETFROM')?.value);
  const toOffsetMs = parseOffsetMs(properties.get('TZOFFSETTO')?.value);
  const start = {
    wallMs: parseWallTime(properties.get('DTSTART')?.value ?? '').wallMs,
    zone: (wallMs: number) => wallMs - fromOffsetMs,
  };
  const range = { startMs: 0, endMs: endMs + HORIZON_MS };
  const onsets = [
    start.wallMs,
    ...properties.listItems('RDATE').map(({ value }) => parseWallTime(value).wallMs),
    ...properties
      .list('RRULE')
      .flatMap(({ value }) => expandRule(parseRule(value), start, range, budget)),
  ];
  // Skipped and repeated readings keep the earlier offset (RFC 5545, 3.3.5).
  const gapMs = Math.max(0, toOffsetMs - fromOffsetMs);
  return onsets.map((onsetMs) => ({ wallMs: onsetMs + gapMs, fromOffsetMs, toOffsetMs }));
}

/** Builds the zone that a VTIMEZONE defines up to `endMs`, unless it has no observances. */
export function parseZoneDefinition(
  definition: string,
  endMs: number,
  budget: StepBudget,
): Zone | undefined {
  const transitions = splitComponents(definition, '(?:STANDARD|DAYLIGHT)', MAX_OBSERVANCE_COUNT)
    .flatMap((observance) => listTransitions(observance, endMs, budget))
    .sort((first, second) => first.wallMs - second.wallMs)
    .slice(-MAX_OBSERVANCE_COUNT);
  const initialOffsetMs = transitions[0]?.fromOffsetMs;
  if (initialOffsetMs === undefined) return undefined;
  return (wallMs) =>
    wallMs -
    (transitions.findLast((transition) => transition.wallMs <= wallMs)?.toOffsetMs ??
      initialOffsetMs);
}
