import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDefaultTime, setBoundary, toAllDayTime, toTimedTime } from '../calendar/timeEdits';
import { createTime, NEW_YORK } from './support/calendar';

test('a new event begins at the next full hour of a half-hour zone', () => {
  const time = createDefaultTime(Date.parse('2027-01-05T23:10:00+05:30'), 'Asia/Kolkata');
  assert.deepEqual(time, createTime('2027-01-06 00:00', 60, 'Asia/Kolkata'));
});

test('moving the start time keeps the length, also past midnight', () => {
  const time = setBoundary(
    createTime('2027-01-05 15:00', 90),
    'start',
    { minutes: 23 * 60 },
    NEW_YORK,
  );
  assert.deepEqual(time, createTime('2027-01-05 23:00', 90));
});

test('moving the start date across a clock change keeps the wall-clock time', () => {
  const time = setBoundary(
    createTime('2027-01-05 21:00'),
    'start',
    { date: '2027-07-05' },
    NEW_YORK,
  );
  assert.deepEqual(time, createTime('2027-07-05 21:00'));
});

test('an earlier start corrects an end that is before the start', () => {
  const time = setBoundary(
    createTime('2027-01-05 15:00', -60),
    'start',
    { minutes: 13 * 60 },
    NEW_YORK,
  );
  assert.deepEqual(time, createTime('2027-01-05 13:00'));
});

test('an evening event becomes all-day on its local date', () => {
  const time = toAllDayTime(createTime('2027-01-05 23:00'), NEW_YORK);
  assert.deepEqual(time, { allDay: true, start: '2027-01-05', end: '2027-01-05' });
});

test('turning all-day on and off restores the time', () => {
  const time = createTime('2027-01-05 23:00');
  assert.deepEqual(toTimedTime(toAllDayTime(time, NEW_YORK), time, NEW_YORK), time);
});

test('a multi-day event keeps its dates when it gets hours', () => {
  const trip = { allDay: true, start: '2027-01-08', end: '2027-01-10' } as const;
  const time = toTimedTime(trip, createTime('2027-01-05 09:00'), NEW_YORK);
  assert.deepEqual(time, createTime('2027-01-08 09:00', 49 * 60));
});
