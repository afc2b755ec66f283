import { getEffectiveTier, hasFeature } from '@alcove/shared/contract/tiers';
import { and, eq, sql } from 'drizzle-orm';
import { calendarAccounts } from '../models/calendars';
import { users } from '../models/users';
import { syncConnections } from '../services/calendars/syncConnection';
import type { JobDefinition } from './job';

const INTERVAL_MINUTES = 15;
/** A sync mostly waits for its provider, so one job runs several at once. */
const CONNECTIONS_PER_JOB = 8;

export const syncCalendarsJob: JobDefinition<{ connectionIds: string[] }> = {
  // The next round replaces a job that fails or has not started by then.
  queue: { name: 'sync-calendars', retryLimit: 0, retentionMinutes: INTERVAL_MINUTES },
  run: (services, { connectionIds }) => syncConnections(services, connectionIds),
};

/** Enqueues the connections whose household's plan includes syncing, the stalest first. */
export const scheduleCalendarSyncsJob: JobDefinition = {
  queue: { name: 'schedule-calendar-syncs' },
  cron: `*/${INTERVAL_MINUTES} * * * *`,
  async run({ database, config, clock, jobQueue }) {
    const isOwner = and(
      eq(users.householdId, calendarAccounts.householdId),
      eq(users.role, 'owner'),
    );
    const accounts = await database
      .select({ id: calendarAccounts.id, subscription: users.subscription })
      .from(calendarAccounts)
      .innerJoin(users, isOwner)
      .orderBy(sql`${calendarAccounts.lastSyncAt} nulls first`);
    const ids = accounts.flatMap(({ id, subscription }) => {
      const tier = getEffectiveTier(
        { subscription, defaultTier: config.DEFAULT_TIER },
        clock.now(),
      );
      return hasFeature(tier, 'calendarSync') ? id : [];
    });
    for (let index = 0; index < ids.length; index += CONNECTIONS_PER_JOB) {
      const connectionIds = ids.slice(index, index + CONNECTIONS_PER_JOB);
      await jobQueue.send(syncCalendarsJob.queue.name, { connectionIds });
    }
  },
};
