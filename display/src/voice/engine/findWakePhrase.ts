import { toSampleCount } from './audio';
import type { GrammarDecoder } from './GrammarDecoder';
import { SPOTTING_GRAMMAR, VERIFICATION_GRAMMAR, WAKE_TOKEN } from './grammars';

/** The audio on each side of a candidate that tells "Hey Alcove" from "they all go home". */
const CONTEXT_SAMPLE_COUNT = toSampleCount(0.3);

/**
 * Returns the range of `samples` that holds the wake phrase and the pause before it. While
 * `isSpeechOngoing`, a candidate at the very end is left for the next call.
 */
export function findWakePhrase(
  decoder: GrammarDecoder,
  samples: Float32Array,
  isSpeechOngoing: boolean,
) {
  for (const candidate of decoder.decode(samples, SPOTTING_GRAMMAR)) {
    if (candidate.text !== WAKE_TOKEN) continue;
    const startIndex = Math.max(0, candidate.startIndex - CONTEXT_SAMPLE_COUNT);
    const contextEndIndex = candidate.endIndex + CONTEXT_SAMPLE_COUNT;
    if (isSpeechOngoing && contextEndIndex > samples.length) continue;

    const [firstToken] = decoder.decode(
      samples.subarray(startIndex, contextEndIndex),
      VERIFICATION_GRAMMAR,
    );
    if (firstToken?.text === WAKE_TOKEN)
      return { startIndex, endIndex: startIndex + firstToken.endIndex };
  }
  return undefined;
}
