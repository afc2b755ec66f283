import type { Page } from '@playwright/test';

/** Swipes across the middle of a 390 pt wide phone. */
export async function swipeWeek({ mouse }: Page, direction: 'next' | 'previous'): Promise<void> {
  const [fromX, toX] = direction === 'next' ? [320, 80] : [80, 320];
  await mouse.move(fromX, 450);
  await mouse.down();
  await mouse.move(toX, 450, { steps: 4 });
  await mouse.up();
}
