import type { Vocabulary } from '../phrases';

export type RecognizerMode =
  { name: 'wake' | 'paused' } | { name: 'command'; timeoutSeconds: number };

export type RecognizerEvent =
  | { type: 'wake' | 'timeout' }
  | { type: 'transcript'; text: string }
  | { type: 'unknownSpeech'; samples: Float32Array };

export const COMMAND_MODE = { name: 'command', timeoutSeconds: 8 } as const;

export type WorkerRequest =
  | { type: 'frame'; frame: Float32Array; capturedAtMs: number }
  | { type: 'mode'; mode: RecognizerMode }
  | { type: 'vocabulary'; vocabulary: Vocabulary };

/** Sent for every processed frame, so it also shows that the microphone and the engine work. */
export interface WorkerResponse {
  level: number;
  event: RecognizerEvent | undefined;
}
