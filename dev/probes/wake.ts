// Measures the frame's recogniser on synthetic speech. Needs flite, espeak-ng and sox.
// Usage: npm run probe:wake -- [held-out | tuning]
import { MODEL_DIRECTORY } from '@alcove/display/speechModelPlugin';
import { Recognizer } from '@alcove/display/voice/engine/Recognizer';
import seedrandom from 'seedrandom';
import {
  COMMANDS,
  OTHER_SPEECH,
  SIMILAR_PHRASES,
  UNKNOWN_REQUESTS,
  VOCABULARY,
  VOICE_SETS,
  WAKE_PHRASES,
} from './speech/cases';
import { recognizeRecording } from './speech/recognizeRecording';
import { NOISY_ROOM, QUIET_ROOM, recordSpeech, type Room, type Voice } from './speech/synthesis';

const ROOMS = [QUIET_ROOM, NOISY_ROOM];

const [setName = 'held-out'] = process.argv.slice(2);
const voices = VOICE_SETS[setName];
if (!voices)
  throw new Error(`voice set ${setName} is not one of ${Object.keys(VOICE_SETS).join(', ')}`);

const random = seedrandom(setName);
const recognizer = await Recognizer.load(MODEL_DIRECTORY);
recognizer.setVocabulary(VOCABULARY);

function runTrial(text: string, voice: Voice, room: Room) {
  const { samples, speechSeconds } = recordSpeech(text, voice, room, random);
  recognizer.setMode({ name: 'paused' });
  recognizer.setMode({ name: 'wake' });
  const events = recognizeRecording(recognizer, samples);
  return {
    speechSeconds,
    hasWoken: events.some(({ type }) => type === 'wake'),
    transcript: events.find((event) => event.type === 'transcript')?.text,
  };
}
type Trial = ReturnType<typeof runTrial>;

function formatShare(trials: Trial[], isCounted: (trial: Trial, index: number) => unknown): string {
  return `${trials.filter(isCounted).length}/${trials.length}`;
}

function measureVoice(voice: Voice, room: Room) {
  const runTrials = (texts: string[], prefix = '') =>
    texts.map((text) => runTrial(prefix + text, voice, room));
  const commandTrials = runTrials(COMMANDS, 'Hey Alcove, ');
  // Each voice speaks every sentence once, alternating between the rooms.
  const otherTrials = runTrials(
    OTHER_SPEECH.filter((_, index) => ROOMS[index % ROOMS.length] === room),
  );
  const otherSeconds = otherTrials.reduce((sum, { speechSeconds }) => sum + speechSeconds, 0);
  return {
    voice: voice.name,
    room: room.name,
    wakes: formatShare(runTrials(WAKE_PHRASES), ({ hasWoken }) => hasWoken),
    falseWakes: otherTrials.filter(({ hasWoken }) => hasWoken).length,
    otherSpeechMinutes: Number((otherSeconds / 60).toFixed(1)),
    similarPhraseWakes: formatShare(runTrials(SIMILAR_PHRASES), ({ hasWoken }) => hasWoken),
    correctCommands: formatShare(
      commandTrials,
      ({ transcript }, index) => transcript === COMMANDS[index],
    ),
    wrongCommands: formatShare(
      commandTrials,
      ({ transcript }, index) => transcript && transcript !== COMMANDS[index],
    ),
    acceptedUnknownRequests: formatShare(
      runTrials(UNKNOWN_REQUESTS, 'Hey Alcove, '),
      ({ transcript }) => transcript,
    ),
  };
}

for (const room of ROOMS) {
  for (const voice of voices) console.log(JSON.stringify(measureVoice(voice, room)));
}
