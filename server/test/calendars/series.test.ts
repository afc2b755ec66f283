import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expandEvents } from '../support/feeds';

const PARIS = 'TZID=Europe/Paris';
const WEEKLY = [`DTSTART;${PARIS}:20270320T100000`, 'RRULE:FREQ=WEEKLY;COUNT=3'];
const ALL_DAY_WEEKLY = ['DTSTART;VALUE=DATE:20270320', 'RRULE:FREQ=WEEKLY;COUNT=3'];
const SECOND_INSTANCE = `RECURRENCE-ID;${PARIS}:20270327T100000`;

for (const [name, lines, expected] of [
  ['a timed event without an end has no length', ['DTSTART:20270301T090000Z'], '03-01T09:00'],
  ['a date without an end lasts one day', ['DTSTART:20270301'], '03-01'],
  ['a date that ends on itself lasts one day', ['DTSTART:20270301', 'DTEND:20270301'], '03-01'],
  ['an end date is exclusive', ['DTSTART:20270301', 'DTEND:20270304'], '03-03'],
  ['a date takes a duration in weeks', ['DTSTART:20270301', 'DURATION:P1W'], '03-07'],
  [
    'a duration in days keeps the wall clock',
    [`DTSTART;${PARIS}:20270327T120000`, 'DURATION:P1D'],
    '03-28T10:00',
  ],
  [
    'a duration in hours is exact',
    [`DTSTART;${PARIS}:20270327T120000`, 'DURATION:PT24H'],
    '03-28T11:00',
  ],
  [
    'the end has its own zone',
    [`DTSTART;${PARIS}:20270301T120000`, 'DTEND;TZID=Asia/Tokyo:20270302T090000'],
    '03-02T00:00',
  ],
  [
    'a swapped start and end are put in order',
    ['DTSTART:20270301T100000Z', 'DTEND:20270301T090000Z'],
    '03-01T10:00',
  ],
  [
    'an end past the supported years is clamped',
    ['DTSTART:20270301', 'DTEND:99991231'],
    '2199-12-31',
  ],
]) {
  test(name, async () => assert.deepEqual((await expandEvents(lines)).ends, [expected]));
}

test('a repeat keeps its wall-clock time across a clock change', async () => {
  const { starts } = await expandEvents(WEEKLY);
  assert.deepEqual(starts, ['03-20T09:00', '03-27T09:00', '04-03T08:00']);
});

for (const line of [
  `EXDATE;${PARIS}:20270327T100000`,
  'EXDATE:20270327T090000Z',
  'EXDATE:20270327T100000',
  'EXDATE;VALUE=DATE:20270327,20270328',
]) {
  test(`${line} removes its instance`, async () => {
    const { starts } = await expandEvents([...WEEKLY, line]);
    assert.deepEqual(starts, ['03-20T09:00', '04-03T08:00']);
  });
}

for (const until of ['20270327', '20270327T100000', '20270327T090000Z']) {
  test(`UNTIL=${until} includes the last instance`, async () => {
    const { starts } = await expandEvents([WEEKLY[0], `RRULE:FREQ=WEEKLY;UNTIL=${until}`]);
    assert.deepEqual(starts, ['03-20T09:00', '03-27T09:00']);
  });
}

test('a rule that ends before it starts has no instance', async () => {
  const { starts } = await expandEvents([WEEKLY[0], 'RRULE:FREQ=DAILY;UNTIL=20270319']);
  assert.deepEqual(starts, []);
});

test('a rule may have spaces, lower case, empty parts and COUNT=-1', async () => {
  const rule = 'RRULE:freq=weekly;BYDAY=SA, SU;BYMONTH=;COUNT=-1;UNTIL=20270321;';
  assert.deepEqual((await expandEvents([WEEKLY[0], rule])).starts, ['03-20T09:00', '03-21T09:00']);
});

test('RDATE adds instances with their own lengths, and repeats none', async () => {
  const periods = 'RDATE;VALUE=PERIOD:20270320T090000Z/PT2H,20270321T090000Z/20270321T093000Z';
  const { ends } = await expandEvents([WEEKLY[0], periods]);
  assert.deepEqual(ends, ['03-20T11:00', '03-21T09:30']);
});

test('an override moves its instance, even when it precedes the series', async () => {
  const { starts } = await expandEvents([SECOND_INSTANCE, 'DTSTART:20270325T150000Z'], WEEKLY);
  assert.deepEqual(starts, ['03-20T09:00', '03-25T15:00', '04-03T08:00']);
});

