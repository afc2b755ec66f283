import { MINUTE_MS } from '@alcove/shared/calendar/dates';
import { ApiError, createNotFoundError } from '@alcove/shared/contract/errors';
import { getMediaPath, type MediaFile } from '@alcove/shared/contract/media';
import { eq } from 'drizzle-orm';
import { devices } from '../../models/devices';
import { sessions, users } from '../../models/users';
import type { HouseholdCaller } from '../auth/callers';
import { createSignature, hashToken } from '../auth/secrets';
import type { Services } from '../services';
import { MEDIA_HANDLERS } from './mediaHandlers';
import { findMedia } from './mediaRows';

const LINK_LIFETIME_MS = 15 * MINUTE_MS;

async function getReadyMedia({ database }: Services, householdId: string, mediaId: string) {
  const upload = await findMedia(database, mediaId);
  if (upload?.householdId === householdId && upload.status === 'ready') return upload;
  throw createNotFoundError('media', mediaId);
}

/** A member reads all of the household's media, and a device only what it shows. */
export async function checkMediaAccess(
  services: Services,
  caller: HouseholdCaller,
  { id: mediaId, fileName }: MediaFile,
): Promise<void> {
  const upload = await getReadyMedia(services, caller.householdId, mediaId);
  if (caller.role !== 'device') return;
  const handler = MEDIA_HANDLERS[upload.kind];
  const isShown = await handler.isShownOnDevice(services, upload, caller.id, fileName);
  if (!isShown) throw createNotFoundError('media', mediaId);
}

function createGrant(
  { config }: Services,
  file: MediaFile,
  credentialId: string,
  expiresAtMs: number,
) {
  const claims = `${credentialId}.${expiresAtMs}`;
  return `${claims}.${createSignature(config, 'media', `${getMediaPath(file)} ${claims}`)}`;
}

export function createSignedPath(services: Services, caller: HouseholdCaller, file: MediaFile) {
  const expiresAtMs = services.clock.now() + LINK_LIFETIME_MS;
  const grant = createGrant(services, file, caller.credentialId, expiresAtMs);
  return `${getMediaPath(file)}?grant=${grant}`;
}

async function findCredentialHousehold({ database }: Services, credentialId: string) {
  const deviceQuery = database
    .select({ householdId: devices.householdId })
    .from(devices)
    .where(eq(devices.id, credentialId));
  const [row] = await database
    .select({ householdId: users.householdId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, credentialId))
    .unionAll(deviceQuery);
  return row?.householdId;
}

/** A grant is bound to its session or device, so signing out or being removed ends it at once. */
export async function checkGrant(services: Services, file: MediaFile, grant: string) {
  const [credentialId = '', expiry] = grant.split('.');
  const expiresAtMs = Number(expiry);
  const expectedGrant = createGrant(services, file, credentialId, expiresAtMs);
  // Comparing hashes keeps the comparison's timing independent of the signature.
  if (hashToken(grant) !== hashToken(expectedGrant) || expiresAtMs < services.clock.now()) {
    throw new ApiError(403, 'link_expired', 'grant is invalid or expired');
  }
  const householdId = await findCredentialHousehold(services, credentialId);
  if (!householdId) throw createNotFoundError('media', file.id);
  await getReadyMedia(services, householdId, file.id);
}
