import { createEndPositions } from '@alcove/shared/lists/positions';
import type { SampleFamily } from './sampleFamily';

const LISTS = [
  {
    name: 'Shopping',
    kind: 'shopping',
    items: ['Bananas', 'Sourdough', 'Cheddar', 'Tomatoes', 'Dish soap', 'Birthday candles'],
  },
  {
    name: 'To-do',
    kind: 'todo',
    items: ['Sign Leo’s field trip form', 'Book the car service', 'Return library books'],
  },
  { name: 'Packing', kind: 'other', items: ['Snow boots', 'Board games'] },
] as const;

export async function seedLists({ owner }: SampleFamily): Promise<void> {
  for (const { name, kind, items } of LISTS) {
    const listId = await owner.createRecord('list', { name, kind });
    const positions = createEndPositions([], items.length);
    for (const [index, text] of items.entries()) {
      await owner.createRecord('listItem', { listId, text, position: positions[index] ?? '' });
    }
  }
}
