import type { Page } from '@playwright/test';

const MOVE_STEP_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

/** Puts a finger on `page`, whose context needs `hasTouch`. Playwright's own touch API only taps. */
export async function startTouch(page: Page, origin: Point) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [origin]);

  return {
    async moveAndRelease({ x = 0, y = 0 }: Partial<Point>): Promise<void> {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const fraction = step / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', [{ x: origin.x + x * fraction, y: origin.y + y * fraction }]);
      }
      await dispatchTouch('touchEnd', []);
    },
  };
}
