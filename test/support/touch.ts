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
  const start = dispatchTouch('touchStart', [origin]);

  return {
    async moveAndRelease({ x = 0, y = 0 }: Partial<Point>): Promise<void> {
      // Sent without waiting, because a pause between events would turn a swipe into a long press.
      const moves = Array.from({ length: MOVE_STEP_COUNT }, (_, index) => {
        const fraction = (index + 1) / MOVE_STEP_COUNT;
        return dispatchTouch('touchMove', [
          { x: origin.x + x * fraction, y: origin.y + y * fraction },
        ]);
      });
      await Promise.all([start, ...moves, dispatchTouch('touchEnd', [])]);
    },
  };
}
