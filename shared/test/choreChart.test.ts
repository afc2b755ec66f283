import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildChoreChart, listChoresOnDate } from '../chores/choreChart';
import { getChoreCheckId } from '../contract/chores';

const MONDAY = '2027-03-01';
const SUNDAY = '2027-03-07';
const members = ['Sam', 'Leo', 'Alex'].map((name) => ({
  id: name,
  displayName: name,
  role: 'child' as const,
}));
const chores = [
  { id: 'dishes', title: 'Dishes', assigneeId: 'Sam', days: [1, 7], points: 3 },
  { id: 'bins', title: 'Bins', assigneeId: 'Sam', days: [2], points: 2 },
  { id: 'cat', title: 'Feed the cat', assigneeId: 'Leo', days: [1], points: 1 },
];

/** `laterEdit` changes the chore after it was checked. */
function buildChartWithDishesDone(dates: string[], laterEdit = {}) {
  const checks = dates.map((date) => ({
    id: getChoreCheckId('dishes', date),
    choreId: 'dishes',
    date,
    assigneeId: 'Sam',
    points: 3,
    doneBy: 'Alex',
    doneAt: `${date}T12:00:00Z`,
  }));
  const editedChores = chores.with(0, { ...chores[0], ...laterEdit });
  return buildChoreChart({ members, chores: editedChores, checks }, '2027-03-03');
}

function listTotals(chart) {
  return chart.map(({ member, earnedPoints, possiblePoints }) => [
    member.id,
    earnedPoints,
    possiblePoints,
  ]);
}

test('points go to the assignee, whoever checked the chore', () => {
  assert.deepEqual(listTotals(buildChartWithDishesDone([MONDAY, SUNDAY])), [
    ['Leo', 0, 1],
    ['Sam', 6, 8],
  ]);
});

test("changing a chore's points changes only what is still to earn", () => {
  assert.deepEqual(listTotals(buildChartWithDishesDone([MONDAY], { points: 10 })), [
    ['Leo', 0, 1],
    ['Sam', 3, 15],
  ]);
});

test('reassigning a chore moves only the dates that are not checked', () => {
  assert.deepEqual(listTotals(buildChartWithDishesDone([MONDAY], { assigneeId: 'Leo' })), [
    ['Leo', 0, 4],
    ['Sam', 3, 5],
  ]);
});

test('checks in the neighbouring weeks earn nothing', () => {
  assert.equal(buildChartWithDishesDone(['2027-02-28', '2027-03-08'])[1].earnedPoints, 0);
});

test('a check keeps its points on a weekday that is no longer scheduled', () => {
  assert.equal(buildChartWithDishesDone(['2027-03-04'])[1].earnedPoints, 3);
});

test('a date lists only the chores that are due or done on it', () => {
  const { rows } = buildChartWithDishesDone([MONDAY])[1];
  assert.deepEqual(listChoresOnDate(rows, MONDAY), [{ chore: chores[0], isDone: true }]);
});
