import { DAY_MS } from '@alcove/shared/calendar/dates';
import { lt } from 'drizzle-orm';
import { commits } from '../models/records';
import type { JobDefinition } from './job';

/** How long an operation key is remembered. A client that is away for longer may reload its copy. */
const COMMIT_RETENTION_MS = 90 * DAY_MS;

export const deleteOldCommitsJob: JobDefinition = {
  queue: { name: 'delete-old-commits' },
  cron: '45 3 * * *',
  async run({ database, clock }) {
    const isOld = lt(commits.createdAt, new Date(clock.now() - COMMIT_RETENTION_MS));
    await database.delete(commits).where(isOld);
  },
};
