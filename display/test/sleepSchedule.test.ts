import { parseTimeOfDay } from '@alcove/shared/calendar/timeZones';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSleepScheduled } from '../src/device/sleepSchedule';

const CASES = [
  ['22:00', '07:00', '22:00', true],
  ['22:00', '07:00', '03:00', true],
  ['22:00', '07:00', '07:00', false],
  ['09:00', '15:00', '12:00', true],
  ['09:00', '15:00', '23:00', false],
  ['09:00', '09:00', '09:00', false],
  [null, null, '03:00', false],
] as const;

for (const [sleepFrom, sleepTo, time, expected] of CASES) {
  test(`a schedule from ${sleepFrom} to ${sleepTo} is ${expected ? 'asleep' : 'awake'} at ${time}`, () => {
    assert.equal(isSleepScheduled({ sleepFrom, sleepTo }, parseTimeOfDay(time)), expected);
  });
}