test('an instance that is moved in from outside the window is shown', async () => {
  const { starts } = await expandEvents(
    ['DTSTART:20200101', 'RRULE:FREQ=DAILY;COUNT=2'],
    ['RECURRENCE-ID:20200102', 'DTSTART:20270305'],
  );
  assert.deepEqual(starts, ['03-05']);
});

test('an override without its series is shown', async () => {
  const { starts } = await expandEvents([SECOND_INSTANCE, 'DTSTART:20270325T150000Z']);
  assert.deepEqual(starts, ['03-25T15:00']);
});

test('a cancelled override removes its instance', async () => {
  const { starts } = await expandEvents(WEEKLY, [SECOND_INSTANCE, 'STATUS:CANCELLED']);
  assert.deepEqual(starts, ['03-20T09:00', '04-03T08:00']);
});

test('EXDATE also removes a moved instance', async () => {
  const { starts } = await expandEvents(
    [...WEEKLY, 'EXDATE:20270327T090000Z'],
    [SECOND_INSTANCE, 'DTSTART:20270325T150000Z'],
  );
  assert.deepEqual(starts, ['03-20T09:00', '04-03T08:00']);
});

for (const midnight of [';TZID=Tokyo Standard Time:20270327T000000', ':20270326T230000Z']) {
  test(`RECURRENCE-ID${midnight} names an all-day instance`, async () => {
    const override = [`RECURRENCE-ID${midnight}`, 'DTSTART;VALUE=DATE:20270329'];
    const { starts } = await expandEvents(ALL_DAY_WEEKLY, override);
    assert.deepEqual(starts, ['03-20', '03-29', '04-03']);
  });
}

test('THISANDFUTURE changes the later instances too', async () => {
  const { starts, titles } = await expandEvents(
    [...WEEKLY, 'SUMMARY:Early'],
    [
      `RECURRENCE-ID;RANGE=THISANDFUTURE;${PARIS}:20270327T100000`,
      `DTSTART;${PARIS}:20270328T180000`,
      'SUMMARY:Late',
    ],
  );
  assert.deepEqual(starts, ['03-20T09:00', '03-28T16:00', '04-04T16:00']);
  assert.deepEqual(titles, ['Early', 'Late', 'Late']);
});

test('only the highest SEQUENCE of an event counts', async () => {
  const { starts } = await expandEvents(
    ['SEQUENCE:10', 'DTSTART:20270302'],
    ['SEQUENCE:9', 'DTSTART:20270301'],
  );
  assert.deepEqual(starts, ['03-02']);
});

test('only the highest SEQUENCE of an override counts', async () => {
  const { starts } = await expandEvents(
    [SECOND_INSTANCE, 'SEQUENCE:2', 'DTSTART:20270325T150000Z'],
    [SECOND_INSTANCE, 'SEQUENCE:1', 'DTSTART:20270326T150000Z'],
  );
  assert.deepEqual(starts, ['03-25T15:00']);
});

test('an earlier revision of the series that names no instance is dropped', async () => {
  const revision = ['RECURRENCE-ID:20270322', 'DTSTART:20270322', 'RRULE:FREQ=WEEKLY'];
  const { starts } = await expandEvents([...ALL_DAY_WEEKLY, 'SEQUENCE:1'], revision);
  assert.deepEqual(starts, ['03-20', '03-27', '04-03']);
});

test('different events that reuse a UID are all shown, and a repeated one once', async () => {
  const { starts } = await expandEvents(
    ['DTSTART:20270301'],
    ['DTSTART:20270302'],
    ['DTSTART:20270302'],
  );
  assert.deepEqual(starts, ['03-01', '03-02']);
});

test('an endless rule covers 3 months back and 18 ahead', async () => {
  const { starts } = await expandEvents(['DTSTART:16040101', 'RRULE:FREQ=MONTHLY']);
  assert.deepEqual([starts[0], starts.at(-1)], ['2026-12-01', '2028-09-01']);
});

test('a long instance that began before the window is shown', async () => {
  const lines = ['DTSTART:20250901', 'DURATION:P120D', 'RRULE:FREQ=YEARLY;COUNT=2'];
  assert.deepEqual((await expandEvents(lines)).starts, ['2026-09-01']);
});
