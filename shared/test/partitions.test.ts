import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, HOUR_MS } from '../calendar/dates';
import { createTimedEventTime } from '../calendar/eventTimes';
import { listOccurrences } from '../calendar/occurrences';
import { eventResource } from '../contract/events';
import { RecordIndex } from '../sync/RecordIndex';

/** Dates near the ends of months, where the UTC month and the local month can differ. */
const dateArbitrary = fc
  .tuple(
    fc.integer({ min: 2023, max: 2029 }),
    fc.constantFrom('01', '03'),
    fc.integer({ min: -9, max: 9 }),
  )
  .map(([year, month, dayOffset]) => addDays(`${year}-${month}-01`, dayOffset));

const eventArbitrary = fc
  .record({
    date: dateArbitrary,
    startHour: fc.nat(23),
    hourCount: fc.nat(240),
    repeat: fc.option(
      fc.record({
        frequency: fc.constantFrom('weekly', 'yearly'),
        until: fc.option(dateArbitrary, { freq: 2 }),
      }),
    ),
  })
  .map(({ date, startHour, hourCount, repeat }) => {
    const startMs = Date.parse(date) + startHour * HOUR_MS;
    const time = createTimedEventTime(startMs, startMs + hourCount * HOUR_MS);
    return eventResource.fields.parse({ title: 'Event', time, repeat });
  });

test('the partitions of a date hold every event that a full scan finds on it', () => {
  const property = fc.property(
    fc.array(eventArbitrary, { minLength: 40 }),
    dateArbitrary,
    fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/New_York'),
    (events, date, timeZone) => {
      const index = new RecordIndex(
        events.map((data, id) => ({ resource: 'event', id: `${id}`, data })),
      );
      const fullScan = { listCandidateEvents: () => [...index.list('event')], has: () => false };
      const range = { firstDate: date, lastDate: date };
      assert.deepEqual(
        listOccurrences(index, range, timeZone),
        listOccurrences(fullScan, range, timeZone),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
