import { resolveProjectPath } from '@alcove/dev/paths';
import { recognizeRecording } from '@alcove/dev/probes/speech/recognizeRecording';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import { MODEL_DIRECTORY } from '../speechModelPlugin';
import { concatSamples, toSampleCount } from '../src/voice/engine/audio';
import { COMMAND_MODE } from '../src/voice/engine/messages';
import { Recognizer } from '../src/voice/engine/Recognizer';

const WAV_HEADER_LENGTH = 44;

let recognizer: Recognizer;

beforeEach(async () => {
  recognizer = await Recognizer.load(MODEL_DIRECTORY);
});

/** Returns the text of each transcript and the type of each other event. */
function playRecording(name: string, pauseSeconds = 1.5): string[] {
  const wav = readFileSync(resolveProjectPath(`test/recordings/${name}.wav`));
  const pcm = new Int16Array(new Uint8Array(wav).buffer, WAV_HEADER_LENGTH);
  const samples = concatSamples([
    new Float32Array(toSampleCount(0.5)),
    Float32Array.from(pcm, (sample) => sample / 2 ** 15),
    new Float32Array(toSampleCount(pauseSeconds)),
  ]);
  return recognizeRecording(recognizer, samples).map((event) =>
    event.type === 'transcript' ? event.text : event.type,
  );
}

test('recognises a command spoken in one utterance with the wake phrase', () => {
  assert.deepEqual(playRecording('add-milk'), ['wake', 'add milk']);
});

test('recognises a command spoken after a pause', () => {
  assert.deepEqual(playRecording('hey-alcove'), ['wake']);
  assert.deepEqual(playRecording('yes'), ['yes']);
});

test('ignores a command without the wake phrase', () => {
  assert.deepEqual(playRecording('yes'), []);
});

test('times out when nothing follows the wake phrase', () => {
  assert.deepEqual(playRecording('hey-alcove', COMMAND_MODE.timeoutSeconds + 1), [
    'wake',
    'timeout',
  ]);
});

test('rejects a sentence outside the grammar', () => {
  assert.deepEqual(playRecording('unknown-request'), ['wake', 'unknownSpeech']);
});

test('recognises an uncommon item only once it is in the vocabulary', () => {
  assert.deepEqual(playRecording('add-marshmallows'), ['wake', 'unknownSpeech']);
  recognizer.setVocabulary({ listNames: [], items: ['20 Marshmallows 🔥'] });
  assert.deepEqual(playRecording('add-marshmallows'), ['wake', 'add marshmallows']);
});

test('tolerates grammar syntax and unpronounceable text in the vocabulary', () => {
  const texts = ['a | b); <x> = [', '牛奶', '🎉', 'xqzzt', ''];
  recognizer.setVocabulary({ listNames: texts, items: texts });
  assert.deepEqual(playRecording('add-milk'), ['wake', 'add milk']);
});

test('ignores the wake phrase while paused', () => {
  recognizer.setMode({ name: 'paused' });
  assert.deepEqual(playRecording('add-milk'), []);
});
