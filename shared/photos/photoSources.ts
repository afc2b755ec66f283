import type { ApiClient } from '../api/client';
import {
  listAlbumPhotosEndpoint,
  listDevicePhotosEndpoint,
  MAX_PHOTO_PAGE_SIZE,
  type Photo,
  type PhotoPage,
  type PhotoPageQuery,
} from '../contract/photos';
import type { RecordOf } from '../contract/resources';

export type Album = RecordOf<'album'>;

/** The photos of one album, or of every album that one frame shows. */
export interface PhotoSource {
  type: 'album' | 'device';
  id: string;
}

export function selectAlbums(albums: readonly Album[], { type, id }: PhotoSource): Album[] {
  return albums.filter((album) =>
    type === 'album' ? album.id === id : album.deviceIds.includes(id),
  );
}

export function countPhotos(albums: readonly Album[]): number {
  return albums.reduce((total, { photoCount }) => total + photoCount, 0);
}

/** Returns a value that changes whenever the set of photos in `albums` does. */
export function getPhotosVersion(albums: readonly Album[]): string {
  return albums
    .map(({ id, photoVersion }) => `${id}:${photoVersion}`)
    .sort()
    .join();
}

export function fetchPhotoPage(
  api: ApiClient,
  { type, id }: PhotoSource,
  query: Partial<PhotoPageQuery>,
): Promise<PhotoPage> {
  const endpoint = type === 'album' ? listAlbumPhotosEndpoint : listDevicePhotosEndpoint;
  return api.call(endpoint, { params: { id }, query });
}

export async function fetchAllPhotos(api: ApiClient, source: PhotoSource): Promise<Photo[]> {
  const photos: Photo[] = [];
  let cursor: number | undefined;
  do {
    const page = await fetchPhotoPage(api, source, { cursor, limit: MAX_PHOTO_PAGE_SIZE });
    photos.push(...page.photos);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return photos;
}
