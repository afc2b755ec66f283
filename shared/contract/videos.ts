import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { ApiError, errorBodySchema } from './errors';
import { MAX_VIDEO_SECONDS } from './limits';
import { playbackFailureSchema } from './playback';
import { idParamsSchema, idSchema } from './primitives';
import { defineResource } from './resource';
import { MEMBER_ROLES } from './roles';

export const VIDEO_FILE_NAME = 'video.mp4';
export const POSTER_FILE_NAME = 'poster.jpg';

/** One upload on one frame. The upload creates it, and only that frame updates it. */
export const videoResource = defineResource({
  fields: z.object({
    /** `streamed` means that the video does not fit in the frame's cache. */
    delivery: z.enum(['pending', 'cached', 'streamed']),
    /** Why the frame skipped the video the last time that it was due. */
    playbackFailure: playbackFailureSchema.nullable(),
  }),
  serverFields: z.object({
    deviceId: idSchema,
    mediaId: z.uuid(),
    mediaUrl: z.string(),
    posterUrl: z.string(),
    uploadedBy: idSchema,
    createdAt: z.iso.datetime(),
    status: z.enum(['preparing', 'ready', 'failed']),
    failure: errorBodySchema.shape.error.omit({ message: true }).nullable(),
    /** Of the upload until the video is ready, then of the prepared file. */
    sizeBytes: z.int(),
    /** Null until the video is ready. */
    durationSec: z.number().nullable(),
  }),
  permissions: { owner: { delete: true }, member: { delete: true }, device: { update: true } },
  deviceTypes: ['frame'],
  recipientField: 'deviceId',
  references: { deviceId: { resource: 'device', onDelete: 'cascade' } },
});

export const retryVideoEndpoint = defineEndpoint({
  summary: 'Prepare a failed video again from its stored upload.',
  method: 'post',
  path: '/videos/:id/retry',
  roles: MEMBER_ROLES,
  feature: 'videos',
  params: idParamsSchema,
});

export function getVideoId(mediaId: string, deviceId: string): string {
  return `${mediaId}_${deviceId}`;
}

/** Formats as `m:ss`, rounded as a phone's gallery rounds it. */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Throws `video_too_long`. A duration that rounds to the limit is accepted. */
export function checkVideoDuration(durationSec: number): void {
  if (Math.round(durationSec) <= MAX_VIDEO_SECONDS) return;
  const message = `duration ${durationSec} s exceeds ${MAX_VIDEO_SECONDS} s`;
  throw new ApiError(422, 'video_too_long', message, {
    duration: formatDuration(durationSec),
    maxSeconds: MAX_VIDEO_SECONDS,
  });
}
