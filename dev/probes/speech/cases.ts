import type { Vocabulary } from '@alcove/display/voice/phrases';
import { readFileSync } from 'node:fs';
import type { Voice } from './synthesis';

/** Tune only on `tuning`. Once a voice has guided a change, it is no longer held out. */
export const VOICE_SETS: Record<string, Voice[]> = {
  tuning: [
    { synthesizer: 'flite', name: 'slt' },
    { synthesizer: 'flite', name: 'awb' },
    { synthesizer: 'espeak-ng', name: 'en-us+m3' },
  ],
  'held-out': [
    { synthesizer: 'flite', name: 'rms' },
    { synthesizer: 'flite', name: 'kal16' },
    { synthesizer: 'espeak-ng', name: 'en-us+f2' },
    { synthesizer: 'espeak-ng', name: 'en-gb' },
  ],
};

export const VOCABULARY: Vocabulary = {
  listNames: ['Shopping', 'Camping trip'],
  items: ['Maple syrup', 'Sunscreen'],
};

export const WAKE_PHRASES = Array.from({ length: 20 }, (_, index) =>
  index % 2 ? 'Hey Alcove' : 'Hey, Alcove!',
);

export const COMMANDS = [
  'next',
  'previous',
  'pause',
  'play the latest video',
  'stop',
  'louder',
  'quieter',
  'go to sleep',
  "what's on today",
  "what's on tomorrow",
  'read the camping trip list',
  'add milk',
  'add maple syrup',
  'yes',
  'cancel',
];

export const UNKNOWN_REQUESTS = [
  'tell me a joke',
  'who won the game',
  'lock the front door',
  'phone the doctor',
  'add a trombone',
  'elephant',
  'what time is it',
  'delete everything',
];

export const SIMILAR_PHRASES = [
  'Hey Alex',
  'Hey Alexa',
  'Hey Nicole',
  'Hey Calvin',
  'Hey Falco',
  'Hey, welcome home',
  'Hey, all good?',
  'They also know',
  'It is in the alcove',
  'Say hello',
];

/** Model-written household talk and broadcast speech. */
export const OTHER_SPEECH = readFileSync(new URL('otherSpeech.txt', import.meta.url), 'utf8')
  .trim()
  .split('\n');
