import { createNotFoundError } from '@alcove/shared/contract/errors';
import { getMediaPath } from '@alcove/shared/contract/media';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { getVideoId, POSTER_FILE_NAME, VIDEO_FILE_NAME } from '@alcove/shared/contract/videos';
import { commitUpload } from '../media/commitUpload';
import type { HouseholdMedia, MediaHandler } from '../media/mediaHandler';
import { readRecord, readRecords } from '../records/readRecords';
import type { ServerChange } from '../records/RecordWriter';
import { enqueuePreparation, PREPARE_VIDEO_QUEUE } from './videoStatus';
import { releaseUnusedMedia } from './videoTrigger';

/** A frame that is removed during the upload is left out, and the others still get the video. */
function selectFrames(devices: readonly RecordOf<'device'>[], deviceIds: string[]) {
  const frames = devices.filter(({ id, type }) => type === 'frame' && deviceIds.includes(id));
  if (frames.length === 0) throw createNotFoundError('device', deviceIds.join(','));
  return frames;
}

function buildCreation(upload: HouseholdMedia, deviceId: string): ServerChange {
  return {
    resource: 'video',
    id: getVideoId(upload.id, deviceId),
    action: 'create',
    fields: {
      deviceId,
      mediaId: upload.id,
      mediaUrl: getMediaPath({ id: upload.id, fileName: VIDEO_FILE_NAME }),
      posterUrl: getMediaPath({ id: upload.id, fileName: POSTER_FILE_NAME }),
      uploadedBy: upload.uploadedBy,
      createdAt: upload.updatedAt.toISOString(),
      status: 'preparing',
      failure: null,
      sizeBytes: upload.sizeBytes,
      durationSec: null,
      delivery: 'pending',
      playbackFailure: null,
    },
  };
}

export const videoHandler: MediaHandler = {
  mainFileName: VIDEO_FILE_NAME,

  async checkTargets({ database }, householdId, deviceIds) {
    const records = await readRecords(database, householdId, ['device']);
    selectFrames(records.list('device'), deviceIds);
  },

  async acceptUpload(services, upload, deviceIds) {
    await commitUpload(services, upload, 'preparing', async (writer) => {
      const frames = selectFrames(await writer.list('device'), deviceIds);
      await writer.apply(frames.map(({ id }) => buildCreation(upload, id)));
      // A repeated upload of a deleted video creates nothing.
      await releaseUnusedMedia(writer, [upload.id]);
      await enqueuePreparation(writer, upload.id);
    });
    services.jobQueue.wakeWorkers(PREPARE_VIDEO_QUEUE);
  },

  async deleteRecords(writer, mediaId) {
    const videos = await writer.list('video', { field: 'mediaId', values: [mediaId] });
    await writer.apply(videos.map(({ id }) => ({ resource: 'video', id, action: 'delete' })));
  },

  async isShownOnDevice({ database }, { id, householdId }, deviceId) {
    const video = await readRecord(database, householdId, 'video', getVideoId(id, deviceId));
    return video !== undefined;
  },
};
