import { runExpo } from './expo';
import { fetchWhenListening } from './fetchWhenListening';

const PROGRESS_INTERVAL_MS = 2000;

async function buildFirstBundle(origin: string): Promise<void> {
  const html = await (await fetchWhenListening(origin)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)?.[1] ?? '';
  await (await fetch(origin + bundlePath)).arrayBuffer();
}

/** Starts Metro, waits for its first bundle and returns its origin. */
export async function startPhoneBundler(port: number): Promise<string> {
  const origin = `http://localhost:${port}`;
  const bundler = runExpo(['start', '--web', '--localhost', '--port', String(port)]);
  const progressTimer = setInterval(() => process.stdout.write('.'), PROGRESS_INTERVAL_MS);
  await Promise.race([bundler, buildFirstBundle(origin)]);
  clearInterval(progressTimer);
  return origin;
}
