import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemTextsSchema } from '../lists/itemText';

test('each line becomes an item, whatever the line ending', () => {
  assert.deepEqual(itemTextsSchema.parse('\uFEFFMilk\r\n\r\n  Eggs \u2028Tea\n'), [
    'Milk',
    'Eggs',
    'Tea',
  ]);
});

test('the bullets, numbers and checkboxes of a pasted list are removed', () => {
  const input = '- Milk\n•\tEggs\n3. Tea\n4) Rice\n- [ ] Jam\n☐ Figs\n- ';
  assert.deepEqual(itemTextsSchema.parse(input), ['Milk', 'Eggs', 'Tea', 'Rice', 'Jam', 'Figs']);
});

test('quantities are not taken for list markers', () => {
  const lines = ['2 eggs', '1.5 kg flour', '-18° ice packs'];
  assert.deepEqual(itemTextsSchema.parse(lines.join('\n')), lines);
});

test('a single line is kept as typed', () => {
  assert.deepEqual(itemTextsSchema.parse('1. FC Köln tickets'), ['1. FC Köln tickets']);
});

test('one line over 120 characters refuses the whole paste', () => {
  assert.equal(itemTextsSchema.safeParse(`Milk\n${'x'.repeat(121)}`).success, false);
});

test('more than 500 lines are refused', () => {
  assert.equal(itemTextsSchema.parse('x\n'.repeat(500)).length, 500);
  assert.equal(itemTextsSchema.safeParse('x\n'.repeat(501)).success, false);
});
