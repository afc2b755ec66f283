import { z } from 'zod';
import { buildInputArguments, createVideoError, runTool } from './ffmpeg';

/** Parses ffprobe's `30000/1001` and `4:3`. An unknown ratio, such as `0/0`, is undefined. */
const ratioSchema = z
  .string()
  .transform((text) => {
    const [numerator = 0, denominator = 0] = text.split(/[/:]/).map(Number);
    return numerator > 0 && denominator > 0 ? numerator / denominator : undefined;
  })
  .optional();

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  profile: z.string().optional(),
  duration: z.coerce.number().optional(),
  nb_frames: z.coerce.number().optional(),
  disposition: z.object({ default: z.int(), attached_pic: z.int() }),
  channels: z.int().default(0),
  width: z.int().default(0),
  height: z.int().default(0),
  pix_fmt: z.string().default(''),
  field_order: z.string().default('progressive'),
  color_transfer: z.string().optional(),
  sample_aspect_ratio: ratioSchema,
  avg_frame_rate: ratioSchema,
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
export type Stream = z.infer<typeof streamSchema>;

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    format_name: z.string(),
    start_time: z.coerce.number().default(0),
    duration: z.coerce.number().optional(),
  }),
});

export interface VideoProbe {
  containerNames: string[];
  video: Stream;
  audio: Stream | undefined;
  /** Undefined when the container does not state it, as in a browser's WebM recording. */
  durationSec: number | undefined;
}

function createOpenError(stderr: string) {
  if (/\[(mp3|wav|aac|flac|amr|aiff|caf) @/.test(stderr)) {
    return createVideoError('video_sound_only', 'the file is an audio format');
  }
  if (/moov atom not found|End of file|ended prematurely|error reading header/.test(stderr)) {
    return createVideoError('video_truncated', 'the container has no complete index');
  }
  return createVideoError('video_unrecognized', 'the file is not a supported video container');
}

/** Skips cover art, and tracks that ffmpeg cannot name, such as an iPhone's spatial audio. */
function selectStream(streams: Stream[], type: 'video' | 'audio'): Stream | undefined {
  const candidates = streams.filter(
    (stream) => stream.codec_type === type && stream.codec_name && !stream.disposition.attached_pic,
  );
  return candidates.find(({ disposition }) => disposition.default) ?? candidates[0];
}

/** Reads a file's headers. Throws a 422 that names the cause when it is not a video. */
export async function probeVideo(path: string, signal: AbortSignal): Promise<VideoProbe> {
  const { failed, stdout, stderr } = await runTool(
    'ffprobe',
    ['-show_streams', '-show_format', '-of', 'json', ...buildInputArguments(path)],
    signal,
  );
  if (failed) throw createOpenError(stderr);

  const { streams, format } = probeSchema.parse(JSON.parse(stdout));
  const video = selectStream(streams, 'video');
  const audio = selectStream(streams, 'audio');
  if (!video && audio) throw createVideoError('video_sound_only', 'the file has no video stream');
  if (!video?.width || !video.height) throw createOpenError(stderr);

  const containerNames = format.format_name.split(',');
  // Matroska states its end time as its duration.
  const startSec = containerNames.includes('matroska') ? format.start_time : 0;
  const durationSec = video.duration
    ? Math.max(video.duration, audio?.duration ?? 0)
    : format.duration && format.duration - startSec;
  return { containerNames, video, audio, durationSec };
}

/** Measures the duration from the packets, for a file whose headers omit or understate it. */
export async function measureDurationSec(path: string, signal: AbortSignal): Promise<number> {
  const { stdout } = await runTool(
    'ffmpeg',
    [...buildInputArguments(path), '-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'],
    signal,
  );
  const microseconds = [...stdout.matchAll(/out_time_us=(\d+)/g)].at(-1)?.[1] ?? 0;
  return Number(microseconds) / 1_000_000;
}
