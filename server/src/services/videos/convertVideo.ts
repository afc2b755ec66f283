import { MAX_VIDEO_SECONDS } from '@alcove/shared/contract/limits';
import { checkVideoDuration } from '@alcove/shared/contract/videos';
import { existsSync } from 'node:fs';
import { buildAudioArguments, buildEncodeArguments, canCopyVideo } from './codecArguments';
import { buildInputArguments, createVideoError, runTool, type ToolResult } from './ffmpeg';
import { measureDurationSec, probeVideo, type VideoProbe } from './probeVideo';

/** Admits 8K, and bounds the memory that a decoder allocates. */
const MAX_INPUT_PIXELS = 8192 * 4608;
/** Bounds the work on a file whose headers understate its duration. */
const MAX_OUTPUT_SECONDS = MAX_VIDEO_SECONDS + 2;
const DURATION_TOLERANCE_SECONDS = 1;
const TRUNCATION_PATTERN = /partial file|ended prematurely/;
/** Picks the most typical of three early frames, which avoids a black first frame. */
const POSTER_FILTER = 'framestep=8,scale=640:640:force_original_aspect_ratio=decrease,thumbnail=3';

/** Removing optional delimiters parses every packet, which finds damage without decoding. */
const REMUX_ARGUMENTS = ['-xerror', '-c:v', 'copy', '-bsf:v', 'filter_units=remove_types=9'];

interface Conversion {
  sourcePath: string;
  videoPath: string;
  posterPath: string;
  signal: AbortSignal;
}

function writeMp4(
  { sourcePath, videoPath, signal }: Conversion,
  source: VideoProbe,
  videoArguments: string[],
): Promise<ToolResult> {
  const toolArguments = [
    ['-max_pixels', String(MAX_INPUT_PIXELS), ...buildInputArguments(sourcePath)],
    ['-map', `0:${source.video.index}`, ...videoArguments, ...buildAudioArguments(source.audio)],
    ['-map_metadata', '-1', '-map_chapters', '-1', '-t', String(MAX_OUTPUT_SECONDS)],
    ['-movflags', 'faststart', '-y', videoPath],
  ];
  return runTool('ffmpeg', toolArguments.flat(), signal);
}

/** Encoding tolerates flaws that fail a strict remux, such as timestamps that are out of order. */
async function remuxOrEncode(conversion: Conversion, source: VideoProbe): Promise<ToolResult> {
  if (canCopyVideo(source)) {
    const remux = await writeMp4(conversion, source, REMUX_ARGUMENTS);
    if (!remux.failed) return remux;
  }
  return writeMp4(conversion, source, buildEncodeArguments(source.video));
}

async function writePoster({ videoPath, posterPath, signal }: Conversion): Promise<void> {
  const outputArguments = ['-vf', POSTER_FILTER, '-frames:v', '1', '-q:v', '4', posterPath];
  const toolArguments = [...buildInputArguments(videoPath), ...outputArguments];
  const { failed } = await runTool('ffmpeg', toolArguments, signal);
  if (failed || !existsSync(posterPath)) {
    throw createVideoError('video_damaged', 'no frame can be decoded');
  }
}

/** Writes an MP4 that plays everywhere, and its poster. Throws a 422 for an unusable source. */
export async function convertVideo(conversion: Conversion): Promise<{ durationSec: number }> {
  const { sourcePath, videoPath, signal } = conversion;
  const source = await probeVideo(sourcePath, signal);
  if (source.video.nb_frames === 1 && !source.audio) {
    throw createVideoError('video_unrecognized', 'the file is a still image');
  }
  const expectedDurationSec = source.durationSec ?? (await measureDurationSec(sourcePath, signal));
  checkVideoDuration(expectedDurationSec);

  const { failed, stderr } = await remuxOrEncode(conversion, source);
  if (TRUNCATION_PATTERN.test(stderr)) {
    throw createVideoError('video_truncated', 'the file ends before its last packet');
  }
  if (failed) throw createVideoError('video_damaged', 'ffmpeg cannot decode the file');

  await writePoster(conversion);
  const { video, durationSec = 0 } = await probeVideo(videoPath, signal);
  const missingSec = (source.video.duration ?? expectedDurationSec) - (video.duration ?? 0);
  // A shorter output without errors is normal: a screen recording can hold its last frame for long.
  if (stderr && missingSec > DURATION_TOLERANCE_SECONDS) {
    throw createVideoError('video_truncated', `the last ${missingSec} s cannot be decoded`);
  }
  if (durationSec > expectedDurationSec + DURATION_TOLERANCE_SECONDS) {
    checkVideoDuration(await measureDurationSec(sourcePath, signal));
  }
  return { durationSec };
}
