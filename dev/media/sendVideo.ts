import type { RecordOf } from '@alcove/shared/contract/resources';
import { getVideoId } from '@alcove/shared/contract/videos';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Actor } from '../server/actor';
import { uploadMedia } from './uploadMedia';

const POLL_INTERVAL_MS = 50;

/** Resolves once the video is ready or has failed. */
export async function waitForPreparation(
  actor: Actor,
  videoId: string,
): Promise<RecordOf<'video'>> {
  for (;;) {
    const video = (await actor.pullRecords()).get('video', videoId);
    if (!video) throw new Error(`video ${videoId} does not exist`);
    if (video.status !== 'preparing') return video;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Uploads `file` to one frame, and resolves once it is ready or has failed. */
export async function sendVideo(actor: Actor, deviceId: string, file: Blob) {
  const { mediaId } = await uploadMedia(actor, 'video', [deviceId], file);
  return waitForPreparation(actor, getVideoId(mediaId, deviceId));
}
