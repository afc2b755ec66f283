const LONG_PRESS_MS = 350;

/** On a phone an active gesture blocks scrolling. A browser would scroll and cancel the gesture. */
export function preventScrollAfterLongPress(): void {
  let touchStartMs = 0;
  addEventListener('touchstart', ({ timeStamp }) => (touchStartMs = timeStamp), { capture: true });
  addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && event.timeStamp - touchStartMs >= LONG_PRESS_MS)
        event.preventDefault();
    },
    { capture: true, passive: false },
  );
}
