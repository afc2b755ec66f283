import fc from 'fast-check';
import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { toIcsTime } from '@alcove/dev/standIns/calendars/icsText';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@alcove/shared/calendar/dates';
import { expandRule } from '../../src/services/calendars/ics/expandRule';
import { UTC_ZONE } from '../../src/services/calendars/ics/FeedZones';
import { parseRule } from '../../src/services/calendars/ics/parseRule';
import { StepBudget } from '../../src/services/calendars/ics/StepBudget';

// rrule, a port of Python's dateutil, is the second implementation.
const { rrulestr } = createRequire(import.meta.url)('rrule');

// It searches until the year 9999 for a rule that never matches, so the rules start near that year.
// Any 28 years hold every kind of year.
const FIRST_DAY = Date.UTC(9960, 0) / DAY_MS;
const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const SPANS_MS = {
  YEARLY: 3000 * DAY_MS,
  MONTHLY: 900 * DAY_MS,
  WEEKLY: 400 * DAY_MS,
  DAILY: 400 * DAY_MS,
  HOURLY: 30 * DAY_MS,
  MINUTELY: 2 * DAY_MS,
  SECONDLY: HOUR_MS + 10 * MINUTE_MS,
};

const generateNumber = (min, max) => fc.noBias(fc.integer({ min, max }));
const generateSigned = (max) => generateNumber(-max, max).filter((value) => value !== 0);
const generateList = (item) => fc.uniqueArray(item, { minLength: 1, maxLength: 3 });
const generateSorted = (max) =>
  generateList(generateNumber(0, max)).map((values) => values.sort((a, b) => a - b));
const generateOrdinalDays = (max) =>
  generateList(
    fc.tuple(generateSigned(max), fc.constantFrom(...WEEKDAYS)).map((day) => day.join('')),
  );
const generateParts = (parts, requiredKeys = []) => fc.record(parts, { requiredKeys });

const BYDAY = generateList(fc.constantFrom(...WEEKDAYS));
const BYMONTH = generateList(generateNumber(1, 12));
const BYMONTHDAY = generateList(generateSigned(31));
// rrule repeats an instance that two positions select, and misreads a position before the first.
const BYSETPOS = fc.constantFrom([1], [2], [3], [-1], [1, 2]);
const TIMES = {
  BYHOUR: generateSorted(23),
  BYMINUTE: generateSorted(59),
  BYSECOND: generateSorted(59),
};

const BY_PARTS = {
  YEARLY: fc.oneof(
    generateParts({ BYMONTH, BYMONTHDAY, BYDAY, BYSETPOS, ...TIMES }),
    generateParts({ BYMONTH, BYDAY: generateOrdinalDays(4), BYSETPOS }, ['BYDAY']),
    generateParts({ BYDAY: generateOrdinalDays(52) }, ['BYDAY']),
    generateParts({ BYYEARDAY: generateList(generateSigned(366)), BYDAY }, ['BYYEARDAY']),
    generateParts({ BYWEEKNO: generateList(generateSigned(51)), BYDAY }, ['BYWEEKNO', 'BYDAY']),
  ),
  MONTHLY: fc.oneof(
    generateParts({ BYMONTH, BYMONTHDAY, BYDAY, BYSETPOS, ...TIMES }),
    generateParts({ BYMONTH, BYDAY: generateOrdinalDays(5), BYSETPOS }, ['BYDAY']),
  ),
  WEEKLY: generateParts({ BYMONTH, BYDAY, ...TIMES }),
  DAILY: fc.oneof(
    generateParts({ BYMONTH, BYDAY, ...TIMES }),
    generateParts({ BYMONTHDAY, BYDAY }),
  ),
  HOURLY: generateParts({ BYDAY, ...TIMES }),
  // rrule drifts off a longer interval when it skips an excluded hour or minute.
  MINUTELY: fc.oneof(
    generateParts({ BYSECOND: TIMES.BYSECOND }),
    generateParts({ ...TIMES, INTERVAL: fc.constant(1) }, ['INTERVAL']),
  ),
  SECONDLY: fc.oneof(
    fc.constant({}),
    generateParts({ ...TIMES, BYHOUR: fc.constant(undefined), INTERVAL: fc.constant(1) }, [
      'INTERVAL',
    ]),
  ),
};

