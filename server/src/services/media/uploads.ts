import { ApiError, assertFeature, createNotFoundError } from '@alcove/shared/contract/errors';
import {
  checkMediaSize,
  getMediaPath,
  MEDIA_KINDS,
  type UploadQuery,
  type UploadState,
} from '@alcove/shared/contract/media';
import { and, eq } from 'drizzle-orm';
import { media } from '../../models/media';
import type { HouseholdCaller } from '../auth/callers';
import type { Queryable } from '../database/database';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';
import type { HouseholdMedia } from './mediaHandler';
import { MEDIA_HANDLERS } from './mediaHandlers';
import { getMediaPrefix } from './mediaKeys';
import { findMedia, releaseMedia } from './mediaRows';
import { appendPart, type PartReceiver } from './uploadParts';

async function getOwnUpload(database: Queryable, caller: HouseholdCaller, mediaId: string) {
  const upload = await findMedia(database, mediaId);
  if (upload?.householdId === caller.householdId && upload.uploadedBy === caller.id) return upload;
  throw createNotFoundError('media', mediaId);
}

async function openUpload(
  { database, clock }: Services,
  caller: HouseholdCaller,
  { mediaId, kind, sizeBytes }: UploadQuery,
): Promise<HouseholdMedia> {
  const { householdId, id: uploadedBy } = caller;
  const updatedAt = new Date(clock.now());
  await database
    .insert(media)
    .values({ id: mediaId, householdId, uploadedBy, kind, sizeBytes, updatedAt })
    .onConflictDoNothing();
  const upload = await getOwnUpload(database, caller, mediaId);
  if (upload.kind === kind && upload.sizeBytes === sizeBytes) return upload;
  throw new ApiError(409, 'upload_conflict', `media ${mediaId} has another kind or sizeBytes`);
}

/** Empties a refused upload. Its row stays, so that a retry with the same id starts again. */
async function resetUpload({ database, mediaStore }: Services, mediaId: string): Promise<void> {
  const { rowCount } = await database
    .update(media)
    .set({ receivedBytes: 0, partNames: [] })
    .where(and(eq(media.id, mediaId), eq(media.status, 'uploading')));
  if (rowCount === 1) await mediaStore.deletePrefix(getMediaPrefix(mediaId));
}

async function acceptUpload(services: Services, upload: HouseholdMedia, targetIds: string[]) {
  try {
    await MEDIA_HANDLERS[upload.kind].acceptUpload(services, upload, targetIds);
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) await resetUpload(services, upload.id);
    throw error;
  }
}

/** Handles one upload request. `receivePart` is called only after every check has passed. */
export async function receiveUpload(
  services: Services,
  caller: HouseholdCaller,
  query: UploadQuery,
  receivePart: PartReceiver,
): Promise<UploadState> {
  const { mediaId, kind, targetIds, sizeBytes, offset } = query;
  const handler = MEDIA_HANDLERS[kind];
  assertFeature(caller.tier, MEDIA_KINDS[kind].feature);
  checkMediaSize(kind, sizeBytes);
  await handler.checkTargets(services, caller.householdId, targetIds);

  let upload = await openUpload(services, caller, query);
  if (offset === upload.receivedBytes && offset < sizeBytes) {
    await appendPart(services, upload, receivePart);
    upload = await getOwnUpload(services.database, caller, mediaId);
  }
  if (upload.status === 'uploading' && upload.receivedBytes === sizeBytes) {
    await acceptUpload(services, upload, targetIds);
    upload = await getOwnUpload(services.database, caller, mediaId);
  }
  const mediaUrl = getMediaPath({ id: mediaId, fileName: handler.mainFileName });
  const status = upload.status === 'preparing' ? 'uploading' : upload.status;
  return { mediaUrl, status, receivedBytes: upload.receivedBytes };
}

/** Also reverts a committed upload, because the last part can overtake the cancellation. */
export function cancelUpload(services: Services, caller: HouseholdCaller, mediaId: string) {
  // The household's lock orders this against `commitUpload`.
  return writeRecords(services, { householdId: caller.householdId }, async (writer) => {
    const { kind, status } = await getOwnUpload(writer.transaction, caller, mediaId);
    if (status === 'uploading') await releaseMedia(writer, [mediaId]);
    else await MEDIA_HANDLERS[kind].deleteRecords(writer, mediaId);
  });
}
