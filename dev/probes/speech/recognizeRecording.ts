import { FRAME_SAMPLE_COUNT, splitSamples } from '@alcove/display/voice/engine/audio';
import type { RecognizerEvent } from '@alcove/display/voice/engine/messages';
import type { Recognizer } from '@alcove/display/voice/engine/Recognizer';

/** Streams `samples` to `recognizer` frame by frame, as the microphone does. */
export function recognizeRecording(
  recognizer: Recognizer,
  samples: Float32Array,
): RecognizerEvent[] {
  return splitSamples(samples, FRAME_SAMPLE_COUNT).flatMap(
    (frame) => recognizer.processFrame(frame) ?? [],
  );
}
