import { generateClip, H264_ARGUMENTS, runFfmpeg } from '@alcove/dev/media/generateClip';
import { execa } from 'execa';
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';
import { convertVideo } from '../src/services/videos/convertVideo';
import { probeVideo } from '../src/services/videos/probeVideo';

const HEVC_ARGUMENTS = '-c:v libx265 -preset ultrafast -x265-params log-level=error -c:a aac';
const WEBM_ARGUMENTS = '-c:v libvpx -deadline realtime -c:a libopus';
/** The first five entries of an MP4 track matrix that turns the picture 90 degrees clockwise. */
const CLOCKWISE_MATRIX = [0, 0x10000, 0, -0x10000, 0];
const TRACK_MATRIX_OFFSET = 44;

const { signal } = new AbortController();
const rootDirectory = await mkdtemp(join(tmpdir(), 'alcove-conversion-'));
after(() => rm(rootDirectory, { recursive: true }));

async function convertClip(clip: Blob) {
  const directory = await mkdtemp(join(rootDirectory, 'clip-'));
  const [sourcePath, videoPath, posterPath] = ['source', 'video.mp4', 'poster.jpg'].map((name) =>
    join(directory, name),
  );
  await writeFile(sourcePath, clip.stream());
  await convertVideo({ sourcePath, videoPath, posterPath, signal });
  return { sourcePath, videoPath, posterPath, ...(await probeVideo(videoPath, signal)) };
}

async function hashVideoPackets(path: string): Promise<string> {
  return (await execa('ffmpeg', ['-i', path, '-map', '0:v', '-c', 'copy', '-f', 'md5', '-']))
    .stdout;
}

/** Stores a portrait picture on its side, as phones do. Shown upright, its top half is white. */
async function generateSidewaysClip(codecArguments: string): Promise<Blob> {
  const filter = 'drawbox=c=black:t=fill,drawbox=w=iw/2:c=white:t=fill';
  const clip = await generateClip({ outputArguments: `-vf ${filter} ${codecArguments} -an` });
  const bytes = Buffer.from(await clip.arrayBuffer());
  const matrixOffset = bytes.lastIndexOf('tkhd') + TRACK_MATRIX_OFFSET;
  CLOCKWISE_MATRIX.forEach((value, index) => bytes.writeInt32BE(value, matrixOffset + 4 * index));
  return new Blob([bytes]);
}

async function generateTruncatedClip(options): Promise<Blob> {
  const clip = await generateClip(options);
  return clip.slice(0, Math.floor(clip.size * 0.7));
}

async function generateZeroFilledClip(): Promise<Blob> {
  const outputArguments = `${H264_ARGUMENTS} -movflags faststart`;
  const clip = await generateClip({ outputArguments, durationSec: 4 });
  return new Blob([Buffer.from(await clip.arrayBuffer()).fill(0, Math.floor(clip.size / 2))]);
}

const REFUSALS = {
  'an MP4 cut before its index': ['video_truncated', () => generateTruncatedClip({})],
  'an MP4 cut after its index': [
    'video_truncated',
    () => generateTruncatedClip({ outputArguments: `${H264_ARGUMENTS} -movflags faststart` }),
  ],
  'an unfinished download that ends in zeros': ['video_truncated', generateZeroFilledClip],
  'a cut WebM': [
    'video_truncated',
    () => generateTruncatedClip({ outputArguments: WEBM_ARGUMENTS, extension: 'webm' }),
  ],
  'an MP4 without a picture': ['video_sound_only', () => generateClip({ outputArguments: '-vn' })],
  'a song with cover art': [
    'video_sound_only',
    () =>
      generateClip({ frameRate: 0.5, outputArguments: '-c:v mjpeg -disposition:v attached_pic' }),
  ],
  'a WAV recording': ['video_sound_only', () => runFfmpeg('-f lavfi -i sine=d=1 sound.wav')],
  'a photo': ['video_unrecognized', () => runFfmpeg('-f lavfi -i testsrc2 -frames:v 1 photo.jpg')],
  'a text file': ['video_unrecognized', () => new Blob(['Milk, eggs and bread'])],
  'a playlist': ['video_unrecognized', () => new Blob(['ffconcat version 1.0\nfile other.mp4\n'])],
};

