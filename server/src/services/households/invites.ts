import { buildPath } from '@alcove/shared/api/client';
import { DAY_MS } from '@alcove/shared/calendar/dates';
import { ApiError } from '@alcove/shared/contract/errors';
import {
  getInvitePageEndpoint,
  INVITE_LIFETIME_DAYS,
  INVITE_TOKEN_BYTES,
  type InvitePreview,
} from '@alcove/shared/contract/invites';
import { and, desc, eq, gt } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { invites } from '../../models/invites';
import { hashToken } from '../auth/secrets';
import type { Queryable } from '../database/database';
import { readRecords } from '../records/readRecords';
import type { Services } from '../services';

interface InviteContext {
  database: Queryable;
  clock: Services['clock'];
}

/** Returns the new invite's link. */
export async function createInvite(
  { database, clock, config }: Services,
  householdId: string,
): Promise<string> {
  // Hexadecimal, because messaging apps leave a trailing "-" or "_" out of a link.
  const token = randomBytes(INVITE_TOKEN_BYTES).toString('hex');
  const expiresAt = new Date(clock.now() + INVITE_LIFETIME_DAYS * DAY_MS);
  await database.insert(invites).values({ tokenHash: hashToken(token), householdId, expiresAt });
  return config.PUBLIC_URL + buildPath(getInvitePageEndpoint, { token });
}

export async function listInvites({ database, clock }: InviteContext, householdId: string) {
  const rows = await database
    .select()
    .from(invites)
    .where(and(eq(invites.householdId, householdId), gt(invites.expiresAt, new Date(clock.now()))))
    .orderBy(desc(invites.expiresAt));
  return rows.map(({ expiresAt }) => ({ expiresAt: expiresAt.toISOString() }));
}

export async function revokeInvites(database: Queryable, householdId: string): Promise<void> {
  await database.delete(invites).where(eq(invites.householdId, householdId));
}

export async function findInvite(
  { database, clock }: InviteContext,
  token: string,
): Promise<InvitePreview | undefined> {
  const isUnexpired = gt(invites.expiresAt, new Date(clock.now()));
  const [invite] = await database
    .select()
    .from(invites)
    .where(and(eq(invites.tokenHash, hashToken(token)), isUnexpired));
  if (!invite) return undefined;

  const { householdId } = invite;
  const records = await readRecords(database, householdId, ['household', 'member']);
  const household = records.get('household', householdId);
  const owner = records.list('member').find(({ role }) => role === 'owner');
  if (!household || !owner) return undefined;
  return { householdId, householdName: household.name, ownerName: owner.displayName };
}

export async function getInvite(context: InviteContext, token: string): Promise<InvitePreview> {
  const invite = await findInvite(context, token);
  if (!invite) throw new ApiError(404, 'invite_unknown', 'token is unknown, expired or revoked');
  return invite;
}
