import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../calendar/dates';

// Polling, unlike a timer set for the next minute, also follows sleep and clock corrections.
const POLL_INTERVAL_MS = 1000;

// One timer serves every subscriber, because each block of a week is one.
const tickListeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(onTick: () => void): () => void {
  if (tickListeners.size === 0) {
    timer = setInterval(() => tickListeners.forEach((listener) => listener()), POLL_INTERVAL_MS);
  }
  tickListeners.add(onTick);
  return () => {
    tickListeners.delete(onTick);
    if (tickListeners.size === 0) clearInterval(timer);
  };
}

/** Renders again only when the value that `selector` derives from the current time changes. */
export function useClockSelector<Value extends string | number | boolean>(
  selector: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selector(Date.now()));
}

/** Returns the start of the current minute. */
export function useCurrentMinuteMs(): number {
  return useClockSelector((nowMs) => nowMs - (nowMs % MINUTE_MS));
}
