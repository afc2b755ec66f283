/** Lets the room's echo of the last word decay. */
const ECHO_DURATION_MS = 300;
/** Browsers sometimes omit the `end` event. Speech takes about half of this. */
const TIMEOUT_MS_PER_CHARACTER = 150;
const MIN_TIMEOUT_MS = 3000;

/** A remote voice would send the household's text to the browser's vendor. */
function findLocalVoice(): SpeechSynthesisVoice | undefined {
  const voices = speechSynthesis
    .getVoices()
    .filter(({ localService, lang }) => localService && lang.startsWith('en'));
  return voices.find(({ lang }) => lang === navigator.language) ?? voices[0];
}

/** Resolves once the room is quiet again, or at once without a local voice. `volume` is 0 to 100. */
export async function speakText(text: string, volume: number, signal: AbortSignal): Promise<void> {
  const voice = findLocalVoice();
  if (!voice || volume === 0) return;

  // Some voices read a bullet as a word.
  const utterance = new SpeechSynthesisUtterance(text.replaceAll('\n•', ','));
  utterance.voice = voice;
  utterance.volume = volume / 100;
  const timeout = AbortSignal.timeout(MIN_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER);
  await new Promise((resolve) => {
    utterance.onend = utterance.onerror = timeout.onabort = resolve;
    signal.addEventListener('abort', resolve);
    speechSynthesis.speak(utterance);
  });
  speechSynthesis.cancel();
  await new Promise((resolve) => setTimeout(resolve, ECHO_DURATION_MS));
}
