import { ApiError } from '@alcove/shared/contract/errors';
import { POSTER_FILE_NAME, VIDEO_FILE_NAME } from '@alcove/shared/contract/videos';
import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { HouseholdMedia } from '../media/mediaHandler';
import { getFileKey, getMediaPrefix, getPartPrefix } from '../media/mediaKeys';
import { findMedia } from '../media/mediaRows';
import { createStorageFullError, isDiskFullError } from '../media/mediaStore';
import { readUpload } from '../media/uploadParts';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';
import { convertVideo } from './convertVideo';
import { changeVideoStatus, type VideoUpdate } from './videoStatus';

const OUTPUT_FILE_NAMES = [VIDEO_FILE_NAME, POSTER_FILE_NAME];

/** Named after the media, so that a repeated job removes what a killed process left. */
function getWorkDirectory(mediaId: string): string {
  return join(tmpdir(), `alcove-video-${mediaId}`);
}

async function convertUpload(
  { mediaStore }: Services,
  upload: HouseholdMedia,
  signal: AbortSignal,
): Promise<VideoUpdate> {
  const directory = getWorkDirectory(upload.id);
  // Without an extension, ffmpeg can only judge the source by its content.
  const sourcePath = join(directory, 'source');
  const videoPath = join(directory, VIDEO_FILE_NAME);
  const posterPath = join(directory, POSTER_FILE_NAME);
  await mkdir(directory, { mode: 0o700 });
  try {
    await writeFile(sourcePath, readUpload(mediaStore, upload));
    const { durationSec } = await convertVideo({ sourcePath, videoPath, posterPath, signal });
    for (const fileName of OUTPUT_FILE_NAMES) {
      const file = await open(join(directory, fileName));
      await mediaStore.write(getFileKey(upload.id, fileName), file.createReadStream());
    }
    return { status: 'ready', durationSec, sizeBytes: (await stat(videoPath)).size };
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

function describeFailure({ logger }: Services, cause: unknown): VideoUpdate {
  const error = isDiskFullError(cause) ? createStorageFullError() : cause;
  const isKnown = error instanceof ApiError;
  if (!isKnown || error.status >= 500) logger.error({ error }, 'video preparation failed');
  const failure = isKnown
    ? { code: error.code, details: error.details }
    : { code: 'video_not_prepared', details: {} };
  return { status: 'failed', failure };
}

/** Converts an upload and publishes the outcome. A failed video keeps its parts for Retry. */
export async function prepareVideo(
  services: Services,
  mediaId: string,
  signals: { shutdown: AbortSignal; timeout: AbortSignal },
): Promise<void> {
  const { database, mediaStore } = services;
  await rm(getWorkDirectory(mediaId), { recursive: true, force: true });
  const upload = await findMedia(database, mediaId);
  if (upload?.status === 'preparing') {
    const signal = AbortSignal.any([signals.shutdown, signals.timeout]);
    const update = await convertUpload(services, upload, signal).catch((error: unknown) => {
      signals.shutdown.throwIfAborted();
      return describeFailure(services, error);
    });
    if (await findMedia(database, mediaId)) {
      await writeRecords(services, { householdId: upload.householdId }, (writer) =>
        changeVideoStatus(writer, mediaId, 'preparing', update),
      );
    }
  }

  // Also reached by a repeated job, which completes the clean-up of a killed one.
  const status = (await findMedia(database, mediaId))?.status;
  if (!status) await mediaStore.deletePrefix(getMediaPrefix(mediaId));
  if (status === 'ready') await mediaStore.deletePrefix(getPartPrefix(mediaId));
  if (status === 'failed') await mediaStore.delete(getFileKey(mediaId, VIDEO_FILE_NAME));
}
