import { execa } from 'execa';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const H264_ARGUMENTS = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p -c:a aac';

/**
 * Runs ffmpeg with the space-separated `ffmpegArguments`, which end with the output's file name,
 * and returns that file. `input` is available under the file name `input`.
 */
export async function runFfmpeg(ffmpegArguments: string, input?: Blob): Promise<Blob> {
  const directory = await mkdtemp(join(tmpdir(), 'alcove-clip-'));
  const argumentList = ffmpegArguments.trim().split(/\s+/);
  try {
    if (input) await writeFile(join(directory, 'input'), Buffer.from(await input.arrayBuffer()));
    await execa('ffmpeg', ['-nostdin', '-v', 'error', ...argumentList], { cwd: directory });
    return new Blob([await readFile(join(directory, argumentList.at(-1) ?? ''))]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns a moving test pattern with a tone. */
export function generateClip({
  size = '320x180',
  frameRate = 30,
  durationSec = 2,
  outputArguments = H264_ARGUMENTS,
  extension = 'mp4',
} = {}): Promise<Blob> {
  return runFfmpeg(`-f lavfi -i testsrc2=s=${size}:r=${frameRate}:d=${durationSec}
    -f lavfi -i sine=r=48000:d=${durationSec} ${outputArguments} clip.${extension}`);
}
