import {
  DAY_MS,
  DAYS_PER_WEEK,
  HOUR_MS,
  MINUTE_MS,
  MONTHS_PER_YEAR,
} from '@alcove/shared/calendar/dates';
import { createDayFilter, getWeekStartMs } from './dayFilter';
import type { Rule } from './parseRule';
import type { StepBudget } from './StepBudget';

// ical.js's iterator is not used: it can neither skip to a window nor be interrupted.

/** Converts a wall-clock reading to an instant. */
export type Zone = (wallMs: number) => number;

export const SECOND_MS = 1000;
const PERIOD_MONTHS = { YEARLY: MONTHS_PER_YEAR, MONTHLY: 1 };
/** A slot is a day, or the whole period of a frequency that is shorter. */
const SLOT_MS: Partial<Record<Rule['FREQ'], number>> = {
  HOURLY: HOUR_MS,
  MINUTELY: MINUTE_MS,
  SECONDLY: SECOND_MS,
};
const TIME_UNITS = [
  { part: 'BYHOUR', unitMs: HOUR_MS, parentMs: DAY_MS },
  { part: 'BYMINUTE', unitMs: MINUTE_MS, parentMs: HOUR_MS },
  { part: 'BYSECOND', unitMs: SECOND_MS, parentMs: MINUTE_MS },
] as const;

/** The periods of a frequency, numbered from the one that holds the rule's start. */
interface Periods {
  getIndex(wallMs: number): number;
  listSlots(index: number): number[];
}

export function floorTo(wallMs: number, unitMs: number): number {
  return Math.floor(wallMs / unitMs) * unitMs;
}

function getUnitValue(wallMs: number, { unitMs, parentMs }: (typeof TIME_UNITS)[number]): number {
  return Math.floor((wallMs - floorTo(wallMs, parentMs)) / unitMs);
}

function listSteps(start: number, end: number, step: number): number[] {
  const values = [];
  for (let value = start; value < end; value += step) values.push(value);
  return values;
}

function createPeriods({ FREQ, WKST, BYMONTH }: Rule, startMs: number, slotMs: number): Periods {
  if (FREQ !== 'YEARLY' && FREQ !== 'MONTHLY') {
    const isWeekly = FREQ === 'WEEKLY';
    const periodMs = isWeekly ? DAYS_PER_WEEK * DAY_MS : slotMs;
    const firstSlotMs = floorTo(startMs, slotMs);
    const originMs = isWeekly ? getWeekStartMs(firstSlotMs, WKST) : firstSlotMs;
    return {
      getIndex: (wallMs) => Math.floor((wallMs - originMs) / periodMs),
      listSlots: (index) =>
        listSteps(originMs + index * periodMs, originMs + (index + 1) * periodMs, slotMs),
    };
  }

  const monthCount = PERIOD_MONTHS[FREQ];
  const year = new Date(startMs).getUTCFullYear();
  const getMonth = (date: Date) =>
    (date.getUTCFullYear() - year) * MONTHS_PER_YEAR + date.getUTCMonth();
  const originMonth = floorTo(getMonth(new Date(startMs)), monthCount);
  return {
    getIndex: (wallMs) => Math.floor((getMonth(new Date(wallMs)) - originMonth) / monthCount),
    listSlots: (index) =>
      listSteps(originMonth + index * monthCount, originMonth + (index + 1) * monthCount, 1)
        .filter((month) => !BYMONTH || BYMONTH.includes((month % MONTHS_PER_YEAR) + 1))
        .flatMap((month) => listSteps(Date.UTC(year, month), Date.UTC(year, month + 1), DAY_MS)),
  };
}

/** Returns the times within a slot. A unit that the rule omits keeps its value from the start. */
function listSlotOffsets(rule: Rule, startMs: number, slotMs: number): number[] {
  return TIME_UNITS.filter(({ unitMs }) => unitMs < slotMs).reduce(
    (offsets, unit) => {
      const values = rule[unit.part] ?? [getUnitValue(startMs, unit)];
      return offsets.flatMap((offsetMs) => values.map((value) => offsetMs + value * unit.unitMs));
    },
    [0],
  );
}

/** A date as UNTIL includes that whole day, and a time without `Z` is in the series' zone. */
export function isAfterUntil({ UNTIL }: Rule, wallMs: number, zone: Zone): boolean {
  if (!UNTIL) return false;
  if (UNTIL.isDate) return wallMs >= UNTIL.wallMs + DAY_MS;
  return (UNTIL.isUtc ? zone(wallMs) : wallMs) > UNTIL.wallMs;
}

/** Lists the wall-clock times that `rule` generates (RFC 5545, 3.3.10) within `range`, inclusive. */
export function expandRule(
  rule: Rule,
  { wallMs: startMs, zone }: { wallMs: number; zone: Zone },
  range: { startMs: number; endMs: number },
  budget: StepBudget,
): number[] {
  const { INTERVAL, COUNT, UNTIL, BYSETPOS } = rule;
  const slotMs = SLOT_MS[rule.FREQ] ?? DAY_MS;
  const periods = createPeriods(rule, startMs, slotMs);
  const offsets = listSlotOffsets(rule, startMs, slotMs);
  const isAllowedDay = createDayFilter(rule, startMs);
  const limitingUnits = TIME_UNITS.filter(({ unitMs }) => unitMs >= slotMs);
  const isAllowedSlot = (wallMs: number) =>
    limitingUnits.every((unit) => rule[unit.part]?.includes(getUnitValue(wallMs, unit)) ?? true) &&
    isAllowedDay(floorTo(wallMs, DAY_MS));
  const isAllowedPosition = (_wallMs: number, index: number, { length }: number[]) =>
    !BYSETPOS || BYSETPOS.includes(index + 1) || BYSETPOS.includes(index - length);

  // Only COUNT makes the periods before the range matter.
  const firstIndex = COUNT ? 0 : Math.max(0, floorTo(periods.getIndex(range.startMs), INTERVAL));
  const lastIndex = periods.getIndex(Math.min(range.endMs, (UNTIL?.wallMs ?? Infinity) + DAY_MS));
  const results: number[] = [];
  let remainingCount = COUNT ?? Infinity;
  budget.spendSteps(offsets.length);

  for (let index = firstIndex; index <= lastIndex && remainingCount > 0; index += INTERVAL) {
    const slots = periods.listSlots(index);
    const allowedSlots = slots.filter(isAllowedSlot);
    budget.spendSteps(1 + slots.length + allowedSlots.length * offsets.length);
    const times = allowedSlots
      .flatMap((wallMs) => offsets.map((offsetMs) => wallMs + offsetMs))
      .filter(isAllowedPosition)
      .filter((wallMs) => wallMs >= startMs)
      .slice(0, remainingCount);
    remainingCount -= times.length;
    for (const wallMs of times) {
      const isInRange = wallMs >= range.startMs && wallMs <= range.endMs;
      if (isInRange && !isAfterUntil(rule, wallMs, zone)) results.push(wallMs);
    }
  }
  return results;
}
