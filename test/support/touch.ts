import type { Page } from '@playwright/test';

const MOVE_STEP_COUNT = 6;

interface Point {
  x: number;
  y: number;
}

/** Puts a finger on `page`, whose context needs `hasTouch`. Playwright's own touch API only taps. */
export async function startTouch(page: Page, origin: Point) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const start = dispatchTouch('touchStart', [origin]);

  return {
    async moveAndRelease({ x = 0, y = 0 }: Partial<Point>): Promise<void> {
      const moveToStep = (step: number) => {
        const fraction = step / MOVE_STEP_COUNT;
        return dispatchTouch('touchMove', [
          { x: origin.x + x * fraction, y: origin.y + y * fraction },
        ]);
      };
      // A pause before the first move would turn a swipe into a long press.
      await Promise.all([start, moveToStep(1)]);
      for (let step = 2; step <= MOVE_STEP_COUNT; step += 1) await moveToStep(step);
      await dispatchTouch('touchEnd', []);
    },
  };
}
