import { createNotFoundError } from '@alcove/shared/contract/errors';
import { getMediaPath } from '@alcove/shared/contract/media';
import type { PhotoPage, PhotoPageQuery } from '@alcove/shared/contract/photos';
import { selectAlbums, type PhotoSource } from '@alcove/shared/photos/photoSources';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { photos } from '../../models/photos';
import { records } from '../../models/records';
import type { Queryable } from '../database/database';
import { readRecords } from '../records/readRecords';

/** Throws a 404 when the household has no such photo. */
export async function getPhoto(database: Queryable, householdId: string, photoId: string) {
  const [row] = await database
    .select()
    .from(photos)
    .where(and(eq(photos.householdId, householdId), eq(photos.id, photoId)));
  if (!row) throw createNotFoundError('photo', photoId);
  return row;
}

/** Selects the newest `limit` photos of `albumIds` that are older than `cursor`. */
export function selectNewestPhotos(
  database: Queryable,
  householdId: string,
  albumIds: string[],
  { cursor, limit }: PhotoPageQuery,
) {
  const isAfterCursor = cursor === undefined ? undefined : lt(photos.sequence, cursor);
  return database
    .select()
    .from(photos)
    .where(
      and(eq(photos.householdId, householdId), inArray(photos.albumId, albumIds), isAfterCursor),
    )
    .orderBy(desc(photos.sequence))
    .limit(limit);
}

async function readCaptions(database: Queryable, householdId: string, photoIds: string[]) {
  const rows = await database
    .select({ id: records.id, text: sql<string | null>`${records.data} ->> 'text'` })
    .from(records)
    .where(
      and(
        eq(records.householdId, householdId),
        eq(records.resource, 'photoCaption'),
        sql`${records.id} = any(${sql.param(photoIds)})`,
      ),
    );
  return new Map(rows.map(({ id, text }) => [id, text]));
}

export async function readPhotoPage(
  database: Queryable,
  householdId: string,
  source: PhotoSource,
  query: PhotoPageQuery,
): Promise<PhotoPage> {
  const index = await readRecords(database, householdId, ['album', 'device']);
  if (!index.has(source.type, source.id)) throw createNotFoundError(source.type, source.id);
  const albumIds = selectAlbums(index.list('album'), source).map(({ id }) => id);
  const rows = await selectNewestPhotos(database, householdId, albumIds, query);
  const photoIds = rows.map(({ id }) => id);
  const captions = await readCaptions(database, householdId, photoIds);
  return {
    photos: rows.map(({ id, albumId, originalFileName, uploadedBy, createdAt }) => ({
      id,
      albumId,
      mediaUrl: getMediaPath({ id, fileName: originalFileName }),
      caption: captions.get(id) ?? '',
      uploadedBy,
      createdAt: createdAt.toISOString(),
      status: 'ready',
    })),
    nextCursor: rows[query.limit - 1]?.sequence ?? null,
  };
}
