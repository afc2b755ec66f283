import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildUndoChanges } from '../sync/undo';
import { createCalendar, createRepeat, createTime } from './support/calendar';

const SECOND_WEEK = ['2027-01-11', '2027-01-17'] as const;
const JANUARY = ['2027-01-01', '2027-01-31'] as const;

const createWeeklyRepeat = (...weekdays: number[]) => createRepeat('weekly', { weekdays });

/** Starts on Tuesday 5 January 2027. */
function createWeeklyCalendar(...weekdays: number[]) {
  return createCalendar(createTime('2027-01-05 16:00'), createWeeklyRepeat(...weekdays));
}

test('a deleted week stays deleted when Wednesday replaces Tuesday', () => {
  const calendar = createWeeklyCalendar();
  calendar.deleteEvent('2027-01-12', 'this');
  calendar.updateEvent('2027-01-05', 'all', { repeat: createWeeklyRepeat(3) });
  assert.deepEqual(calendar.listDates(...JANUARY), ['2027-01-06', '2027-01-20', '2027-01-27']);
});

test('a deleted week stays deleted when one of two weekdays is replaced', () => {
  const calendar = createWeeklyCalendar(2, 4);
  calendar.deleteEvent('2027-01-12', 'this');
  calendar.deleteEvent('2027-01-14', 'this');
  calendar.updateEvent('2027-01-07', 'all', { repeat: createWeeklyRepeat(2, 5) });
  assert.deepEqual(calendar.listDates(...SECOND_WEEK), []);
});

test('a kept weekday stays deleted when the start moves to the added weekday', () => {
  const calendar = createWeeklyCalendar(2, 4);
  calendar.deleteEvent('2027-01-12', 'this');
  calendar.updateEvent('2027-01-07', 'all', {
    time: createTime('2027-01-08 16:00'),
    repeat: createWeeklyRepeat(2, 5),
  });
  assert.deepEqual(calendar.listDates(...SECOND_WEEK), ['2027-01-15']);
});

test('a weekday that is only added occurs in a deleted week', () => {
  const calendar = createWeeklyCalendar();
  calendar.deleteEvent('2027-01-12', 'this');
  calendar.updateEvent('2027-01-05', 'all', { repeat: createWeeklyRepeat(2, 4) });
  assert.deepEqual(calendar.listDates(...SECOND_WEEK), ['2027-01-14']);
});

test('a swap for the following events keeps the deleted weeks on both sides', () => {
  const calendar = createWeeklyCalendar();
  calendar.deleteEvent('2027-01-12', 'this');
  calendar.deleteEvent('2027-01-26', 'this');
  calendar.updateEvent('2027-01-19', 'following', { repeat: createWeeklyRepeat(3) });
  assert.deepEqual(calendar.listDates(...JANUARY), ['2027-01-05', '2027-01-20']);
});

test('a renamed occurrence moves to the new weekday', () => {
  const calendar = createWeeklyCalendar();
  calendar.updateEvent('2027-01-12', 'this', { title: 'Gala' });
  calendar.updateEvent('2027-01-05', 'all', { repeat: createWeeklyRepeat(3) });
  assert.deepEqual(calendar.describeRange(...SECOND_WEEK), ['2027-01-13 16:00 Gala']);
});

test('an occurrence with its own date remains the only one of its week', () => {
  const calendar = createWeeklyCalendar();
  calendar.updateEvent('2027-01-12', 'this', { time: createTime('2027-01-16 09:00') });
  calendar.updateEvent('2027-01-05', 'all', { repeat: createWeeklyRepeat(3) });
  assert.deepEqual(calendar.listDates(...SECOND_WEEK), ['2027-01-16']);
});

test('Undo reverts a swap', () => {
  const calendar = createWeeklyCalendar();
  calendar.updateEvent('2027-01-12', 'this', { title: 'Gala' });
  calendar.deleteEvent('2027-01-19', 'this');
  const expected = calendar.describeRange(...JANUARY);
  const changes = calendar.buildUpdate('2027-01-05', 'all', {
    title: 'Dive',
    repeat: createWeeklyRepeat(3),
  });
  const undoChanges = buildUndoChanges(calendar.copy, changes);
  calendar.applyChanges(changes);
  calendar.applyChanges(undoChanges);
  assert.deepEqual(calendar.describeRange(...JANUARY), expected);
});
