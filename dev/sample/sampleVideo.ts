import sharp from 'sharp';
import which from 'which';
import { runFfmpeg } from '../media/generateClip';
import { sendVideo } from '../media/sendVideo';
import type { SampleFamily } from './sampleFamily';

const WIDTH = 1280;
const HEIGHT = 720;
const FRAME_RATE = 24;
const CYCLE_SECONDS = 3;

function drawWave(phase: number, level: number, wavelength: number, color: string): string {
  const points = Array.from({ length: WIDTH / 10 + 1 }, (_, index) => {
    const x = index * 10;
    return `${x},${level + (wavelength / 32) * Math.sin((2 * Math.PI * x) / wavelength + phase)}`;
  });
  return `<polygon fill="${color}" points="0,${HEIGHT} ${points.join(' ')} ${WIDTH},${HEIGHT}"/>`;
}

/** Draws a sailing boat at sunset. The scene repeats when `phase` has advanced by 2π. */
function drawScene(phase: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#35407d"/><stop offset=".4" stop-color="#e07a6b"/>
      <stop offset=".65" stop-color="#ffd08a"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="860" cy="420" r="96" fill="#fff1c9"/>
    ${drawWave(phase, 465, 150, '#6a86b0')}
    ${drawWave(-phase, 515, 260, '#436a9b')}
    <g transform="translate(470 ${548 + 9 * Math.sin(phase)}) rotate(${4 * Math.cos(phase)})">
      <path d="M-4-300h7V0h-7z" fill="#3a2a33"/>
      <path d="M-12-285Q-40-140-135-42H-12z" fill="#fff6e8"/>
      <path d="M11-255Q105-150 118-42H11z" fill="#d9483b"/>
      <path d="M-155-26h320Q135 30 90 46h-200z" fill="#3a2a33"/>
    </g>
    ${drawWave(phase, 574, 470, '#2b5080')}
    ${drawWave(-phase, 650, 640, '#1a3660')}
  </svg>`;
}

/** Does nothing without ffmpeg. */
export async function seedVideo({ member, frameId }: SampleFamily): Promise<void> {
  if (!(await which('ffmpeg', { nothrow: true }))) return;
  const frameCount = FRAME_RATE * CYCLE_SECONDS;
  const images = await Promise.all(
    Array.from({ length: frameCount }, async (_, index) => {
      const scene = Buffer.from(drawScene((2 * Math.PI * index) / frameCount));
      return new Uint8Array(await sharp(scene).jpeg({ quality: 95 }).toBuffer());
    }),
  );
  const clip = await runFfmpeg(
    `-f mjpeg -framerate ${FRAME_RATE} -i input
    -f lavfi -i anoisesrc=c=brown:a=0.3:d=${2 * CYCLE_SECONDS},tremolo=f=${1 / CYCLE_SECONDS}:d=0.7
    -c:v libx264 -preset veryfast -pix_fmt yuv420p -c:a aac sailing.mp4`,
    new Blob([...images, ...images]),
  );
  await sendVideo(member, frameId, clip);
}
