import { createNotFoundError } from '@alcove/shared/contract/errors';
import type { DataOf } from '@alcove/shared/contract/resources';
import { changeMediaStatus } from '../media/mediaRows';
import type { RecordWriter } from '../records/RecordWriter';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';

export const PREPARE_VIDEO_QUEUE = 'prepare-video';

export type VideoUpdate = Pick<DataOf<'video'>, 'status'> & Partial<DataOf<'video'>>;

/** Updates the media and its video on every frame. Returns false unless its status was `from`. */
export async function changeVideoStatus(
  writer: RecordWriter,
  mediaId: string,
  from: VideoUpdate['status'],
  fields: VideoUpdate,
): Promise<boolean> {
  if (!(await changeMediaStatus(writer, mediaId, { from, to: fields.status }))) return false;
  const videos = await writer.list('video', { field: 'mediaId', values: [mediaId] });
  await writer.apply(videos.map(({ id }) => ({ resource: 'video', id, action: 'update', fields })));
  return true;
}

export function enqueuePreparation({ services, transaction }: RecordWriter, mediaId: string) {
  return services.jobQueue.sendInTransaction(transaction, PREPARE_VIDEO_QUEUE, { mediaId });
}

/** Does nothing unless the video has failed. */
export async function retryVideo(services: Services, householdId: string, videoId: string) {
  await writeRecords(services, { householdId }, async (writer) => {
    const video = await writer.get('video', videoId);
    if (!video) throw createNotFoundError('video', videoId);
    const update = { status: 'preparing', failure: null } as const;
    const hadFailed = await changeVideoStatus(writer, video.mediaId, 'failed', update);
    if (hadFailed) await enqueuePreparation(writer, video.mediaId);
  });
  services.jobQueue.wakeWorkers(PREPARE_VIDEO_QUEUE);
}
