import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../calendar/dates';
import { buildScopedDeletion, buildScopedUpdate } from '../calendar/seriesEdits';
import { buildUndoChanges } from '../sync/undo';
import { createCalendar, createRepeat, createTime, NEW_YORK } from './support/calendar';

const RANGE = { firstDate: '2026-12-01', lastDate: '2027-05-31' };

const repeatArbitrary = fc.constantFrom(
  createRepeat('daily', { until: '2027-03-20' }),
  createRepeat('daily', { interval: 3 }),
  createRepeat('weekly'),
  createRepeat('weekly', { weekdays: [1, 3, 7] }),
  createRepeat('weekly', { interval: 2, weekdays: [5, 6, 7] }),
  createRepeat('monthly'),
);
const stepArbitrary = fc.record({
  action: fc.constantFrom('rename', 'move', 'move', 'delete'),
  scope: fc.constantFrom('this', 'following', 'all'),
  index: fc.nat(8),
  dayCount: fc.integer({ min: -3, max: 3 }),
});

/** Applies random edits to a series, and calls `assertStep` after each. */
function assertForEveryEdit(assertStep) {
  const property = fc.property(
    fc.integer({ min: 25, max: 31 }),
    repeatArbitrary,
    fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }),
    (startDay, repeat, steps) => {
      const calendar = createCalendar(createTime(`2027-01-${startDay} 09:00`), repeat);
      for (const [stepIndex, step] of steps.entries()) {
        const before = calendar.listRange(RANGE);
        const occurrence = before[step.index % Math.min(before.length, 9)];
        if (!occurrence || occurrence.firstDate > '2027-05-15') return;
        const target = { source: calendar.copy, occurrence, scope: step.scope, timeZone: NEW_YORK };
        const time = createTime(`${addDays(occurrence.firstDate, step.dayCount)} 1${stepIndex}:00`);
        const fields = step.action === 'move' ? { time } : { title: `Step ${stepIndex}` };
        const changes =
          step.action === 'delete'
            ? buildScopedDeletion(target)
            : buildScopedUpdate(target, fields);
        const undoChanges = buildUndoChanges(calendar.copy, changes);
        calendar.applyChanges(changes);
        const after = calendar.listRange(RANGE);
        assertStep({ ...step, calendar, occurrence, time, before, after, changes, undoChanges });
      }
    },
  );
  fc.assert(property, { seed: 3, numRuns: 100 });
}

test('no edit lists an occurrence twice', () => {
  assertForEveryEdit(({ after }) => {
    assert.equal(new Set(after.map(({ id }) => id)).size, after.length);
  });
});

test('a rename never adds, removes or moves an occurrence', () => {
  const listTimes = (occurrences) => occurrences.map(({ id, time }) => ({ id, time }));
  assertForEveryEdit(({ action, before, after }) => {
    if (action === 'rename') assert.deepEqual(listTimes(after), listTimes(before));
  });
});

// A move onto a date that was deleted or changed alone leaves that date as it was.
test('a move in a series without exceptions leaves an occurrence at the new time', () => {
  assertForEveryEdit(({ action, calendar, before, after, time }) => {
    const hasExceptions =
      calendar.copy.list('skippedOccurrence').length > 0 ||
      before.some(({ event }) => !event.repeat);
    if (action !== 'move' || hasExceptions) return;
    assert.ok(after.some((occurrence) => occurrence.time.start === time.start));
  });
});

test('Undo restores every occurrence', () => {
  assertForEveryEdit(({ calendar, before, changes, undoChanges }) => {
    calendar.applyChanges(undoChanges);
    assert.deepEqual(calendar.listRange(RANGE), before);
    calendar.applyChanges(changes);
  });
});
