import type { Token } from './GrammarDecoder';
import { GARBAGE_PREFIX, WAKE_TOKEN } from './grammars';

/** Correctly recognised words score about this or better. */
const EXPECTED_SCORE = -0.52;
const MAX_TOTAL_DEFICIT = 0.05;

function isGarbage({ text }: Token): boolean {
  return text.startsWith(GARBAGE_PREFIX);
}

/** Large for a word that the grammar forced onto other speech, as "sleep" in "go to school". */
function getLogLikelihoodDeficit({ score, seconds }: Token): number {
  return Math.max(0, EXPECTED_SCORE - score) * seconds;
}

function omitWakePhrase(tokens: Token[]): Token[] {
  return tokens.filter(({ text }) => text !== WAKE_TOKEN);
}

/** A lone phoneme is a breath, a knock or an echo. Speech that fits no path yields no tokens. */
export function isWakePhraseOnly(tokens: Token[]): boolean {
  const otherTokens = omitWakePhrase(tokens);
  return tokens.length > 0 && otherTokens.length <= 1 && otherTokens.every(isGarbage);
}

/** Returns the words after the wake phrase, or an empty string if any of them is doubtful. */
export function getConfidentText(tokens: Token[]): string {
  const words = omitWakePhrase(tokens);
  const deficits = words.map(getLogLikelihoodDeficit);
  const isDoubtful =
    words.some(isGarbage) ||
    deficits.reduce((sum, deficit) => sum + deficit, 0) >= MAX_TOTAL_DEFICIT;
  return isDoubtful ? '' : words.map(({ text }) => text).join(' ');
}
