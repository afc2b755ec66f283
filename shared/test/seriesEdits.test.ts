import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getOccurrenceDetails } from '../calendar/series';
import { createCalendar, createRepeat, createTime, NEW_YORK } from './support/calendar';

const JANUARY = ['2027-01-01', '2027-01-31'] as const;

/** Tuesdays at 16:00: in January the 5th, 12th, 19th and 26th. */
function createWeeklyCalendar(repeat = createRepeat('weekly')) {
  return createCalendar(createTime('2027-01-05 16:00'), repeat);
}

describe('this event', () => {
  test('moving one occurrence leaves the series in place', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-12', 'this', { time: createTime('2027-01-14 09:00') });
    assert.deepEqual(calendar.listDates(...JANUARY), [
      '2027-01-05',
      '2027-01-14',
      '2027-01-19',
      '2027-01-26',
    ]);
  });

  test('deleting a moved occurrence does not bring back the original', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-12', 'this', { time: createTime('2027-01-14 09:00') });
    calendar.deleteEvent('2027-01-14', 'this');
    assert.deepEqual(calendar.listDates(...JANUARY), ['2027-01-05', '2027-01-19', '2027-01-26']);
  });

  test('a single event becomes a series', () => {
    const calendar = createCalendar(createTime('2027-01-19 16:00'), null);
    calendar.updateEvent('2027-01-19', 'this', { repeat: createRepeat('weekly') });
    assert.deepEqual(calendar.listDates(...JANUARY), ['2027-01-19', '2027-01-26']);
  });
});

describe('this and following', () => {
  test('earlier occurrences keep their day and time', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-19', 'following', { time: createTime('2027-01-20 17:00') });
    assert.deepEqual(calendar.describeRange('2027-01-12', '2027-01-31'), [
      '2027-01-12 16:00 Swim',
      '2027-01-20 17:00 Swim',
      '2027-01-27 17:00 Swim',
    ]);
  });

  test('a split in February keeps a series on the 31st', () => {
    const calendar = createCalendar(createTime('2027-01-31 09:00'), createRepeat('monthly'));
    calendar.updateEvent('2027-02-28', 'following', { time: createTime('2027-02-28 10:00') });
    assert.deepEqual(calendar.describeRange('2027-03-01', '2027-03-31'), ['2027-03-31 10:00 Swim']);
  });

  test('a split in the skipped hour keeps the wall-clock time', () => {
    const calendar = createCalendar(createTime('2027-03-01 02:30'), createRepeat('daily'));
    calendar.updateEvent('2027-03-14', 'following', { title: 'Feed' });
    assert.deepEqual(calendar.describeRange('2027-03-15', '2027-03-15'), ['2027-03-15 02:30 Feed']);
  });

  test('deleting also removes later changed occurrences and splits', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-19', 'this', { title: 'Gala' });
    calendar.updateEvent('2027-01-26', 'following', { title: 'Dive' });
    calendar.deleteEvent('2027-01-12', 'following');
    assert.deepEqual(calendar.listDates(...JANUARY), ['2027-01-05']);
  });

  test('deleting from the first occurrence leaves no record', () => {
    const calendar = createWeeklyCalendar();
    calendar.deleteEvent('2027-01-12', 'this');
    calendar.deleteEvent('2027-01-05', 'following');
    assert.deepEqual(
      [...calendar.copy.list('event'), ...calendar.copy.list('skippedOccurrence')],
      [],
    );
  });

  test('removing the repeat makes this occurrence the last', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-12', 'following', { repeat: null, title: 'Gala' });
    assert.deepEqual(calendar.describeRange(...JANUARY), [
      '2027-01-05 16:00 Swim',
      '2027-01-12 16:00 Gala',
    ]);
  });

  test('an edit deletes nothing while the first part of the series has not loaded', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-19', 'following', { title: 'Dive' });
    calendar.applyChanges([{ resource: 'event', id: 'swim', action: 'delete' }]);
    calendar.updateEvent('2027-01-26', 'following', { title: 'Gala' });
    assert.deepEqual(calendar.describeRange(...JANUARY), [
      '2027-01-19 16:00 Dive',
      '2027-01-26 16:00 Gala',
    ]);
  });

  test('the editor shows the end of the whole series, not of the split', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-19', 'following', { title: 'Dive' });
    const details = getOccurrenceDetails(
      calendar.copy,
      calendar.getOccurrence('2027-01-05'),
      NEW_YORK,
    );
    assert.deepEqual(details.repeat, createRepeat('weekly'));
  });
});

