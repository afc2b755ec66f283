import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { TEXT_LIMITS } from './limits';
import { createTextSchema, idParamsSchema, idSchema } from './primitives';
import { defineResource } from './resource';
import { HOUSEHOLD_ROLES, MEMBER_ROLES } from './roles';

/** The two copies of a photo are upright and hold no metadata. */
export const FRAME_FILE_NAME = 'frame.jpg';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';
export const MAX_PHOTO_PAGE_SIZE = 1000;

const captionSchema = createTextSchema(TEXT_LIMITS.photoCaption, 0);
const CAPTION_PERMISSIONS = { create: true, update: true };

/** A caption, under its photo's id. As a record it is queued offline, merged and shown live. */
export const photoCaptionResource = defineResource({
  fields: z.object({ text: captionSchema }),
  serverFields: z.object({
    /** Kept equal to the `deviceIds` of the photo's album. */
    deviceIds: z.array(idSchema),
  }),
  initializeServerFields: () => ({ deviceIds: [] }),
  permissions: { owner: CAPTION_PERMISSIONS, member: CAPTION_PERMISSIONS },
  feature: 'albums',
  deviceTypes: ['frame'],
  recipientField: 'deviceIds',
});

const photoSchema = z.object({
  /** Also the id of its media. */
  id: idSchema,
  albumId: idSchema,
  /** The original, exactly as it was uploaded. */
  mediaUrl: z.string(),
  caption: z.string(),
  uploadedBy: idSchema,
  createdAt: z.iso.datetime(),
  /** A photo that is uploading or has failed exists only in its sender's upload queue. */
  status: z.literal('ready'),
});
export type Photo = z.infer<typeof photoSchema>;

const photoPageSchema = z.object({
  photos: z.array(photoSchema),
  /** Null on the last page. */
  nextCursor: z.int().nullable(),
});
export type PhotoPage = z.infer<typeof photoPageSchema>;

const pageQuerySchema = z.object({
  cursor: z.coerce.number<number>().int().min(0).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PHOTO_PAGE_SIZE).default(300),
});
export type PhotoPageQuery = z.output<typeof pageQuerySchema>;

export const listAlbumPhotosEndpoint = defineEndpoint({
  summary: "Read one page of an album's photos, newest first.",
  method: 'get',
  path: '/albums/:id/photos',
  roles: MEMBER_ROLES,
  params: idParamsSchema,
  query: pageQuerySchema,
  response: photoPageSchema,
});

export const listDevicePhotosEndpoint = defineEndpoint({
  ...listAlbumPhotosEndpoint,
  summary: 'Read one page of the photos that a frame shows, newest first.',
  path: '/devices/:id/photos',
  roles: HOUSEHOLD_ROLES,
});

export const setPhotoCaptionEndpoint = defineEndpoint({
  summary: "Set a photo's caption. An empty caption removes it.",
  method: 'put',
  path: '/photos/:id',
  roles: MEMBER_ROLES,
  feature: 'albums',
  params: idParamsSchema,
  body: z.object({ caption: captionSchema }),
});

export const deletePhotoEndpoint = defineEndpoint({
  summary: 'Delete a photo, its caption and its files.',
  method: 'delete',
  path: '/photos/:id',
  roles: MEMBER_ROLES,
  params: idParamsSchema,
});
