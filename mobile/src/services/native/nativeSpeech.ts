import { getLocales } from 'expo-localization';
import { maxSpeechInputLength, speak, stop } from 'expo-speech';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import type { RecognitionOptions, Speech } from '../speech';

/** The assistant understands English only, in the accents that both platforms recognize. */
const ENGLISH_REGIONS = ['AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'US', 'ZA'];
const SILENT_ERROR_CODES = ['aborted', 'no-speech', 'speech-timeout'];
const MAX_VOLUME = 10;

function getLanguage(): string {
  return `en-${ENGLISH_REGIONS.find((region) => region === getLocales()[0].regionCode) ?? 'US'}`;
}

async function hasOnDeviceModel(language: string): Promise<boolean> {
  if (!recognizer.supportsOnDeviceRecognition()) return false;
  // Android rejects this call when its recognition service cannot list languages.
  const locales = await recognizer.getSupportedLocales({}).catch(() => undefined);
  return locales?.installedLocales.includes(language) ?? false;
}

async function recognizeSpeech({
  signal,
  expectedPhrases,
  isAnswer,
  onTranscript,
  onLevel,
}: RecognitionOptions): Promise<void> {
  const lang = getLanguage();
  const requiresOnDeviceRecognition = await hasOnDeviceModel(lang);
  if (signal.aborted) return;

  return new Promise((resolve, reject) => {
    let finalText = '';
    let failure: Error | undefined;
    const abortRecognition = () => recognizer.abort();
    const subscriptions = [
      // Each final result ends a segment, and the next result starts from empty text.
      recognizer.addListener('result', ({ results, isFinal }) => {
        const segment = results[0]?.transcript.trim();
        if (!segment || signal.aborted) return;
        const transcript = `${finalText} ${segment}`.trim();
        if (isFinal) finalText = transcript;
        onTranscript(transcript);
      }),
      recognizer.addListener('volumechange', ({ value }) =>
        onLevel(Math.max(value, 0) / MAX_VOLUME),
      ),
      recognizer.addListener('error', ({ error, message }) => {
        if (!SILENT_ERROR_CODES.includes(error) && !signal.aborted)
          failure = new Error(`speech recognition failed with ${error}: ${message}`);
      }),
      // `end` is always the last event, so the next recognition cannot receive this one's events.
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', abortRecognition);
        if (failure) reject(failure);
        else resolve();
      }),
    ];
    signal.addEventListener('abort', abortRecognition);
    recognizer.start({
      lang,
      requiresOnDeviceRecognition,
      continuous: true,
      interimResults: true,
      contextualStrings: expectedPhrases,
      // Android's default language model often returns nothing for a single word.
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: isAnswer ? 'web_search' : 'free_form' },
      volumeChangeEventOptions: { enabled: true },
      // The default `measurement` mode would leave the spoken reply very quiet.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
    });
  });
}

function speakText(text: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const stopSpeech = () => void stop();
    const finishSpeech = () => {
      signal.removeEventListener('abort', stopSpeech);
      resolve();
    };
    signal.addEventListener('abort', stopSpeech);
    speak(text.slice(0, maxSpeechInputLength), {
      language: getLanguage(),
      onDone: finishSpeech,
      onStopped: finishSpeech,
      onError: finishSpeech,
    });
  });
}

export const nativeSpeech: Speech = {
  requestPermission: async () => (await recognizer.requestPermissionsAsync()).granted,
  recognizeSpeech,
  speakText,
};
