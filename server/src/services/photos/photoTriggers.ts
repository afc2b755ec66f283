import { isDeepStrictEqual } from 'node:util';
import type { RecordTrigger } from '../records/RecordWriter';
import { copyDevicesToCaptions, deleteAlbumPhotos } from './photoChanges';
import { getPhoto } from './photoQueries';

/** Applies an album's deletion to its photos, and a change of its frames to their captions. */
export const albumTrigger: RecordTrigger<'album'> = {
  resource: 'album',
  async run(transitions, writer) {
    for (const { id, before, after } of transitions) {
      if (!after) {
        await deleteAlbumPhotos(writer, id);
      } else if (before && !isDeepStrictEqual(before.deviceIds, after.deviceIds)) {
        await copyDevicesToCaptions(writer, after);
      }
    }
  },
};

/** Gives a new caption its album's frames. Refuses it when the household has no such photo. */
export const photoCaptionTrigger: RecordTrigger<'photoCaption'> = {
  resource: 'photoCaption',
  async run(transitions, writer) {
    for (const { id, before } of transitions) {
      if (before) continue;
      const { albumId } = await getPhoto(writer.transaction, writer.householdId, id);
      const fields = { deviceIds: (await writer.get('album', albumId))?.deviceIds ?? [] };
      await writer.apply([{ resource: 'photoCaption', id, action: 'update', fields }]);
    }
  },
};
