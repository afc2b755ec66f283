import { and, eq } from 'drizzle-orm';
import { media } from '../models/media';
import { runTransaction, type Database } from '../services/database/database';
import { prepareVideo } from '../services/videos/prepareVideo';
import { PREPARE_VIDEO_QUEUE } from '../services/videos/videoStatus';
import type { JobDefinition } from './job';

const TIMEOUT_SECONDS = 600;

/** Skips `task` while another worker holds the lock. A killed process loses its lock at once. */
function runUnlessLocked(database: Database, lockName: string, task: () => Promise<void>) {
  return runTransaction(database, async ({ $client }) => {
    const { rows } = await $client.query<{ isAcquired: boolean }>(
      'select pg_try_advisory_xact_lock(hashtextextended($1, 0)) as "isAcquired"',
      [lockName],
    );
    if (rows[0]?.isAcquired) await task();
  });
}

export const prepareVideoJob: JobDefinition<{ mediaId: string }> = {
  queue: {
    name: PREPARE_VIDEO_QUEUE,
    expireInSeconds: TIMEOUT_SECONDS + 60,
    retryLimit: 10,
    retryDelay: 5,
    retryBackoff: true,
  },
  // With two workers, a quick remux does not wait behind one long encode.
  workerCount: 2,

  /** pg-boss repeats a killed process's job only once it expires, so a restart enqueues it again. */
  async onStart({ database, jobQueue }) {
    const payloads = await database
      .select({ mediaId: media.id })
      .from(media)
      .where(and(eq(media.kind, 'video'), eq(media.status, 'preparing')));
    for (const payload of payloads) await jobQueue.send(PREPARE_VIDEO_QUEUE, payload);
  },

  async run(services, { mediaId }) {
    const { database, jobQueue } = services;
    const shutdown = new AbortController();
    const abort = () => shutdown.abort();
    const timeout = AbortSignal.timeout(TIMEOUT_SECONDS * 1000);
    jobQueue.on('stopped', abort);
    try {
      await runUnlessLocked(database, mediaId, () =>
        prepareVideo(services, mediaId, { shutdown: shutdown.signal, timeout }),
      );
    } finally {
      jobQueue.off('stopped', abort);
      jobQueue.wakeWorkers(PREPARE_VIDEO_QUEUE);
    }
  },
};
