import { DAY_MS } from '@alcove/shared/calendar/dates';
import { and, isNull, lt } from 'drizzle-orm';
import { devices } from '../models/devices';
import { invites } from '../models/invites';
import { signInCodes } from '../models/users';
import type { JobDefinition } from './job';

/** Deletes expired sign-in codes and invites, and unpaired devices that stopped polling a day ago. */
export const deleteExpiredCodesJob: JobDefinition = {
  queue: { name: 'delete-expired-codes' },
  cron: '0 * * * *',
  async run({ database, clock }) {
    await database.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date(clock.now())));
    await database.delete(invites).where(lt(invites.expiresAt, new Date(clock.now())));
    const isAbandoned = lt(devices.pairingExpiresAt, new Date(clock.now() - DAY_MS));
    await database.delete(devices).where(and(isNull(devices.householdId), isAbandoned));
  },
};
