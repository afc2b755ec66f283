import './workerGlobals';
import { getRootMeanSquare } from './audio';
import type { WorkerRequest, WorkerResponse } from './messages';
import { MODEL_PATH } from './modelPath';
import { Recognizer } from './Recognizer';

/** A device that cannot keep up skips audio, so that it never obeys a stale command. */
const MAX_FRAME_AGE_MS = 10_000;

const recognizerPromise = Recognizer.load(import.meta.env.BASE_URL + MODEL_PATH);

function handleRequest(recognizer: Recognizer, request: WorkerRequest): void {
  switch (request.type) {
    case 'mode':
      return recognizer.setMode(request.mode);
    case 'vocabulary':
      return recognizer.setVocabulary(request.vocabulary);
    case 'frame':
      if (Date.now() - request.capturedAtMs > MAX_FRAME_AGE_MS) return;
      return postMessage({
        level: getRootMeanSquare(request.frame),
        event: recognizer.processFrame(request.frame),
      } satisfies WorkerResponse);
  }
}

addEventListener('message', ({ data }: MessageEvent<WorkerRequest>) => {
  // Unlike an unhandled rejection, a reported error reaches the page.
  recognizerPromise.then((recognizer) => handleRequest(recognizer, data)).catch(reportError);
});
