import { createSolidJpeg, sendPhoto } from '@alcove/dev/media/sendPhoto';
import {
  deletePhotoEndpoint,
  listAlbumPhotosEndpoint,
  listDevicePhotosEndpoint,
  setPhotoCaptionEndpoint,
} from '@alcove/shared/contract/photos';
import type { AccessCase } from '../support/accessCase';

const createAlbum = (owner) => owner.createRecord('album', { name: 'Summer', deviceIds: [] });
const createPhoto = async (owner) =>
  sendPhoto(owner, await createAlbum(owner), await createSolidJpeg('teal'));

export const ACCESS_CASES: AccessCase[] = [
  {
    endpoint: listAlbumPhotosEndpoint,
    buildRequest: async ({ owner }) => ({ params: { id: await createAlbum(owner) } }),
    expectedStatuses: [401, 200, 403, 404],
  },
  {
    endpoint: listDevicePhotosEndpoint,
    buildRequest: ({ wall }) => ({ params: { id: wall.id } }),
    expectedStatuses: [401, 200, 200, 404],
  },
  {
    endpoint: setPhotoCaptionEndpoint,
    buildRequest: async ({ owner }) => ({
      params: { id: await createPhoto(owner) },
      body: { caption: 'Beach day' },
    }),
    expectedStatuses: [401, 204, 403, 404],
  },
  {
    endpoint: deletePhotoEndpoint,
    buildRequest: async ({ owner }) => ({ params: { id: await createPhoto(owner) } }),
    expectedStatuses: [401, 204, 403, 404],
  },
];
