import { createNotFoundError } from '@alcove/shared/contract/errors';
import type { Album } from '@alcove/shared/photos/photoSources';
import { and, eq, type SQL } from 'drizzle-orm';
import { photos } from '../../models/photos';
import { releaseMedia } from '../media/mediaRows';
import type { RecordWriter } from '../records/RecordWriter';
import { selectNewestPhotos } from './photoQueries';

/** Updates the album's count and cover, and the version that makes clients fetch its photos again. */
async function updateAlbumSummary(writer: RecordWriter, albumId: string, countDelta: number) {
  const { transaction, householdId } = writer;
  const album = await writer.get('album', albumId);
  if (!album) throw createNotFoundError('album', albumId);
  const [cover] = await selectNewestPhotos(transaction, householdId, [albumId], { limit: 1 });
  const fields = {
    photoCount: album.photoCount + countDelta,
    coverPhotoId: cover?.id ?? null,
    photoVersion: album.photoVersion + 1,
  };
  await writer.apply([{ resource: 'album', id: albumId, action: 'update', fields }]);
}

async function listCaptions(writer: RecordWriter, photoRows: readonly { id: string }[]) {
  const captions = await writer.getMany(
    photoRows.map(({ id }) => ({ resource: 'photoCaption', id })),
  );
  return captions.list('photoCaption');
}

/** Deletes the household's photos that match `condition`, with their captions and files. */
async function deletePhotoRows(writer: RecordWriter, condition: SQL) {
  const rows = await writer.transaction
    .delete(photos)
    .where(and(eq(photos.householdId, writer.householdId), condition))
    .returning({ id: photos.id, albumId: photos.albumId });
  const captions = await listCaptions(writer, rows);
  await writer.apply(
    captions.map(({ id }) => ({ resource: 'photoCaption', id, action: 'delete' })),
  );
  await releaseMedia(
    writer,
    rows.map(({ id }) => id),
  );
  return rows;
}

export async function insertPhoto(
  writer: RecordWriter,
  photo: Omit<typeof photos.$inferInsert, 'householdId'>,
): Promise<void> {
  await writer.transaction.insert(photos).values({ ...photo, householdId: writer.householdId });
  await updateAlbumSummary(writer, photo.albumId, 1);
}

export async function deletePhoto(writer: RecordWriter, photoId: string): Promise<void> {
  const [photo] = await deletePhotoRows(writer, eq(photos.id, photoId));
  if (!photo) throw createNotFoundError('photo', photoId);
  await updateAlbumSummary(writer, photo.albumId, -1);
}

export async function deleteAlbumPhotos(writer: RecordWriter, albumId: string): Promise<void> {
  await deletePhotoRows(writer, eq(photos.albumId, albumId));
}

export async function copyDevicesToCaptions(writer: RecordWriter, album: Album): Promise<void> {
  const rows = await writer.transaction
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.householdId, writer.householdId), eq(photos.albumId, album.id)));
  const captions = await listCaptions(writer, rows);
  const fields = { deviceIds: album.deviceIds };
  await writer.apply(
    captions.map(({ id }) => ({ resource: 'photoCaption', id, action: 'update', fields })),
  );
}
