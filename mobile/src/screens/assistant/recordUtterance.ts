import type { RecognitionOptions, Speech } from '../../services/speech';

const INITIAL_SILENCE_TIMEOUT_MS = 8000;
const FINAL_SILENCE_TIMEOUT_MS = 1600;
const MAX_START_COUNT = 5;

/** Listens until the speaker stops, and returns what was said: '' after silence alone. */
export async function recordUtterance(
  speech: Speech,
  { signal, onTranscript, ...options }: RecognitionOptions,
): Promise<string> {
  const recording = new AbortController();
  const stopRecording = () => recording.abort();
  let silenceTimer = setTimeout(stopRecording, INITIAL_SILENCE_TIMEOUT_MS);
  let utterance = '';

  function updateUtterance(text: string): void {
    if (text === utterance) return;
    utterance = text;
    onTranscript(text);
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(stopRecording, FINAL_SILENCE_TIMEOUT_MS);
  }

  signal.addEventListener('abort', stopRecording);
  try {
    // The system may end recognition at any pause, so it is restarted until the timer fires.
    for (
      let startCount = 0;
      startCount < MAX_START_COUNT && !recording.signal.aborted;
      startCount++
    ) {
      const earlierText = utterance;
      await speech.recognizeSpeech({
        ...options,
        signal: recording.signal,
        onTranscript: (transcript) => updateUtterance(`${earlierText} ${transcript}`.trim()),
      });
    }
    return utterance;
  } finally {
    clearTimeout(silenceTimer);
    signal.removeEventListener('abort', stopRecording);
  }
}
