import { z } from 'zod';
import type { PlaybackMessage } from './playback';

export const LIVE_SOCKET_PATH = '/live';
export const HEARTBEAT_INTERVAL_MS = 15_000;

/** The only message that a client sends. It keeps the token out of URLs and access logs. */
export const socketCredentialSchema = z.object({ token: z.string() });

/** Server-to-client messages. None is stored or replayed. */
export type LiveMessage =
  | { type: 'ready'; sentAtMs: number }
  | { type: 'heartbeat'; sentAtMs: number }
  | { type: 'revision'; revision: number }
  | { type: 'entitlement' }
  | { type: 'assistantHistory'; deviceId: string }
  | PlaybackMessage;