const formatTime = (instantMs) => toIcsTime(new Date(instantMs).toISOString());

function listTimes(rule: string, startMs: number, range) {
  const start = { wallMs: startMs, zone: UTC_ZONE };
  return expandRule(parseRule(rule), start, range, new StepBudget(Infinity)).map(formatTime);
}

for (const [FREQ, spanMs] of Object.entries(SPANS_MS)) {
  test(`generated ${FREQ} rules expand as they do in rrule`, () => {
    const generateCase = fc.record({
      startDay: generateNumber(FIRST_DAY, FIRST_DAY + 28 * 366),
      startSecond: generateNumber(0, 86_399),
      skippedMs: fc.oneof(fc.constant(0), generateNumber(0, spanMs / 2)),
      parts: BY_PARTS[FREQ],
      // rrule never returns if the interval cannot reach a BYHOUR, BYMINUTE or BYSECOND.
      INTERVAL: spanMs > SPANS_MS.HOURLY ? generateNumber(1, 4) : fc.constantFrom(1, 7, 11),
      WKST: fc.constantFrom(...WEEKDAYS),
      limit: fc.oneof(
        fc.constant({}),
        fc.record({ COUNT: generateNumber(1, 40) }),
        fc.record({ untilMs: generateNumber(0, spanMs) }),
      ),
    });
    let matchingCount = 0;

    const property = fc.property(generateCase, ({ parts, INTERVAL, WKST, limit, ...times }) => {
      const startMs = times.startDay * DAY_MS + times.startSecond * 1000;
      const range = { startMs: startMs + times.skippedMs, endMs: startMs + spanMs };
      const UNTIL = limit.untilMs && formatTime(startMs + limit.untilMs);
      const rule = Object.entries({ FREQ, INTERVAL, WKST, COUNT: limit.COUNT, UNTIL, ...parts })
        .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
        .join(';');
      const expected = rrulestr(`DTSTART:${formatTime(startMs)}\nRRULE:${rule}`)
        .between(new Date(range.startMs), new Date(range.endMs), true)
        .map(formatTime);
      if (expected.length > 0) matchingCount += 1;
      assert.deepEqual(listTimes(rule, startMs, range), expected);
    });

    fc.assert(property, { seed: 5545, numRuns: 200 });
    assert.ok(matchingCount > 100, `only ${matchingCount} rules had an instance`);
  });
}

// The cases that the generator leaves out because rrule gets them wrong or cannot express them.
for (const [rule, start, expected] of [
  ['FREQ=MONTHLY;BYDAY=1MO,FR;COUNT=3', '2027-03-01', '20270301 20270305 20270312'],
  ['FREQ=MONTHLY;BYDAY=MO;BYSETPOS=-5;COUNT=2', '2027-01-01', '20270301 20270503'],
  ['FREQ=MONTHLY;BYMONTHDAY=9;BYSETPOS=1,-1;COUNT=2', '2027-01-09', '20270109 20270209'],
  ['FREQ=WEEKLY;BYDAY=MO,WE,FR;BYSETPOS=2;COUNT=2', '2027-03-03', '20270303 20270310'],
  ['FREQ=YEARLY;BYWEEKNO=53;BYDAY=FR;COUNT=2', '2020-01-01', '20210101 20270101'],
  ['FREQ=YEARLY;BYWEEKNO=10;COUNT=2', '2027-03-10', '20270310 20280308'],
  ['FREQ=YEARLY;BYDAY=53FR;COUNT=1', '2024-01-01', '20271231'],
  ['FREQ=HOURLY;INTERVAL=2;BYHOUR=3', '2027-01-01', ''],
]) {
  test(`${rule} from ${start}`, () => {
    const times = listTimes(rule, Date.parse(start), { startMs: 0, endMs: Date.UTC(2029, 0) });
    assert.equal(times.map((time) => time.slice(0, 8)).join(' '), expected);
  });
}

test('a per-minute interval keeps its phase across excluded hours', () => {
  const times = listTimes('FREQ=MINUTELY;INTERVAL=11;BYHOUR=0;COUNT=7', 0, {
    startMs: 0,
    endMs: 2 * DAY_MS,
  });
  // 131 intervals are a day and a minute.
  assert.equal(times.at(-1), '19700102T000100Z');
});
