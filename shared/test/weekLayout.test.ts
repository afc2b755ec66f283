import { parseEventTime } from '@alcove/dev/eventTime';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldBars, layOutBars } from '../calendar/barLayout';
import { findBusyHours, layOutBlocks, type Block } from '../calendar/blockLayout';
import { addDays, getWeekRange, listDates, MINUTE_MS } from '../calendar/dates';
import { createTimedEventTime } from '../calendar/eventTimes';
import { listOccurrences } from '../calendar/occurrences';
import type { EventTime } from '../contract/events';
import { RecordIndex } from '../sync/RecordIndex';

const NEW_YORK = 'America/New_York';
const FULL_DAY = { startMinutes: 0, endMinutes: 1440, minBlockMinutes: 30 };
const MONDAY = '2027-01-04';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const EPSILON = 1e-9;

function layOutWeek(times: EventTime[], date = MONDAY, timeZone = NEW_YORK, bounds = FULL_DAY) {
  const week = getWeekRange(date);
  const source = new RecordIndex(
    times.map((time, index) => ({ resource: 'event', id: `${index}`, data: { title: '', time } })),
  );
  const occurrences = listOccurrences(source, week, timeZone);
  return {
    week,
    occurrences,
    blocks: layOutBlocks(occurrences, week, timeZone, bounds),
    bars: layOutBars(occurrences, [], week, timeZone),
  };
}

const createMondayTime = (hours: string) => parseEventTime(MONDAY, hours, NEW_YORK);
const createTime = (start: string, end: string): EventTime => ({ allDay: false, start, end });
const createAllDayTime = (day: number, dayCount = 1): EventTime => ({
  allDay: true,
  start: addDays(MONDAY, day),
  end: addDays(MONDAY, day + dayCount - 1),
});
const listHours = (blocks: Block[]) =>
  blocks.map(({ date, startMinutes, endMinutes }) => [date, startMinutes / 60, endMinutes / 60]);

/** Weeks that hold a clock change in one of the zones, with events from 0 minutes to 3 days long. */
const layoutArbitrary = fc
  .record({
    monday: fc.constantFrom('2027-03-08', '2027-11-01', '2027-03-29', '2027-08-30'),
    timeZone: fc.constantFrom(NEW_YORK, 'Australia/Lord_Howe', 'America/Santiago', 'Asia/Kolkata'),
    bounds: fc.constantFrom(FULL_DAY, { startMinutes: 480, endMinutes: 1200, minBlockMinutes: 36 }),
    spans: fc.array(
      fc.tuple(fc.integer({ min: -1440, max: 8 * 1440 }), fc.oneof(fc.nat(240), fc.nat(4320))),
      { maxLength: 60, size: 'max' },
    ),
  })
  .map(({ monday, timeZone, bounds, spans }) => {
    const times = spans.map(([startMinutes, duration]) => {
      const startMs = Date.parse(monday) + startMinutes * MINUTE_MS;
      return createTimedEventTime(startMs, startMs + duration * MINUTE_MS);
    });
    return { bounds, ...layOutWeek(times, monday, timeZone, bounds) };
  });

function areCovering(first: Block, second: Block): boolean {
  return (
    first !== second &&
    first.date === second.date &&
    first.startMinutes < second.endMinutes &&
    second.startMinutes < first.endMinutes &&
    first.left + EPSILON < second.left + second.width &&
    second.left + EPSILON < first.left + first.width
  );
}

