import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatTemperature, getForecastHourMs, isInForecastWindow } from '../calendar/weather';
import { createTime, NEW_YORK } from './support/calendar';

const NOW_MS = Date.parse('2027-01-05T15:20:00-05:00');
const TODAY = { allDay: true, start: '2027-01-05', end: '2027-01-05' } as const;

for (const [name, time, expected] of [
  ['exactly 7 days ahead', createTime('2027-01-12 15:20'), true],
  ['a minute past 7 days', createTime('2027-01-12 15:21'), false],
  ['that has just begun', createTime('2027-01-05 15:00'), true],
  ['from this morning', createTime('2027-01-05 09:00'), false],
  ['that lasts all of today', TODAY, true],
] as const) {
  test(`an event ${name} ${expected ? 'has a' : 'has no'} forecast`, () => {
    assert.equal(isInForecastWindow(time, NOW_MS, NEW_YORK), expected);
  });
}

test('an all-day event uses local midday', () => {
  assert.equal(getForecastHourMs(TODAY, NEW_YORK), Date.parse('2027-01-05T12:00:00-05:00'));
});

test('a temperature is converted, then rounded', () => {
  assert.equal(formatTemperature(21.4, 'F'), '71°');
});

test('just below zero has no minus sign', () => {
  assert.equal(formatTemperature(-0.3, 'C'), '0°');
});
