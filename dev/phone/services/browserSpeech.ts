import type { Speech } from '@alcove/mobile/services/speech';
import { isSwitchEnabled } from './switches';

const WORD_INTERVAL_MS = 120;

// A browser's own recognition sends audio to a cloud service, so "speech" is text that the
// workbench or a test posts to this window. It is heard word by word while the microphone is open.
const unheardWords: string[] = [];

addEventListener('message', ({ data }: MessageEvent<{ utterance?: string } | null>) => {
  unheardWords.push(...(data?.utterance?.match(/\S+/g) ?? []));
});

export const browserSpeech: Speech = {
  requestPermission: () => Promise.resolve(!isSwitchEnabled('microphonePermissionDenied')),

  recognizeSpeech: ({ signal, onTranscript, onLevel }) =>
    new Promise((resolve) => {
      const heardWords: string[] = [];
      const timer = setInterval(() => {
        const word = unheardWords.shift();
        onLevel(Math.min((word?.length ?? 0) / 6, 1));
        if (!word) return;
        heardWords.push(word);
        onTranscript(heardWords.join(' '));
      }, WORD_INTERVAL_MS);
      signal.addEventListener('abort', () => resolve(clearInterval(timer)));
    }),

  speakText: (spokenReply) => Promise.resolve(parent.postMessage({ spokenReply }, '*')),
};