test('no two blocks cover each other', () => {
  const property = fc.property(layoutArbitrary, ({ blocks }) =>
    blocks.every((first) => !blocks.some((second) => areCovering(first, second))),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every block is inside its day and at least the minimum height', () => {
  const property = fc.property(layoutArbitrary, ({ blocks, bounds }) =>
    blocks.every(
      ({ startMinutes, endMinutes, left, width }) =>
        startMinutes >= bounds.startMinutes &&
        endMinutes <= bounds.endMinutes &&
        endMinutes - startMinutes >= bounds.minBlockMinutes &&
        width > 0 &&
        left + width <= 1 + EPSILON,
    ),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every occurrence is drawn exactly once on each date that it covers', () => {
  const property = fc.property(layoutArbitrary, ({ week, occurrences, blocks, bars }) => {
    for (const [column, date] of listDates(week).entries()) {
      const drawn = [
        ...blocks.filter((block) => block.date === date),
        ...bars.filter((bar) => bar.firstColumn <= column && column <= bar.lastColumn),
      ];
      const expected = occurrences.filter(
        ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
      );
      assert.deepEqual(
        drawn.map(({ occurrence }) => occurrence?.id).sort(),
        expected.map(({ id }) => id).sort(),
      );
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no two bars share a cell', () => {
  const property = fc.property(layoutArbitrary, ({ bars }) => {
    const cells = bars.flatMap(({ row, firstColumn, lastColumn }) =>
      Array.from(
        { length: lastColumn - firstColumn + 1 },
        (_, offset) => `${row} ${firstColumn + offset}`,
      ),
    );
    return new Set(cells).size === cells.length;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('overlapping events share the width, and a back-to-back one keeps all of it', () => {
  const { blocks } = layOutWeek(
    ['09:00-10:00', '09:30-11:00', '11:00-12:00'].map(createMondayTime),
  );
  assert.deepEqual(
    blocks.map(({ left, width }) => `${left}+${width}`),
    ['0+0.5', '0.5+0.5', '0+1'],
  );
});

test('a block widens over the lanes that have become free', () => {
  const hours = ['09:00-14:00', '09:00-10:00', '09:00-10:00', '12:00-13:00'];
  assert.equal(layOutWeek(hours.map(createMondayTime)).blocks.at(-1)?.width, 2 / 3);
});

test('an overnight event splits at midnight', () => {
  assert.deepEqual(listHours(layOutWeek([createMondayTime('22:00-07:00')]).blocks), [
    [MONDAY, 22, 24],
    ['2027-01-05', 0, 7],
  ]);
});

test('an event that ends at midnight stays on its own day', () => {
  assert.deepEqual(listHours(layOutWeek([createMondayTime('22:00-00:00')]).blocks), [
    [MONDAY, 22, 24],
  ]);
});

for (const [dayLength, date, offset] of [
  [23, '2027-03-14', '-04:00'],
  [25, '2027-11-07', '-05:00'],
] as const) {
  test(`an afternoon event on a ${dayLength}-hour day is drawn at its wall-clock time`, () => {
    const time = createTime(`${date}T15:00:00${offset}`, `${date}T16:00:00${offset}`);
    assert.deepEqual(listHours(layOutWeek([time], date).blocks), [[date, 15, 16]]);
  });
}

test('an event that ends in the repeated hour keeps its real length', () => {
  const time = createTime('2027-11-07T01:30:00-04:00', '2027-11-07T01:15:00-05:00');
  assert.deepEqual(listHours(layOutWeek([time], '2027-11-07').blocks), [['2027-11-07', 1.5, 2.25]]);
});

test("a half-hour zone's event is drawn on the household's date", () => {
  const time = createTime('2027-01-04T19:00:00Z', '2027-01-04T20:00:00Z');
  assert.deepEqual(listHours(layOutWeek([time], MONDAY, 'Asia/Kolkata').blocks), [
    ['2027-01-05', 0.5, 1.5],
  ]);
});

test('a folded strip counts the hidden bars of the days that overflow', () => {
  const { bars } = layOutWeek([
    createAllDayTime(0, 7),
    ...[1, 1, 1, 3, 3].map((day) => createAllDayTime(day)),
  ]);
  const { visibleBars, hiddenCounts } = foldBars(bars, 3);
  assert.equal(visibleBars.length, 4);
  assert.deepEqual(hiddenCounts, [0, 2, 0, 0, 0, 0, 0]);
});

test('busy hours hold early and late events, but not the night of an overnight one', () => {
  const { occurrences } = layOutWeek(['06:30-07:00', '20:30-08:00'].map(createMondayTime));
  const hours = findBusyHours(occurrences, NEW_YORK, { startMinutes: 480, endMinutes: 1200 });
  assert.deepEqual(hours, { startMinutes: 6 * 60, endMinutes: 22 * 60 });
});
