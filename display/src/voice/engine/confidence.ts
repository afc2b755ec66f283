import type { Token } from './GrammarDecoder';
import { GARBAGE_PREFIX } from './grammars';

/** Correctly recognised words score about this or better. */
const EXPECTED_SCORE = -0.43;
const MAX_LOG_LIKELIHOOD_DEFICIT = 0.05;

function isGarbage({ text }: Token): boolean {
  return text.startsWith(GARBAGE_PREFIX);
}

/** A lone phoneme is a breath, a knock or the echo of the wake phrase. */
export function containsSpeech(tokens: Token[]): boolean {
  return tokens.length > 1 || !tokens.every(isGarbage);
}

/** False for a word that the grammar forced onto other speech, as "sleep" in "go to school". */
export function isConfidentWord(token: Token): boolean {
  const deficit = (EXPECTED_SCORE - token.score) * token.seconds;
  return !isGarbage(token) && deficit < MAX_LOG_LIKELIHOOD_DEFICIT;
}
