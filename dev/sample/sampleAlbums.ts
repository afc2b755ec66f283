import { buildCaptionChanges } from '@alcove/shared/photos/captions';
import { sendPhoto } from '../media/sendPhoto';
import type { SampleFamily } from './sampleFamily';
import { drawLandscape, type Landscape } from './sampleLandscapes';

const PALETTES = {
  sunset: { skyColors: ['#43398A', '#E8697D', '#FFC48C'], landColor: '#33204F' },
  dawn: { skyColors: ['#6FA3D8', '#F3C9CB', '#FFE9C9'], landColor: '#2F4B7C' },
  noon: { skyColors: ['#1E88D2', '#86CFF0', '#E4F6F3'], landColor: '#0B5563' },
  meadow: { skyColors: ['#4FB0DE', '#BDE7EE', '#F4F5C4'], landColor: '#2B7A3D' },
  desert: { skyColors: ['#E2683C', '#F7A95B', '#FFE0A3'], landColor: '#8C2F1B' },
  night: { skyColors: ['#0B1437', '#27408B', '#8FA8DA'], landColor: '#101B45' },
} satisfies Record<string, Pick<Landscape, 'skyColors' | 'landColor'>>;

const ALBUMS: Record<string, (Landscape & { caption?: string })[]> = {
  'Road trip': [
    {
      ...PALETTES.meadow,
      terrain: 'hills',
      foreground: 'none',
      caption: 'On the way to Grandma’s',
    },
    { ...PALETTES.desert, terrain: 'peaks', foreground: 'none', isPortrait: true },
    { ...PALETTES.desert, terrain: 'hills', foreground: 'none', caption: 'The Painted Hills' },
  ],
  Camping: [
    { ...PALETTES.night, terrain: 'peaks', foreground: 'pines', caption: 'Way past bedtime' },
    { ...PALETTES.meadow, terrain: 'peaks', foreground: 'pines', isPortrait: true },
    { ...PALETTES.dawn, terrain: 'peaks', foreground: 'pines', caption: 'Leo’s first summit' },
  ],
  'Summer at the lake': [
    { ...PALETTES.dawn, terrain: 'hills', foreground: 'water' },
    { ...PALETTES.noon, terrain: 'peaks', foreground: 'water', caption: 'Sam takes the helm' },
    {
      ...PALETTES.sunset,
      terrain: 'peaks',
      foreground: 'water',
      caption: 'One last sail before dinner',
    },
  ],
};

export async function seedAlbums({ owner, frameId }: SampleFamily): Promise<void> {
  let seed = 0;
  for (const [name, landscapes] of Object.entries(ALBUMS)) {
    const albumId = await owner.createRecord('album', { name, deviceIds: [frameId] });
    for (const { caption, ...landscape } of landscapes) {
      seed += 1;
      const photoId = await sendPhoto(owner, albumId, await drawLandscape(landscape, seed));
      if (caption) await owner.submitChanges(buildCaptionChanges(photoId, caption));
    }
  }
}
