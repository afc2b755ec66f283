import { addDays, getWeekday } from '@alcove/shared/calendar/dates';
import type { Repeat } from '@alcove/shared/contract/events';
import fc from 'fast-check';
import ICAL from 'ical.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCalendar, createRepeat, createTime } from '../../shared/test/support/calendar';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

// ical.js resolves offsets from these rules, independently of Intl.
const NEW_YORK_ZONE = new ICAL.Timezone(
  ICAL.Component.fromString(
    [
      'BEGIN:VTIMEZONE',
      'TZID:America/New_York',
      'BEGIN:DAYLIGHT',
      'DTSTART:20070311T020000',
      'RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=2SU',
      'TZOFFSETFROM:-0500',
      'TZOFFSETTO:-0400',
      'END:DAYLIGHT',
      'BEGIN:STANDARD',
      'DTSTART:20071104T020000',
      'RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU',
      'TZOFFSETFROM:-0400',
      'TZOFFSETTO:-0500',
      'END:STANDARD',
      'END:VTIMEZONE',
    ].join('\r\n'),
  ),
);

function listReferenceStarts(
  repeat: Repeat,
  localStart: string,
  firstDate: string,
  lastDate: string,
) {
  const rule = ICAL.Recur.fromData({
    freq: repeat.frequency.toUpperCase(),
    interval: repeat.interval,
    ...(repeat.weekdays.length > 0 && {
      byday: repeat.weekdays.map((day) => WEEKDAY_CODES[day - 1]),
    }),
  });
  const start = ICAL.Time.fromDateTimeString(localStart);
  start.zone = NEW_YORK_ZONE;
  const iterator = rule.iterator(start);
  const starts: string[] = [];
  for (let time = iterator.next(); ; time = iterator.next()) {
    const date = time.toString().slice(0, 10);
    if (date > lastDate || (repeat.until && date > repeat.until)) return starts;
    if (date >= firstDate) starts.push(time.toJSDate().toISOString());
  }
}

// The rules agree for days that every month has, and outside the hours of a clock change.
const caseArbitrary = fc.record({
  startDate: fc
    .nat(1000)
    .map((dayCount) => addDays('2026-01-01', dayCount))
    .filter((date) => date.slice(8) <= '28'),
  timeOfDay: fc.constantFrom('00:00', '00:45', '03:00', '09:30', '19:00', '23:45'),
  frequency: fc.constantFrom('daily', 'weekly', 'weekly', 'monthly', 'yearly'),
  interval: fc.integer({ min: 1, max: 4 }),
  otherWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  untilOffset: fc.option(fc.nat(900), { freq: 2 }),
  rangeOffset: fc.integer({ min: -30, max: 500 }),
});

test('expansion gives the same instants as ical.js', () => {
  const property = fc.property(caseArbitrary, (input) => {
    const { startDate, timeOfDay, frequency, interval, otherWeekdays, untilOffset } = input;
    const hasWeekdays = frequency === 'weekly' && otherWeekdays.length > 0;
    const repeat = createRepeat(frequency, {
      interval,
      weekdays: hasWeekdays ? [getWeekday(startDate), ...otherWeekdays] : [],
      until: untilOffset === null ? null : addDays(startDate, untilOffset),
    });
    const firstDate = addDays(startDate, input.rangeOffset);
    const lastDate = addDays(firstDate, 370);

    const calendar = createCalendar(createTime(`${startDate} ${timeOfDay}`, 15), repeat);

    assert.deepEqual(
      calendar.listRange({ firstDate, lastDate }).map(({ time }) => time.start),
      listReferenceStarts(repeat, `${startDate}T${timeOfDay}:00`, firstDate, lastDate),
    );
  });
  fc.assert(property, { seed: 5545, numRuns: 300 });
});
