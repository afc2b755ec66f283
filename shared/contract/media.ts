import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { ApiError } from './errors';
import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, MEGABYTE } from './limits';
import { idSchema } from './primitives';
import { HOUSEHOLD_ROLES, MEMBER_ROLES } from './roles';
import { MAX_DEVICES_PER_HOUSEHOLD, type Feature } from './tiers';

export const MEDIA_KINDS = {
  photo: { feature: 'albums', maxBytes: MAX_PHOTO_BYTES },
  video: { feature: 'videos', maxBytes: MAX_VIDEO_BYTES },
} as const satisfies Record<string, { feature: Feature; maxBytes: number }>;
export type MediaKind = keyof typeof MEDIA_KINDS;

export const UPLOAD_FIELD_NAME = 'file';
/** The part size that the phone uses: the most that a lost connection makes it send again. */
export const UPLOAD_PART_BYTES = 4 * MEGABYTE;
/** Applies to every part but the last, and so bounds the number of parts. */
export const MIN_UPLOAD_PART_BYTES = MEGABYTE / 10;

const mediaIdSchema = z.uuid().toLowerCase();
const mediaFileParamsSchema = z.object({
  id: mediaIdSchema,
  fileName: z.string().regex(/^[a-z]{1,20}\.[a-z\d]{1,5}$/),
});
export type MediaFile = z.infer<typeof mediaFileParamsSchema>;

export const uploadMediaEndpoint = defineEndpoint({
  summary: 'Upload a file, or its next part, as the multipart field `file`.',
  method: 'post',
  path: '/media/upload',
  fileField: UPLOAD_FIELD_NAME,
  roles: MEMBER_ROLES,
  // In the query, so that access is checked before the body is read.
  query: z.object({
    /** Chosen by the client, so that a retry never makes a duplicate. */
    mediaId: mediaIdSchema,
    kind: z.enum(Object.keys(MEDIA_KINDS) as MediaKind[]),
    /** Comma-separated: the frames of a video, or the album of a photo. */
    targetIds: z
      .string()
      .transform((ids) => ids.split(','))
      .pipe(z.array(idSchema).max(MAX_DEVICES_PER_HOUSEHOLD)),
    /** The size of the whole file. */
    sizeBytes: z.coerce.number().int().min(0),
    /** The part is ignored unless this equals the upload's `receivedBytes`. */
    offset: z.coerce.number().int().min(0).default(0),
  }),
  response: z.object({
    mediaUrl: z.string(),
    /** A video stays `uploading` until it is prepared, which is when `mediaUrl` can be read. */
    status: z.enum(['uploading', 'ready', 'failed']),
    /** The offset of the next part. Once it equals `sizeBytes`, the upload is accepted. */
    receivedBytes: z.int(),
  }),
});
export type UploadQuery = z.output<typeof uploadMediaEndpoint.query>;
export type UploadState = z.infer<typeof uploadMediaEndpoint.response>;

export const cancelUploadEndpoint = defineEndpoint({
  summary: "Discard the caller's upload, with its video or photo if it has finished.",
  method: 'delete',
  path: '/media/upload/:id',
  roles: MEMBER_ROLES,
  params: z.object({ id: mediaIdSchema }),
});

export const getMediaFileEndpoint = defineEndpoint({
  summary: 'Download a media file, or a range of it, with a bearer token or a signed query.',
  method: 'get',
  path: '/media/:id/:fileName',
  roles: 'public',
  rawResponse: { status: 200, contentType: '*/*' },
  params: mediaFileParamsSchema,
  query: z.object({ grant: z.string().max(300).optional() }),
});

export const createMediaLinkEndpoint = defineEndpoint({
  summary: 'Create a short-lived signed address, for a player that cannot send headers.',
  method: 'post',
  path: '/media/:id/:fileName/links',
  roles: HOUSEHOLD_ROLES,
  params: mediaFileParamsSchema,
  response: z.object({ url: z.string() }),
});

/** Returns the file's address, relative to the server. */
export function getMediaPath({ id, fileName }: MediaFile): string {
  return `/media/${id}/${fileName}`;
}

export function buildUploadPath({ mediaId, kind, targetIds, sizeBytes, offset }: UploadQuery) {
  const query = new URLSearchParams({
    mediaId,
    kind,
    targetIds: targetIds.join(','),
    sizeBytes: String(sizeBytes),
    offset: String(offset),
  });
  return `${uploadMediaEndpoint.path}?${query.toString()}`;
}

/** Throws `<kind>_empty` or `<kind>_too_large`. */
export function checkMediaSize(kind: MediaKind, sizeBytes: number): void {
  const { maxBytes } = MEDIA_KINDS[kind];
  if (sizeBytes === 0) throw new ApiError(422, `${kind}_empty`, 'sizeBytes is 0');
  if (sizeBytes <= maxBytes) return;
  throw new ApiError(413, `${kind}_too_large`, `sizeBytes ${sizeBytes} exceeds ${maxBytes}`, {
    megabytes: Math.ceil(sizeBytes / MEGABYTE),
    maxMegabytes: maxBytes / MEGABYTE,
  });
}
