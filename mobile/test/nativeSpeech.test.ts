import { speak, stop } from 'expo-speech';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { recordUtterance } from '../src/screens/assistant/recordUtterance';
import { nativeSpeech } from '../src/services/native/nativeSpeech';

const mockListeners = new Map();
const emitEvent = (name, event?) => mockListeners.get(name)?.(event);
const emitResult = (transcript, isFinal = false) =>
  emitEvent('result', { results: [{ transcript }], isFinal });

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    abort: jest.fn(() => {
      mockListeners.get('error')({ error: 'aborted' });
      mockListeners.get('end')();
    }),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: jest.fn(async () => ({ installedLocales: ['en-GB'] })),
    addListener(name, listener) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

jest.useFakeTimers();
afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.clearAllMocks();
});

async function startRecording() {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    expectedPhrases: [],
    isAnswer: false,
    onTranscript: jest.fn(),
    onLevel: jest.fn(),
  };
  const utterance = recordUtterance(nativeSpeech, options);
  await jest.advanceTimersByTimeAsync(0);
  return { utterance, controller };
}

test('recognition stays on the device when its language is installed', async () => {
  await startRecording();
  expect(recognizer.start.mock.calls[0][0]).toMatchObject({
    lang: 'en-GB',
    requiresOnDeviceRecognition: true,
  });
});

test('recognition does not require a language that is not installed', async () => {
  recognizer.getSupportedLocales.mockResolvedValueOnce({ installedLocales: [] });
  await startRecording();
  expect(recognizer.start.mock.calls[0][0].requiresOnDeviceRecognition).toBe(false);
});

test('final segments accumulate and interim results replace each other', async () => {
  const { utterance } = await startRecording();
  emitResult('add mill');
  emitResult('add milk', true);
  emitResult(' to shop');
  emitResult(' to shopping');
  await jest.advanceTimersByTimeAsync(2000);
  expect(await utterance).toBe('add milk to shopping');
});

test('recognition restarts when the system ends it during a pause', async () => {
  const { utterance } = await startRecording();
  emitResult('add milk', true);
  emitEvent('error', { error: 'no-speech' });
  emitEvent('end');
  await jest.advanceTimersByTimeAsync(500);
  emitResult('and eggs');
  await jest.advanceTimersByTimeAsync(2000);
  expect(await utterance).toBe('add milk and eggs');
});

test('aborting closes the microphone and removes every listener', async () => {
  const { controller } = await startRecording();
  controller.abort();
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect(mockListeners.size).toBe(0);
});

test('a recognition failure rejects', async () => {
  const { utterance } = await startRecording();
  emitEvent('error', { error: 'network', message: 'offline' });
  emitEvent('end');
  await expect(utterance).rejects.toThrow('network');
});

test('aborting a spoken reply stops it and resolves', async () => {
  const controller = new AbortController();
  stop.mockImplementation(() => speak.mock.calls[0][1].onStopped());
  const speech = nativeSpeech.speakText('Add milk?', controller.signal);
  controller.abort();
  await expect(speech).resolves.toBeUndefined();
});
