import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(condition: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`${condition} stayed false for ${timeoutMs} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
