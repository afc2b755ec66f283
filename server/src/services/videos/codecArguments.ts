import type { Stream, VideoProbe } from './probeVideo';

const MAX_LONG_SIDE = 1920;
const MAX_SHORT_SIDE = 1080;
/** Phones record "60 fps" at a variable rate that can average slightly more. */
const MAX_COPIED_FRAME_RATE = 61;
const ENCODED_FRAME_RATE = 30;

const BT709_TAGS = ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'];

export const HABLE_TONE_MAP_FILTER =
  'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv';

/** Keyed by transfer function. HLG compresses its own highlights, so it only needs a new gamut. */
const TONE_MAP_FILTERS: Partial<Record<string, string>> = {
  'arib-std-b67': 'colorspace=all=bt709:iall=bt2020:range=tv:format=yuv420p',
  // zscale refuses frames that leave their matrix or primaries unstated.
  smpte2084: `setparams=colorspace=bt2020nc:color_primaries=bt2020,${HABLE_TONE_MAP_FILTER}`,
};

export const H264_ENCODER_ARGUMENTS = [
  ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23'],
  ['-maxrate', '12M', '-bufsize', '24M', '-pix_fmt', 'yuv420p'],
].flat();

function getToneMapFilter(video: Stream): string | undefined {
  return TONE_MAP_FILTERS[video.color_transfer ?? ''];
}

function isInterlaced(video: Stream): boolean {
  return !['progressive', 'unknown'].includes(video.field_order);
}

function getScaleFactor(width: number, height: number): number {
  const longSideFactor = MAX_LONG_SIDE / Math.max(width, height);
  return Math.min(1, longSideFactor, MAX_SHORT_SIDE / Math.min(width, height));
}

/** Returns `width:height` as displayed, with square pixels and the even sides that 4:2:0 needs. */
function getOutputSize(video: Stream): string {
  const width = video.width * (video.sample_aspect_ratio ?? 1);
  const factor = getScaleFactor(width, video.height);
  const sides = [width, video.height].map((side) => 2 * (Math.round((side * factor) / 2) || 1));
  const isSideways = video.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return (isSideways ? sides.reverse() : sides).join(':');
}

/** True when the picture already plays everywhere, so that remuxing is enough. */
export function canCopyVideo({ video, containerNames }: VideoProbe): boolean {
  return (
    containerNames.some((name) => name === 'mov' || name === 'matroska') &&
    video.codec_name === 'h264' &&
    /^(Constrained )?(Baseline|Main|High)$/.test(video.profile ?? '') &&
    /^yuvj?420p$/.test(video.pix_fmt) &&
    getScaleFactor(video.width, video.height) === 1 &&
    (video.avg_frame_rate ?? Infinity) <= MAX_COPIED_FRAME_RATE &&
    (video.sample_aspect_ratio ?? 1) === 1 &&
    !isInterlaced(video) &&
    !getToneMapFilter(video)
  );
}

/** Drops frames and scales first, so that tone mapping and encoding see the fewest pixels. */
export function buildEncodeArguments(video: Stream): string[] {
  const toneMapFilter = getToneMapFilter(video);
  const isHighFrameRate = Math.round(video.avg_frame_rate ?? Infinity) > ENCODED_FRAME_RATE;
  const filters = [
    isInterlaced(video) && 'yadif',
    isHighFrameRate && `fps=${ENCODED_FRAME_RATE}`,
    `scale=${getOutputSize(video)},setsar=1`,
    toneMapFilter,
  ];
  return [
    ['-vf', filters.filter(Boolean).join(','), '-fps_mode', 'vfr'],
    H264_ENCODER_ARGUMENTS,
    toneMapFilter ? BT709_TAGS : [],
  ].flat();
}

export function buildAudioArguments(audio: Stream | undefined): string[] {
  if (!audio) return [];
  const canCopy = audio.codec_name === 'aac' && audio.profile === 'LC' && audio.channels <= 2;
  const codec = canCopy ? ['copy'] : ['aac', '-ac', '2', '-ar', '48000', '-b:a', '160k'];
  return ['-map', `0:${audio.index}`, '-c:a', ...codec];
}
