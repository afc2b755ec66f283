import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS } from '../calendar/dates';
import type { Occurrence } from '../calendar/occurrences';
import { createCalendar, createRepeat, createTime } from './support/calendar';

// Results must not depend on the process's zone, so it is set far from every household's.
process.env.TZ = 'Pacific/Kiritimati';

function getDurationHours({ time }: Occurrence): number {
  return (Date.parse(time.end) - Date.parse(time.start)) / HOUR_MS;
}

// New York's clocks go forward on 2027-03-14 and back on 2027-11-07.
describe('clock changes', () => {
  test('a weekly repeat keeps its wall-clock time', () => {
    const calendar = createCalendar(createTime('2027-03-09 16:00'), createRepeat('weekly'));
    assert.equal(calendar.getOccurrence('2027-03-09').time.start, '2027-03-09T21:00:00.000Z');
    assert.equal(calendar.getOccurrence('2027-03-16').time.start, '2027-03-16T20:00:00.000Z');
    assert.equal(calendar.getOccurrence('2027-11-09').time.start, '2027-11-09T21:00:00.000Z');
  });

  test('midnight to midnight lasts 23 or 25 hours and covers one date', () => {
    const calendar = createCalendar(createTime('2027-01-03 00:00', 1440), createRepeat('weekly'));
    assert.equal(getDurationHours(calendar.getOccurrence('2027-03-14')), 23);
    assert.equal(getDurationHours(calendar.getOccurrence('2027-11-07')), 25);
    assert.equal(calendar.getOccurrence('2027-11-07').lastDate, '2027-11-07');
  });

  test('a start in the skipped hour moves forward on that date only', () => {
    const calendar = createCalendar(createTime('2027-03-01 02:30'), createRepeat('daily'));
    assert.deepEqual(calendar.describeRange('2027-03-14', '2027-03-15'), [
      '2027-03-14 03:30 Swim',
      '2027-03-15 02:30 Swim',
    ]);
  });

  test('a start in the skipped hour keeps the length', () => {
    const calendar = createCalendar(createTime('2027-03-01 02:30', 90), createRepeat('daily'));
    assert.equal(getDurationHours(calendar.getOccurrence('2027-03-14')), 1.5);
  });

  test('a start in the repeated hour occurs once, at its first instant', () => {
    const calendar = createCalendar(createTime('2027-11-01 01:30'), createRepeat('daily'));
    const occurrences = calendar.listRange({ firstDate: '2027-11-07', lastDate: '2027-11-07' });
    assert.deepEqual(
      occurrences.map(({ time }) => time.start),
      ['2027-11-07T05:30:00.000Z'],
    );
  });

  test('a skipped midnight stays on its date', () => {
    const timeZone = 'America/Santiago';
    const calendar = createCalendar(
      createTime('2026-09-01 00:00', 60, timeZone),
      createRepeat('daily'),
      timeZone,
    );
    assert.deepEqual(calendar.describeRange('2026-09-05', '2026-09-06'), [
      '2026-09-05 00:00 Swim',
      '2026-09-06 01:00 Swim',
    ]);
  });

  test('a half-hour clock change keeps the wall-clock time', () => {
    const timeZone = 'Australia/Lord_Howe';
    const calendar = createCalendar(
      createTime('2027-04-01 09:00', 60, timeZone),
      createRepeat('daily'),
      timeZone,
    );
    assert.equal(calendar.getOccurrence('2027-04-03').time.start, '2027-04-02T22:00:00.000Z');
    assert.equal(calendar.getOccurrence('2027-04-04').time.start, '2027-04-03T22:30:00.000Z');
  });
});

for (const timeZone of [
  'Pacific/Honolulu',
  'America/St_Johns',
  'Asia/Kolkata',
  'Pacific/Chatham',
]) {
  describe(`a household in ${timeZone}`, () => {
    const mondaysAndFridays = createRepeat('weekly', { weekdays: [1, 5], until: '2027-01-11' });
    const times = {
      'late evening': createTime('2027-01-04 23:15', 30, timeZone),
      'early morning': createTime('2027-01-04 00:15', 30, timeZone),
      'all-day': { allDay: true, start: '2027-01-04', end: '2027-01-04' } as const,
    };
    for (const [name, time] of Object.entries(times)) {
      test(`${name} repeats fall on their weekdays, up to and including the end date`, () => {
        const calendar = createCalendar(time, mondaysAndFridays, timeZone);
        assert.deepEqual(calendar.listDates('2027-01-01', '2027-01-31'), [
          '2027-01-04',
          '2027-01-08',
          '2027-01-11',
        ]);
      });
    }
  });
}

test('monthly on the 31st falls on the last day of a shorter month, then returns', () => {
  const calendar = createCalendar(createTime('2028-01-31 20:00'), createRepeat('monthly'));
  assert.deepEqual(calendar.listDates('2028-02-01', '2028-04-30'), [
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
});

test('yearly on 29 February falls on the 28th until the next leap year', () => {
  const calendar = createCalendar(createTime('2024-02-29 09:00'), createRepeat('yearly'));
  assert.deepEqual(calendar.listDates('2027-01-01', '2028-12-31'), ['2027-02-28', '2028-02-29']);
});

test('an overnight occurrence that began before the range is listed', () => {
  const calendar = createCalendar(createTime('2027-01-03 22:00', 600), createRepeat('weekly'));
  assert.deepEqual(calendar.listDates('2027-01-11', '2027-01-16'), ['2027-01-10']);
});

test('an event that ends at midnight is absent from the next date', () => {
  const calendar = createCalendar(createTime('2027-01-03 23:00'), null);
  assert.deepEqual(calendar.listDates('2027-01-04', '2027-01-04'), []);
});
