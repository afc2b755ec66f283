import { getRootMeanSquare, toSampleCount } from './audio';
import type { GrammarDecoder, Token } from './GrammarDecoder';
import { SPOTTING_GRAMMAR, VERIFICATION_GRAMMAR, WAKE_TOKEN } from './grammars';

// Check a change to these thresholds or the grammars with `npm run probe:wake -- tuning`.

/** The audio on each side of a candidate that tells "Hey Alcove" from "they all go home". */
const CONTEXT_SAMPLE_COUNT = toSampleCount(0.3);
/** 4 dB. The phrase follows a pause, or is spoken over quieter speech. */
const MIN_ONSET_RATIO = 1.6;
const MIN_SCORE = -0.5;
/** Other speech fits the phrase only by shrinking the sounds that it lacks to the 0.03 s minimum. */
const DURATION_LIMITS = [
  { phonemes: ['HH', 'EY'], minSeconds: 0.1, maxSeconds: 0.7 },
  { phonemes: ['SIL'], minSeconds: 0, maxSeconds: 0.35 },
  { phonemes: ['AE', 'AA', 'L'], minSeconds: 0.1, maxSeconds: 0.5 },
  { phonemes: ['AE', 'AA'], minSeconds: 0.04, maxSeconds: 0.35 },
  { phonemes: ['K'], minSeconds: 0.04, maxSeconds: 0.25 },
  { phonemes: ['OW'], minSeconds: 0.08, maxSeconds: 0.7 },
];
/** The decoder stretches the final "v" over any noise that follows it. */
const MAX_FINAL_SAMPLE_COUNT = toSampleCount(0.1);

function startsUtterance(samples: Float32Array, { startIndex, endIndex }: Token): boolean {
  const precedingLevel = getRootMeanSquare(
    samples.subarray(startIndex - CONTEXT_SAMPLE_COUNT, startIndex - CONTEXT_SAMPLE_COUNT / 2),
  );
  return (
    getRootMeanSquare(samples.subarray(startIndex, endIndex)) > MIN_ONSET_RATIO * precedingLevel
  );
}

function hasPlausibleDurations(tokens: Token[]): boolean {
  return DURATION_LIMITS.every(({ phonemes, minSeconds, maxSeconds }) => {
    const seconds = tokens
      .filter(({ text }) => phonemes.includes(text))
      .reduce((sum, token) => sum + token.seconds, 0);
    return seconds >= minSeconds && seconds <= maxSeconds;
  });
}

/** Returns the index in `clip` at which the wake phrase ends, or undefined for other speech. */
function verifyCandidate(decoder: GrammarDecoder, clip: Float32Array): number | undefined {
  const [firstToken] = decoder.decode(clip, VERIFICATION_GRAMMAR);
  if (firstToken?.text !== WAKE_TOKEN || firstToken.score < MIN_SCORE) return undefined;
  const phonemes = decoder.alignPhonemes(WAKE_TOKEN);
  const finalPhoneme = phonemes.at(-1);
  if (!finalPhoneme || !hasPlausibleDurations(phonemes)) return undefined;
  return Math.min(finalPhoneme.endIndex, finalPhoneme.startIndex + MAX_FINAL_SAMPLE_COUNT);
}

/**
 * Returns the range of `samples` that holds the wake phrase and the pause before it. While
 * `isSpeechOngoing`, a candidate at the very end is left for the next call.
 */
export function findWakePhrase(
  decoder: GrammarDecoder,
  samples: Float32Array,
  isSpeechOngoing: boolean,
) {
  const candidates = decoder
    .decode(samples, SPOTTING_GRAMMAR)
    .filter(({ text }) => text === WAKE_TOKEN);
  for (const candidate of candidates) {
    const startIndex = candidate.startIndex - CONTEXT_SAMPLE_COUNT;
    if (startIndex < 0 || !startsUtterance(samples, candidate)) continue;
    const clip = samples.subarray(startIndex, candidate.endIndex + CONTEXT_SAMPLE_COUNT);
    const length = verifyCandidate(decoder, clip);
    if (!length) continue;

    const isCutOff = isSpeechOngoing && startIndex + length + CONTEXT_SAMPLE_COUNT > samples.length;
    if (!isCutOff) return { startIndex, endIndex: startIndex + length };
  }
  return undefined;
}
