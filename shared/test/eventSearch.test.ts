import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../calendar/dates';
import { createEventSearch } from '../calendar/eventSearch';
import type { Occurrence } from '../calendar/occurrences';
import { eventResource } from '../contract/events';
import type { RecordSnapshot } from '../contract/sync';
import { RecordIndex } from '../sync/RecordIndex';

const TODAY = '2027-01-08';

function createEvent(title: string, date: string, fields = {}): RecordSnapshot {
  const time = { allDay: true, start: date, end: date };
  return {
    resource: 'event',
    id: title,
    data: eventResource.fields.parse({ title, time, ...fields }),
  };
}

function searchDates(query: string, snapshots: RecordSnapshot[]) {
  const records = new RecordIndex(snapshots);
  const { upcoming, past } = createEventSearch(records, records.list('event'), TODAY, 'UTC')(query);
  const getDate = ({ firstDate }: Occurrence) => firstDate;
  return { upcoming: upcoming.map(getDate), past: past.map(getDate) };
}

test('words match across title and place, whatever their case, accents or apostrophes', () => {
  const events = [
    createEvent('Nana’s brunch', TODAY, { location: { text: 'Corner Café', place: null } }),
    createEvent('Nana’s birthday', '2027-01-09'),
  ];
  assert.deepEqual(searchDates("CAFE  nana's", events).upcoming, [TODAY]);
});

test('a blank query finds nothing', () => {
  assert.deepEqual(searchDates(' ', [createEvent('Swim', TODAY)]), { upcoming: [], past: [] });
});

test('results start nearest to today', () => {
  const dates = ['2026-01-01', '2027-03-01', '2027-01-07', '2027-01-09'];
  assert.deepEqual(
    searchDates(
      'swim',
      dates.map((date) => createEvent(`Swim ${date}`, date)),
    ),
    {
      upcoming: ['2027-01-09', '2027-03-01'],
      past: ['2027-01-07', '2026-01-01'],
    },
  );
});

test('a series is listed once, at its next occurrence that is not deleted', () => {
  const series = createEvent('Swim', '2017-01-06', { repeat: { frequency: 'weekly' } });
  const data = { seriesId: 'Swim', originalDate: TODAY };
  const skipped: RecordSnapshot = { resource: 'skippedOccurrence', id: `Swim_${TODAY}`, data };
  assert.deepEqual(searchDates('swim', [series, skipped]), { upcoming: ['2027-01-15'], past: [] });
});

test('an ended series is listed at its last occurrence', () => {
  const series = createEvent('Swim', '2020-06-01', {
    repeat: { frequency: 'yearly', until: '2024-05-01' },
  });
  assert.deepEqual(searchDates('swim', [series]), { upcoming: [], past: ['2023-06-01'] });
});

test('of too many matches, the nearest to today are kept', () => {
  const events = Array.from({ length: 600 }, (_, index) =>
    createEvent(`Swim ${index}`, addDays(TODAY, 599 - index)),
  );
  const { upcoming } = searchDates('swim', events);
  assert.deepEqual([upcoming[0], upcoming.at(-1)], [TODAY, addDays(TODAY, 499)]);
});
