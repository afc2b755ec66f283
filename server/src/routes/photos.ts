import { createForbiddenError } from '@alcove/shared/contract/errors';
import {
  deletePhotoEndpoint,
  listAlbumPhotosEndpoint,
  listDevicePhotosEndpoint,
  setPhotoCaptionEndpoint,
} from '@alcove/shared/contract/photos';
import { buildCaptionChanges } from '@alcove/shared/photos/captions';
import { deletePhoto } from '../services/photos/photoChanges';
import { getPhoto, readPhotoPage } from '../services/photos/photoQueries';
import { applyClientChanges } from '../services/records/clientChanges';
import { writeRecords } from '../services/records/writeRecords';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

export function createPhotoRoutes(services: Services): Route[] {
  const { database } = services;
  return [
    defineRoute(listAlbumPhotosEndpoint, ({ caller, params: { id }, query }) =>
      readPhotoPage(database, caller.householdId, { type: 'album', id }, query),
    ),
    defineRoute(listDevicePhotosEndpoint, ({ caller, params: { id }, query }) => {
      if (caller.role === 'device' && caller.id !== id) {
        throw createForbiddenError('a device may only list its own photos');
      }
      return readPhotoPage(database, caller.householdId, { type: 'device', id }, query);
    }),
    defineRoute(setPhotoCaptionEndpoint, ({ caller, params: { id }, body: { caption } }) => {
      const { householdId, id: actorId } = caller;
      return writeRecords(services, { householdId, actorId }, async (writer) => {
        await getPhoto(writer.transaction, householdId, id);
        await applyClientChanges(writer, caller, buildCaptionChanges(id, caption));
      });
    }),
    defineRoute(deletePhotoEndpoint, ({ caller: { householdId, id: actorId }, params }) =>
      writeRecords(services, { householdId, actorId }, (writer) => deletePhoto(writer, params.id)),
    ),
  ];
}
