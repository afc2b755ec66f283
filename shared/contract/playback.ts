import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { idParamsSchema, idSchema } from './primitives';
import { MEMBER_ROLES } from './roles';

/** A frame discards a command that took longer than this to reach it. */
export const PLAYBACK_COMMAND_TTL_MS = 5000;
/** A frame reports this often while a requested video is open, and on every change. */
export const PLAYBACK_REPORT_INTERVAL_MS = 1000;

/** Every command names its video, so that none can affect a video that replaced it. */
const playbackCommandSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.enum(['play', 'pause', 'resume', 'stop', 'mute', 'unmute']),
    videoId: idSchema,
  }),
  z.object({ action: z.literal('seek'), videoId: idSchema, positionSec: z.number().min(0) }),
]);
export type PlaybackCommand = z.infer<typeof playbackCommandSchema>;

export const playbackFailureSchema = z.enum(['stalled', 'undecodable', 'unavailable']);
export type PlaybackFailure = z.infer<typeof playbackFailureSchema>;

const playbackReportSchema = z.object({
  videoId: idSchema,
  state: z.enum(['loading', 'playing', 'paused', 'ended', 'stopped', 'failed']),
  failure: playbackFailureSchema.nullable(),
  positionSec: z.number().min(0),
  /** `blocked` means that the browser refused to play with sound, so the video plays muted. */
  sound: z.enum(['on', 'muted', 'blocked']),
});
export type PlaybackReport = z.infer<typeof playbackReportSchema>;

export type PlaybackMessage =
  | { type: 'playbackCommand'; command: PlaybackCommand; sentAtMs: number }
  | { type: 'playbackReport'; deviceId: string; report: PlaybackReport };

export const sendPlaybackCommandEndpoint = defineEndpoint({
  summary: 'Relay a command to a frame that is online. It is never stored.',
  method: 'post',
  path: '/devices/:id/playback',
  roles: MEMBER_ROLES,
  feature: 'videos',
  params: idParamsSchema,
  body: playbackCommandSchema,
});

export const reportPlaybackEndpoint = defineEndpoint({
  summary: "Relay this frame's playback state to the household's phones.",
  method: 'put',
  path: '/device/playback',
  roles: ['device'],
  body: playbackReportSchema,
});

export function isPlaybackFinished(state: PlaybackReport['state']): boolean {
  return state === 'ended' || state === 'stopped' || state === 'failed';
}
