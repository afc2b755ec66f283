import { parseEventTime } from '@alcove/dev/eventTime';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../calendar/dates';
import { applyDrag } from '../calendar/dragTimes';

const ZONE = 'America/New_York';
/** The day before clocks go forward. */
const DATE = '2027-03-13';

const CASES = [
  ['a move snaps to the quarter hour', '15:10-16:10', 'body', 0, 22, '15:30-16:30'],
  ['a sideways move keeps a time between snaps', '15:10-16:10', 'body', -2, 4, '15:10-16:10'],
  [
    'a move over a clock change keeps the wall-clock time',
    '15:00-16:00',
    'body',
    1,
    0,
    '15:00-16:00',
  ],
  ['a move into the skipped hour lands after it', '02:30-03:30', 'body', 1, 0, '03:30-04:30'],
  ['the bottom edge changes only the end', '15:00-16:00', 'end', 0, 44, '15:00-16:45'],
  ['the top edge changes only the start', '15:00-16:00', 'start', 0, -30, '14:30-16:00'],
  ['the end stops a quarter hour after the start', '15:00-16:00', 'end', 0, -300, '15:00-15:15'],
  ['the start stops a quarter hour before the end', '15:00-16:00', 'start', 0, 300, '15:45-16:00'],
  [
    'holding the edge of a zero-length event leaves it as it is',
    '15:00-15:00',
    'end',
    0,
    2,
    '15:00-15:00',
  ],
] as const;

for (const [name, hours, handle, days, minutes, expectedHours] of CASES) {
  test(name, () => {
    const dragged = applyDrag(parseEventTime(DATE, hours, ZONE), handle, { days, minutes }, ZONE);
    assert.deepEqual(dragged, parseEventTime(addDays(DATE, days), expectedHours, ZONE));
  });
}
