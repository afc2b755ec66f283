import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Repeats a GET until a server accepts the connection. Waiting does not keep the process alive. */
export async function fetchWhenListening(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => undefined);
    if (response) return response;
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
