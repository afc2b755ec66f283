import type { RecordTrigger } from '../records/RecordWriter';
import { deleteAlbumPhotos } from './photoChanges';
import { getPhoto } from './photoQueries';

export const albumDeletionTrigger: RecordTrigger<'album'> = {
  resource: 'album',
  async run(transitions, writer) {
    for (const { id, after } of transitions) {
      if (!after) await deleteAlbumPhotos(writer, id);
    }
  },
};

/** Refuses a caption for a photo that the household does not have. */
export const photoCaptionTrigger: RecordTrigger<'photoCaption'> = {
  resource: 'photoCaption',
  async run(transitions, { transaction, householdId }) {
    for (const { id, before } of transitions) {
      if (!before) await getPhoto(transaction, householdId, id);
    }
  },
};