describe('convertVideo', { concurrency: 2 }, () => {
  test('ordinary H.264 is remuxed without touching its picture', async () => {
    const { sourcePath, videoPath } = await convertClip(await generateClip());
    assert.equal(await hashVideoPackets(videoPath), await hashVideoPackets(sourcePath));
  });

  test('the index comes before the media data', async () => {
    const bytes = await readFile((await convertClip(await generateClip())).videoPath);
    assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
  });

  test('the location is removed', async () => {
    const tag = '-movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709';
    const clip = await generateClip({
      outputArguments: `${H264_ARGUMENTS} ${tag}=+45.5231-122.6765/`,
    });
    assert.ok((await clip.text()).includes('45.5231'));
    assert.ok(!(await readFile((await convertClip(clip)).videoPath)).includes('45.5231'));
  });

  for (const [codec, codecArguments] of Object.entries({
    'H.264': H264_ARGUMENTS,
    HEVC: HEVC_ARGUMENTS,
  })) {
    test(`sideways ${codec} is shown upright`, async () => {
      const { posterPath } = await convertClip(await generateSidewaysClip(codecArguments));
      const { data, info } = await sharp(posterPath)
        .greyscale()
        .raw()
        .toBuffer({ resolveWithObject: true });
      assert.deepEqual([info.width, info.height], [360, 640]);
      assert.ok(data[info.width - 1] > 200 && data.at(-info.width) < 50);
    });
  }

  for (const transfer of ['arib-std-b67', 'smpte2084']) {
    test(`10-bit HDR with transfer ${transfer} becomes 8-bit BT.709 H.264`, async () => {
      const tags = `-colorspace bt2020nc -color_primaries bt2020 -color_trc ${transfer}`;
      const outputArguments = `${HEVC_ARGUMENTS} -pix_fmt yuv420p10le ${tags}`;
      const { video } = await convertClip(
        await generateClip({ outputArguments, durationSec: 0.5 }),
      );
      assert.deepEqual(
        [video.codec_name, video.pix_fmt, video.color_transfer],
        ['h264', 'yuv420p', 'bt709'],
      );
    });
  }

  test('a picture above 1080p is scaled down in proportion', async () => {
    const { video } = await convertClip(
      await generateClip({ size: '1440x2560', durationSec: 0.1 }),
    );
    assert.deepEqual([video.width, video.height], [1080, 1920]);
  });

  test('a WebM recording that states no duration becomes H.264 with AAC', async () => {
    const clip = await generateClip({
      outputArguments: `${WEBM_ARGUMENTS} -live 1`,
      extension: 'webm',
    });
    const { video, audio } = await convertClip(clip);
    assert.deepEqual([video.codec_name, audio.codec_name], ['h264', 'aac']);
  });

  test('a Matroska clip whose timestamps start late keeps its own duration', async () => {
    const outputArguments = `${H264_ARGUMENTS} -output_ts_offset 100`;
    const { durationSec } = await convertClip(
      await generateClip({ outputArguments, extension: 'mkv' }),
    );
    assert.equal(Math.round(durationSec), 2);
  });

  const longClipOptions = { size: '64x36', frameRate: 5, outputArguments: `${H264_ARGUMENTS} -an` };

  test('a duration that rounds to 60 s is accepted', async () => {
    const { durationSec } = await convertClip(
      await generateClip({ ...longClipOptions, durationSec: 60.4 }),
    );
    assert.equal(durationSec, 60.4);
  });

  test('a longer clip is refused with its own duration', async () => {
    await assert.rejects(convertClip(await generateClip({ ...longClipOptions, durationSec: 83 })), {
      code: 'video_too_long',
      details: { duration: '1:23', maxSeconds: 60 },
    });
  });

  for (const [description, [code, createFile]] of Object.entries(REFUSALS)) {
    test(`${description} is refused as ${code}`, async () => {
      await assert.rejects(convertClip(await createFile()), { code });
    });
  }
});
