import { getRootMeanSquare, SAMPLE_RATE } from '@alcove/display/voice/engine/audio';
import { execaSync } from 'execa';
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface Voice {
  synthesizer: 'flite' | 'espeak-ng';
  name: string;
}

export interface Room {
  name: string;
  signalToNoiseDb: number;
  soxEffects: string[];
}

export const QUIET_ROOM: Room = { name: 'quiet', signalToNoiseDb: 35, soxEffects: [] };
export const NOISY_ROOM: Room = {
  name: 'noisy',
  signalToNoiseDb: 10,
  soxEffects: ['reverb', '50'],
};

const PADDING_SECONDS = 1;
const RAW_FORMAT = ['-t', 'f32', '-c', '1', '-r', String(SAMPLE_RATE)];

function runSox(soxArguments: string[], input?: Uint8Array): Float32Array {
  // -R seeds sox's noise and dither.
  const { stdout } = execaSync('sox', ['-R', ...soxArguments], { input, encoding: 'buffer' });
  return new Float32Array(new Uint8Array(stdout).buffer);
}

const pinkNoise = runSox([
  ...RAW_FORMAT.slice(2),
  '-n',
  ...RAW_FORMAT,
  '-',
  'synth',
  '60',
  'pinknoise',
  'highpass',
  '100',
]);
const pinkNoiseLevel = getRootMeanSquare(pinkNoise);

function synthesizeWav(text: string, { synthesizer, name }: Voice): Uint8Array {
  if (synthesizer === 'espeak-ng') {
    const options = ['-v', name, '-s', '160', '--stdout', text];
    return execaSync(synthesizer, options, { encoding: 'buffer' }).stdout;
  }
  // flite writes only to files.
  const path = join(tmpdir(), `alcove-speech-${randomUUID()}.wav`);
  execaSync(synthesizer, ['-voice', name, '-t', text, '-o', path]);
  const wav = readFileSync(path);
  rmSync(path);
  return wav;
}

/** Speaks `text` in `room` at a random tempo, pitch and level, between two pauses. */
export function recordSpeech(text: string, voice: Voice, room: Room, random: () => number) {
  const pickBetween = (min: number, max: number) => min + random() * (max - min);
  const effects = [
    ...['gain', '-10', 'rate', String(SAMPLE_RATE)],
    ...['tempo', '-s', pickBetween(0.85, 1.15).toFixed(2)],
    ...['pitch', pickBetween(-150, 150).toFixed(0)],
    ...['pad', String(PADDING_SECONDS), String(PADDING_SECONDS)],
    ...room.soxEffects,
  ];
  const speech = runSox(
    ['-t', 'wav', '-', ...RAW_FORMAT, '-', ...effects],
    synthesizeWav(text, voice),
  );
  const spokenPart = speech.subarray(PADDING_SECONDS * SAMPLE_RATE, -PADDING_SECONDS * SAMPLE_RATE);

  const nominalLevel = 0.04;
  const speechGain =
    (nominalLevel * 10 ** (pickBetween(-3, 3) / 20)) / getRootMeanSquare(spokenPart);
  const noiseGain = (nominalLevel * 10 ** (-room.signalToNoiseDb / 20)) / pinkNoiseLevel;
  const noise = pinkNoise.subarray(Math.floor(pickBetween(0, pinkNoise.length - speech.length)));
  return {
    samples: speech.map((sample, index) => sample * speechGain + (noise[index] ?? 0) * noiseGain),
    speechSeconds: spokenPart.length / SAMPLE_RATE,
  };
}
