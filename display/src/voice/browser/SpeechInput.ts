import { RetryingTask } from '@alcove/shared/sync/RetryingTask';
import { createStore } from 'zustand';
import type {
  RecognizerEvent,
  RecognizerMode,
  WorkerRequest,
  WorkerResponse,
} from '../engine/messages';
import type { Vocabulary } from '../phrases';
import { openMicrophone } from './microphone';

/** Long enough to download the 10 MB model at 0.5 Mbit/s. */
const LOAD_TIMEOUT_MS = 180_000;
const RESPONSE_TIMEOUT_MS = 15_000;

export type InputStatus = 'starting' | 'ready' | 'noMicrophone' | 'blocked' | 'restarting';

function classifyError(error: unknown): InputStatus {
  const name = error instanceof DOMException && error.name;
  if (name === 'NotFoundError') return 'noMicrophone';
  return name === 'NotAllowedError' ? 'blocked' : 'restarting';
}

/** Feeds the microphone to the recogniser's worker, and restarts both when either fails or stalls. */
export class SpeechInput {
  readonly state = createStore<{ status: InputStatus; level: number }>(() => ({
    status: 'starting',
    level: 0,
  }));

  private worker: Worker | undefined;
  private vocabulary: Vocabulary = { listNames: [], items: [] };

  /** Listens until the returned function is called. */
  start(onEvent: (event: RecognizerEvent) => void): () => void {
    let session: AbortController | undefined;
    const task = new RetryingTask(
      () => {
        session = new AbortController();
        return this.runSession(onEvent, session.signal);
      },
      (error) => {
        session?.abort();
        console.warn('speech input failed', error);
        this.state.setState({ status: classifyError(error) });
        // A conversation may be waiting for speech that can no longer arrive.
        onEvent({ type: 'timeout' });
      },
    );
    void task.run();
    return () => {
      task.stop();
      session?.abort();
    };
  }

  setMode(mode: RecognizerMode): void {
    this.sendRequest({ type: 'mode', mode });
  }

  setVocabulary(vocabulary: Vocabulary): void {
    this.vocabulary = vocabulary;
    this.sendRequest({ type: 'vocabulary', vocabulary });
  }

  private sendRequest(request: WorkerRequest): void {
    this.worker?.postMessage(request);
  }

  /** Never resolves, and rejects on the first failure. */
  private async runSession(
    onEvent: (event: RecognizerEvent) => void,
    signal: AbortSignal,
  ): Promise<never> {
    await openMicrophone(
      (frame) => this.sendRequest({ type: 'frame', frame, capturedAtMs: Date.now() }),
      signal,
    );
    signal.throwIfAborted();
    const worker = new Worker(new URL('../engine/recognizer.worker.ts', import.meta.url), {
      type: 'module',
    });
    this.worker = worker;
    this.setVocabulary(this.vocabulary);

    return new Promise((_resolve, reject) => {
      const rejectAsStalled = () =>
        reject(new Error('no audio frame was processed before the timeout'));
      let watchdog = setTimeout(rejectAsStalled, LOAD_TIMEOUT_MS);
      worker.onmessage = ({ data: { level, event } }: MessageEvent<WorkerResponse>) => {
        clearTimeout(watchdog);
        watchdog = setTimeout(rejectAsStalled, RESPONSE_TIMEOUT_MS);
        this.state.setState({ status: 'ready', level });
        if (event) onEvent(event);
      };
      worker.onerror = (event) => {
        event.preventDefault();
        reject(new Error(`the recogniser's worker failed: ${event.message}`));
      };
      signal.addEventListener('abort', () => {
        clearTimeout(watchdog);
        worker.terminate();
      });
    });
  }
}
