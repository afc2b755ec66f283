import { DAY_MS } from '@alcove/shared/calendar/dates';
import { and, eq, isNull, lt } from 'drizzle-orm';
import { media } from '../models/media';
import { getMediaPrefix } from '../services/media/mediaKeys';
import type { JobDefinition } from './job';

const ABANDONED_AFTER_MS = 2 * DAY_MS;

/** Deletes the bytes of released media, of deleted households and of abandoned uploads. */
export const sweepMediaJob: JobDefinition = {
  queue: { name: 'sweep-media' },
  cron: '*/5 * * * *',
  // Each deletion enqueues a job, and the first of a batch does the work of all.
  workOptions: { batchSize: 100 },
  async run({ database, mediaStore, clock }) {
    const isIdle = lt(media.updatedAt, new Date(clock.now() - ABANDONED_AFTER_MS));
    await database
      .update(media)
      .set({ householdId: null })
      .where(and(eq(media.status, 'uploading'), isIdle));

    const isReleased = isNull(media.householdId);
    for (const { id } of await database.select({ id: media.id }).from(media).where(isReleased)) {
      // The row goes last, so that an interrupted sweep is repeated.
      await mediaStore.deletePrefix(getMediaPrefix(id));
      await database.delete(media).where(and(eq(media.id, id), isReleased));
    }
  },
};
