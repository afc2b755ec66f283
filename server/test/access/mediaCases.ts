import { generateClip } from '@alcove/dev/media/generateClip';
import { sendVideo } from '@alcove/dev/media/sendVideo';
import { createUploadBody, uploadPart } from '@alcove/dev/media/uploadMedia';
import {
  cancelUploadEndpoint,
  createMediaLinkEndpoint,
  getMediaFileEndpoint,
  MIN_UPLOAD_PART_BYTES,
  uploadMediaEndpoint,
} from '@alcove/shared/contract/media';
import {
  reportPlaybackEndpoint,
  sendPlaybackCommandEndpoint,
} from '@alcove/shared/contract/playback';
import { retryVideoEndpoint, VIDEO_FILE_NAME } from '@alcove/shared/contract/videos';
import { randomUUID } from 'node:crypto';
import { markDeviceOnline } from '../../src/services/devices/presence';
import type { AccessCase } from '../support/accessCase';

const PART = new Blob([new Uint8Array(MIN_UPLOAD_PART_BYTES)]);

let clip: Promise<Blob>;

async function createVideo({ owner, wall }) {
  return sendVideo(owner, wall.id, await (clip ??= generateClip({ durationSec: 0.2 })));
}

function buildUploadQuery(wall) {
  const sizeBytes = 2 * PART.size;
  return { mediaId: randomUUID(), kind: 'video', targetIds: [wall.id], sizeBytes, offset: 0 };
}

async function buildFileRequest(household) {
  return { params: { id: (await createVideo(household)).mediaId, fileName: VIDEO_FILE_NAME } };
}

export const ACCESS_CASES: AccessCase[] = [
  {
    endpoint: uploadMediaEndpoint,
    buildRequest: ({ wall }) => ({ query: buildUploadQuery(wall), body: createUploadBody(PART) }),
    expectedStatuses: [401, 200, 403, 404],
  },
  {
    endpoint: cancelUploadEndpoint,
    async buildRequest({ member, wall }) {
      const query = buildUploadQuery(wall);
      await uploadPart(member, query, PART);
      return { params: { id: query.mediaId } };
    },
    expectedStatuses: [401, 204, 403, 404],
  },
  {
    endpoint: getMediaFileEndpoint,
    buildRequest: buildFileRequest,
    expectedStatuses: [401, 200, 200, 404],
  },
  {
    endpoint: createMediaLinkEndpoint,
    buildRequest: buildFileRequest,
    expectedStatuses: [401, 200, 200, 404],
  },
  {
    endpoint: retryVideoEndpoint,
    buildRequest: async (household) => ({ params: { id: (await createVideo(household)).id } }),
    expectedStatuses: [401, 204, 403, 404],
  },
  {
    endpoint: sendPlaybackCommandEndpoint,
    async buildRequest({ server, owner, wall }) {
      const { id: videoId } = await createVideo({ owner, wall });
      await markDeviceOnline(server.services, { ...wall, connectionId: randomUUID() });
      return { params: { id: wall.id }, body: { action: 'play', videoId } };
    },
    expectedStatuses: [401, 204, 403, 404],
  },
  {
    endpoint: reportPlaybackEndpoint,
    buildRequest: () => ({
      body: { videoId: 'video', state: 'playing', failure: null, positionSec: 1, sound: 'on' },
    }),
    expectedStatuses: [401, 403, 204, 403],
  },
];
