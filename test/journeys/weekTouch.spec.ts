import { startTouch } from '../support/touch';
import { getBox, getEventBlock, HOUR_HEIGHT } from '../support/week';
import { createEvent, expect, test, WEDNESDAY } from '../support/weekFixtures';

test('a finger scrolls the grid', async ({ owner, openWeek }) => {
  await createEvent(owner, 'Run', WEDNESDAY, '10:00-11:00');
  const phone = await openWeek(owner);
  await expect(phone.getByTestId('now-line')).toBeInViewport();
  await expect(getEventBlock(phone, 'Run')).not.toBeInViewport();
  const readBlockY = async () => (await getEventBlock(phone, 'Run').boundingBox())!.y;
  const initialY = await readBlockY();

  const touch = await startTouch(phone, { x: 300, y: 300 });
  await touch.moveAndRelease({ y: 3 * HOUR_HEIGHT });

  await expect.poll(readBlockY).toBeGreaterThan(initialY + 2 * HOUR_HEIGHT);
});

test('a finger drags an event after a long press', async ({ owner, openWeek }) => {
  await createEvent(owner, 'Dentist', WEDNESDAY, '14:00-15:00');
  const phone = await openWeek(owner);
  const { x, y, width, height } = await getBox(getEventBlock(phone, 'Dentist'));

  const touch = await startTouch(phone, { x: x + width / 2, y: y + height / 2 });
  await expect(phone.getByText(/^Wednesday, 2\sPM/)).toBeVisible();
  await touch.moveAndRelease({ x: width, y: 2 * HOUR_HEIGHT });

  await expect(getEventBlock(phone, 'Dentist, Thursday, January 8, 4 PM – 5 PM')).toBeVisible();
});

test('a finger swipes to the next week', async ({ owner, openWeek }) => {
  const phone = await openWeek(owner);
  await expect(phone.getByTestId('now-line')).toBeInViewport();

  const touch = await startTouch(phone, { x: 340, y: 400 });
  await touch.moveAndRelease({ x: -280 });

  await expect(phone.getByRole('button', { name: 'Monday, January 12' })).toBeInViewport();
});
