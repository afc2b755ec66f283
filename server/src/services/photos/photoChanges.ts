import { createNotFoundError } from '@alcove/shared/contract/errors';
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

/** Deletes the household's photos that match `condition`, with their captions and files. */
async function deletePhotoRows(writer: RecordWriter, condition: SQL) {
  const rows = await writer.transaction
    .delete(photos)
    .where(and(eq(photos.householdId, writer.householdId), condition))
    .returning({ id: photos.id, albumId: photos.albumId });
  const photoIds = rows.map(({ id }) => id);
  const captions = await writer.getMany(photoIds.map((id) => ({ resource: 'photoCaption', id })));
  await writer.apply(
    captions
      .list('photoCaption')
      .map(({ id }) => ({ resource: 'photoCaption', id, action: 'delete' })),
  );
  await releaseMedia(writer, photoIds);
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
