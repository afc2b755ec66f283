import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDayWeights } from '../calendar/dayWeights';

const DATES = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
const [YESTERDAY, TODAY, TOMORROW] = DATES;

test('a day with overlaps takes width from the past and empty days', () => {
  const blocks = [
    { date: YESTERDAY, width: 1 },
    { date: TODAY, width: 1 },
    { date: TOMORROW, width: 0.5 },
  ];
  assert.deepEqual(getDayWeights(DATES, blocks, TODAY), [0.85, 1, 1.7, 0.85]);
});

test('overlaps in the past leave the days equal', () => {
  assert.deepEqual(getDayWeights(DATES, [{ date: YESTERDAY, width: 0.5 }], TODAY), [1, 1, 1, 1]);
});

test('many days with overlaps share a limited extra width', () => {
  const blocks = DATES.map((date) => ({ date, width: 0.5 }));
  assert.deepEqual(getDayWeights(DATES, blocks, YESTERDAY), [1.35, 1.35, 1.35, 1.35]);
});
