/// <reference types="dom-speech-recognition" />
import { SAMPLE_RATE } from '../engine/audio';

const LANGUAGE = 'en-US';
const LOCAL_OPTIONS = { langs: [LANGUAGE], processLocally: true };
const RESULT_TIMEOUT_MS = 5000;

async function isLocalDictationAvailable(): Promise<boolean> {
  // A browser that does not know `processLocally` would ignore it and upload the audio.
  const isSupported =
    'SpeechRecognition' in globalThis && 'processLocally' in SpeechRecognition.prototype;
  return isSupported && (await SpeechRecognition.available(LOCAL_OPTIONS)) === 'available';
}

/**
 * Replays `samples` to the browser's on-device recognition. Resolves to an empty string if the
 * browser has none or recognises nothing.
 */
export async function transcribeLocally(samples: Float32Array): Promise<string> {
  if (!(await isLocalDictationAvailable())) return '';

  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.getChannelData(0).set(samples);
  const source = new AudioBufferSourceNode(context, { buffer });
  const destination = context.createMediaStreamDestination();
  source.connect(destination);

  const recognition = new SpeechRecognition();
  recognition.processLocally = true;
  recognition.lang = LANGUAGE;
  recognition.continuous = true;
  let transcript = '';
  recognition.onresult = ({ results }) => {
    transcript = Array.from(results, (result) => result.item(0).transcript.trim()).join(' ');
  };
  recognition.onstart = () => source.start();
  source.onended = () => recognition.stop();
  try {
    await new Promise((resolve) => {
      recognition.onend = resolve;
      setTimeout(resolve, buffer.duration * 1000 + RESULT_TIMEOUT_MS);
      recognition.start(destination.stream.getAudioTracks()[0]);
    });
    return transcript;
  } finally {
    recognition.abort();
    void context.close();
  }
}
