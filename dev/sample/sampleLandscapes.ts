import sharp from 'sharp';

export interface Landscape {
  /** Top, middle and horizon. */
  skyColors: [string, string, string];
  landColor: string;
  terrain: 'peaks' | 'hills';
  foreground: 'water' | 'pines' | 'none';
  isPortrait?: boolean;
}

const RIDGE_COUNT = 4;
const PINE_COUNT = 34;

/** Returns a repeatable value in [0, 1). */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Sums waves of rising frequency into a height of roughly -1 to 1. */
function getRidgeHeight(x: number, seed: number, terrain: Landscape['terrain']): number {
  const frequencies = terrain === 'peaks' ? [1, 2.3, 5.1, 11.7, 23] : [0.8, 1.9];
  return frequencies.reduce((height, frequency) => {
    const wave = Math.sin((x / 210) * frequency + getNoise(seed + frequency) * 2 * Math.PI);
    return height + (0.5 * (terrain === 'peaks' ? Math.asin(wave) : wave * 0.6)) / frequency;
  }, 0);
}

function drawRidges(landscape: Landscape, seed: number, width: number, horizonY: number): string {
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => {
    const distance = RIDGE_COUNT - index;
    const points = Array.from({ length: width / 8 + 1 }, (_, step) => {
      const height = getRidgeHeight(step * 8, seed * 7 + index, landscape.terrain);
      return `${step * 8},${horizonY - distance * (95 + 42 * height)}`;
    });
    const outline = `0,${horizonY} ${points.join(' ')} ${width},${horizonY}`;
    // The sky's colour shows through the distant ridges as haze.
    return `<polygon points="${outline}" fill="${landscape.skyColors[1]}"/>
      <polygon points="${outline}" fill="url(#land)" opacity="${1.2 - distance * 0.22}"/>`;
  });
  return ridges.join('');
}

function drawPines(seed: number, width: number, height: number): string {
  const pines = Array.from({ length: PINE_COUNT }, (_, index) => {
    const x = ((index + getNoise(seed + index)) / PINE_COUNT) * width;
    const scale = 0.9 + getNoise(seed - index) + 9 * (x / width - 0.5) ** 2;
    return `<path transform="translate(${x} ${height}) scale(${scale})"
      d="M0-130 12-96H6L20-64H11L28-32H16L36 0H-36L-16-32H-28L-11-64H-20L-6-96H-12Z"/>`;
  });
  return `<g fill="#0D1B22">${pines.join('')}</g>`;
}

function drawWater(color: string, width: number, horizonY: number): string {
  return `<use href="#scenery" transform="translate(0 ${horizonY * 1.7}) scale(1 -0.7)"/>
    <rect y="${horizonY}" width="100%" height="100%" fill="${color}" opacity="0.4"/>
    <g transform="translate(${width * 0.42} ${horizonY + 130})">
      <path d="M0-190V-12H-95ZM10-150 80-12H10Z" fill="#FFF8EC"/>
      <path d="M-100 0H90L62 28H-76Z" fill="#1B2430"/>
    </g>`;
}

/** Draws `landscape` as a JPEG. `seed` varies the ridges, the trees and the sun's position. */
export function drawLandscape(landscape: Landscape, seed: number): Promise<Buffer> {
  const { skyColors, landColor, foreground, isPortrait } = landscape;
  const [width, height] = isPortrait ? [1200, 1600] : [1920, 1200];
  const horizonY = foreground === 'water' ? height * 0.72 : height;
  const sun = `cx="${width * (0.3 + 0.4 * getNoise(seed))}" cy="${horizonY - 560}"`;
  const skyStops = skyColors.map(
    (color, index) => `<stop offset="${index * 0.36}" stop-color="${color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1">${skyStops.join('')}</linearGradient>
    <linearGradient id="land" x2="0" y2="1">
      <stop stop-color="${landColor}"/><stop offset="1" stop-color="${landColor}" stop-opacity="0.7"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#FFF3D6" stop-opacity="0.7"/><stop offset="1" stop-color="#FFF3D6" stop-opacity="0"/>
    </radialGradient>
    <g id="scenery">
      <rect width="100%" height="${horizonY}" fill="url(#sky)"/>
      <circle ${sun} r="440" fill="url(#glow)"/><circle ${sun} r="95" fill="#FFF8E7"/>
      ${drawRidges(landscape, seed, width, horizonY)}
    </g>
    ${foreground === 'water' ? drawWater(skyColors[0], width, horizonY) : ''}
    ${foreground === 'pines' ? drawPines(seed, width, height) : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
