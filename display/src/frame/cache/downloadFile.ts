import type { ApiClient } from '@alcove/shared/api/client';

const IDLE_TIMEOUT_MS = 30_000;

/** Resolves to undefined when the server refuses `path`, and rejects when the connection fails. */
export async function downloadFile(
  { baseUrl, token }: ApiClient,
  path: string,
): Promise<Blob | undefined> {
  // A slow download may take any time, but one that stops receiving must not block the others.
  const controller = new AbortController();
  const startIdleTimer = () => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  const activityMonitor = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      output.enqueue(chunk);
    },
  });

  try {
    const { ok, body, headers } = await fetch(baseUrl + path, {
      headers: { Authorization: `Bearer ${token}` },
      // A copy in the HTTP cache could not be erased when the wall is removed.
      cache: 'no-store',
      signal: controller.signal,
    });
    if (!ok) return undefined;
    return await new Response(body?.pipeThrough(activityMonitor), { headers }).blob();
  } finally {
    clearTimeout(idleTimer);
  }
}
