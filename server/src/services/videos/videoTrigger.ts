import { createForbiddenError } from '@alcove/shared/contract/errors';
import { releaseMedia } from '../media/mediaRows';
import type { RecordTrigger, RecordWriter } from '../records/RecordWriter';

/** Releases those of `mediaIds` that no frame has a video of. */
export async function releaseUnusedMedia(writer: RecordWriter, mediaIds: string[]): Promise<void> {
  if (mediaIds.length === 0) return;
  const videos = await writer.list('video', { field: 'mediaId', values: mediaIds });
  const usedIds = new Set(videos.map(({ mediaId }) => mediaId));
  const unusedIds = mediaIds.filter((id) => !usedIds.has(id));
  await releaseMedia(writer, unusedIds);
}

export const videoTrigger: RecordTrigger<'video'> = {
  resource: 'video',
  async run(transitions, writer, caller) {
    if (
      caller?.role === 'device' &&
      transitions.some(({ after }) => after?.deviceId !== caller.id)
    ) {
      throw createForbiddenError('a device may only update its own videos');
    }
    const deletedMediaIds = transitions.flatMap(({ before, after }) =>
      before && !after ? before.mediaId : [],
    );
    await releaseUnusedMedia(writer, deletedMediaIds);
  },
};