describe('all events', () => {
  test('an edit from a later occurrence keeps the start of the series', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-06-01', 'all', { time: createTime('2027-06-01 18:00') });
    assert.deepEqual(calendar.describeRange('2026-12-01', '2027-01-05'), ['2027-01-05 18:00 Swim']);
  });

  test('a new title reaches splits and changed occurrences, which keep their times', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-12', 'this', { time: createTime('2027-01-12 09:00') });
    calendar.updateEvent('2027-01-19', 'following', { time: createTime('2027-01-19 17:00') });
    calendar.updateEvent('2027-01-26', 'all', { title: 'Dive' });
    assert.deepEqual(calendar.describeRange('2027-01-01', '2027-01-19'), [
      '2027-01-05 16:00 Dive',
      '2027-01-12 09:00 Dive',
      '2027-01-19 17:00 Dive',
    ]);
  });

  test('a renamed occurrence follows the series to its new day', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-12', 'this', { title: 'Gala' });
    calendar.updateEvent('2027-01-05', 'all', { time: createTime('2027-01-06 17:00') });
    assert.deepEqual(calendar.describeRange('2027-01-11', '2027-01-17'), ['2027-01-13 17:00 Gala']);
  });

  test('a deleted week stays deleted, and the last is kept, after a move to another day', () => {
    const calendar = createWeeklyCalendar(createRepeat('weekly', { until: '2027-01-26' }));
    calendar.deleteEvent('2027-01-12', 'this');
    calendar.updateEvent('2027-01-19', 'all', { time: createTime('2027-01-21 16:00') });
    assert.deepEqual(calendar.listDates('2027-01-01', '2027-12-31'), [
      '2027-01-07',
      '2027-01-21',
      '2027-01-28',
    ]);
  });

  for (const [name, startDate, fromDate, toDate, expectedDates] of [
    [
      'from the 31st',
      '2027-01-31',
      '2027-02-28',
      '2027-02-26',
      ['2027-01-26', '2027-02-26', '2027-04-26', '2027-05-26'],
    ],
    [
      'to the 31st',
      '2027-02-15',
      '2027-05-15',
      '2027-05-31',
      ['2027-02-28', '2027-04-30', '2027-05-31'],
    ],
    [
      'into the next month',
      '2027-01-28',
      '2027-01-28',
      '2027-02-02',
      ['2027-02-02', '2027-03-02', '2027-05-02'],
    ],
  ] as const) {
    test(`a deleted month stays deleted after a move ${name}`, () => {
      const calendar = createCalendar(createTime(`${startDate} 09:00`), createRepeat('monthly'));
      calendar.deleteEvent(calendar.listDates('2027-03-01', '2027-03-31')[0], 'this');
      calendar.updateEvent(fromDate, 'all', { time: createTime(`${toDate} 09:00`) });
      assert.deepEqual(calendar.listDates('2026-01-01', '2027-05-31'), expectedDates);
    });
  }

  test('a deleted date stays deleted when the series only begins later', () => {
    const calendar = createWeeklyCalendar();
    calendar.deleteEvent('2027-01-19', 'this');
    calendar.updateEvent('2027-01-05', 'all', { time: createTime('2027-01-12 16:00') });
    assert.deepEqual(calendar.listDates(...JANUARY), ['2027-01-12', '2027-01-26']);
  });

  test('chosen weekdays move together', () => {
    const calendar = createWeeklyCalendar(createRepeat('weekly', { weekdays: [2, 7] }));
    calendar.updateEvent('2027-01-05', 'all', { time: createTime('2027-01-06 16:00') });
    assert.deepEqual(calendar.listDates('2027-01-01', '2027-01-13'), [
      '2027-01-06',
      '2027-01-11',
      '2027-01-13',
    ]);
  });

  test('a fortnightly occurrence that moves past Sunday is where it was put', () => {
    const calendar = createWeeklyCalendar(
      createRepeat('weekly', { interval: 2, weekdays: [2, 7] }),
    );
    calendar.updateEvent('2027-01-10', 'all', { time: createTime('2027-01-11 16:00') });
    assert.deepEqual(calendar.listDates(...JANUARY), [
      '2027-01-06',
      '2027-01-11',
      '2027-01-20',
      '2027-01-25',
    ]);
  });

  test('a time that is skipped on the first date still applies to the others', () => {
    const calendar = createCalendar(createTime('2027-03-14 09:00'), createRepeat('daily'));
    calendar.updateEvent('2027-03-20', 'all', { time: createTime('2027-03-20 02:30') });
    assert.deepEqual(calendar.describeRange('2027-03-01', '2027-03-15'), [
      '2027-03-14 03:30 Swim',
      '2027-03-15 02:30 Swim',
    ]);
  });

  test('a new pattern includes the edited occurrence', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-26', 'all', { repeat: createRepeat('weekly', { interval: 2 }) });
    assert.deepEqual(calendar.listDates('2026-12-01', '2027-01-31'), ['2027-01-12', '2027-01-26']);
  });

  test('a deleted date stays deleted under a new pattern', () => {
    const calendar = createWeeklyCalendar();
    calendar.deleteEvent('2027-01-12', 'this');
    calendar.updateEvent('2027-01-05', 'all', { repeat: createRepeat('daily') });
    assert.deepEqual(calendar.listDates('2027-01-11', '2027-01-13'), ['2027-01-11', '2027-01-13']);
  });

  test('a later end date resumes a series whose following events were deleted', () => {
    const calendar = createWeeklyCalendar();
    calendar.deleteEvent('2027-01-12', 'following');
    calendar.updateEvent('2027-01-05', 'all', {
      repeat: createRepeat('weekly', { until: '2027-01-12' }),
    });
    assert.deepEqual(calendar.listDates(...JANUARY), ['2027-01-05', '2027-01-12']);
  });

  test('removing the repeat keeps only the edited occurrence', () => {
    const calendar = createWeeklyCalendar();
    calendar.updateEvent('2027-01-12', 'following', { title: 'Dive' });
    calendar.updateEvent('2027-01-19', 'all', { repeat: null });
    assert.deepEqual(calendar.describeRange(...JANUARY), ['2027-01-19 16:00 Dive']);
  });
});
