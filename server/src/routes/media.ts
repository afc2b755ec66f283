import {
  cancelUploadEndpoint,
  createMediaLinkEndpoint,
  getMediaFileEndpoint,
  uploadMediaEndpoint,
} from '@alcove/shared/contract/media';
import { HOUSEHOLD_ROLES } from '@alcove/shared/contract/roles';
import { authorizeRequest } from '../middleware/authorizeRequest';
import type { HouseholdCaller } from '../services/auth/callers';
import { checkGrant, checkMediaAccess, createSignedPath } from '../services/media/mediaAccess';
import { createMultipartReceiver } from '../services/media/multipartReceiver';
import { sendMediaFile } from '../services/media/sendMediaFile';
import { cancelUpload, receiveUpload } from '../services/media/uploads';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

export function createMediaRoutes(services: Services): Route[] {
  const { mediaStore } = services;
  return [
    defineRoute(uploadMediaEndpoint, ({ caller, query, request, response }) => {
      const receivePart = createMultipartReceiver(mediaStore, request, response);
      return receiveUpload(services, caller, query, receivePart);
    }),
    defineRoute(cancelUploadEndpoint, ({ caller, params }) =>
      cancelUpload(services, caller, params.id),
    ),
    defineRoute(getMediaFileEndpoint, async ({ params, query, request, response }) => {
      if (query.grant) {
        await checkGrant(services, params, query.grant);
      } else {
        const caller = await authorizeRequest(services, { roles: HOUSEHOLD_ROLES }, request);
        await checkMediaAccess(services, caller as HouseholdCaller, params);
      }
      await sendMediaFile(mediaStore, params, request, response);
    }),
    defineRoute(createMediaLinkEndpoint, async ({ caller, params }) => {
      await checkMediaAccess(services, caller, params);
      return { url: createSignedPath(services, caller, params) };
    }),
  ];
}
