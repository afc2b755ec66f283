import {
  reportPlaybackEndpoint,
  sendPlaybackCommandEndpoint,
} from '@alcove/shared/contract/playback';
import { retryVideoEndpoint } from '@alcove/shared/contract/videos';
import { publishMessage } from '../services/live/publish';
import type { Services } from '../services/services';
import { sendPlaybackCommand } from '../services/videos/playbackCommands';
import { retryVideo } from '../services/videos/videoStatus';
import { defineRoute, type Route } from './route';

export function createVideoRoutes(services: Services): Route[] {
  return [
    defineRoute(retryVideoEndpoint, ({ caller, params }) =>
      retryVideo(services, caller.householdId, params.id),
    ),
    defineRoute(sendPlaybackCommandEndpoint, ({ caller, params, body }) =>
      sendPlaybackCommand(services, caller.householdId, params.id, body),
    ),
    defineRoute(reportPlaybackEndpoint, ({ caller, body }) =>
      publishMessage(services.database, caller.householdId, {
        type: 'playbackReport',
        deviceId: caller.id,
        report: body,
      }),
    ),
  ];
}
