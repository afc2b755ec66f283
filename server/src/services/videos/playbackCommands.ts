import { ApiError, createNotFoundError } from '@alcove/shared/contract/errors';
import type { PlaybackCommand } from '@alcove/shared/contract/playback';
import { publishMessage } from '../live/publish';
import { readRecord } from '../records/readRecords';
import type { Services } from '../services';

/** Relays `command` to the frame's open socket. Nothing is stored, so nothing can fire later. */
export async function sendPlaybackCommand(
  { database, clock }: Services,
  householdId: string,
  deviceId: string,
  command: PlaybackCommand,
): Promise<void> {
  const [device, video] = await Promise.all([
    readRecord(database, householdId, 'device', deviceId),
    readRecord(database, householdId, 'video', command.videoId),
  ]);
  if (!device) throw createNotFoundError('device', deviceId);
  if (video?.deviceId !== deviceId) throw createNotFoundError('video', command.videoId);
  if (video.status !== 'ready') {
    throw new ApiError(409, 'video_not_ready', `video ${video.id} has status ${video.status}`);
  }
  if (!device.online) {
    throw new ApiError(409, 'frame_offline', `device ${deviceId} is offline`, {
      name: device.name,
    });
  }
  const message = { type: 'playbackCommand', command, sentAtMs: clock.now() } as const;
  await publishMessage(database, householdId, message, deviceId);
}
