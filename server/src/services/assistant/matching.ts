import { listWords } from './interpreter/text';

const MIN_PREFIX_LENGTH = 4;

function getStem(word: string): string {
  return word.length > 3 ? word.replace(/(?:ies|ing|ed|es|[sey])$/, '') : word;
}

function isSameWord(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [getStem(first), getStem(second)].sort(
    (a, b) => a.length - b.length,
  );
  // One extra letter allows for a doubled consonant: "swim", "swimming".
  return (
    shorter === longer || (shorter.length >= MIN_PREFIX_LENGTH && longer.slice(0, -1) === shorter)
  );
}

/** Counts the `keywords` that occur in `text`, ignoring case, accents and word endings. */
export function countMatchingKeywords(keywords: readonly string[], text: string): number {
  // "Check-up" is found as "check up" and as "checkup".
  const words = listWords(text.includes('-') ? `${text} ${text.replaceAll('-', '')}` : text);
  return keywords.filter((keyword) => words.some((word) => isSameWord(keyword, word))).length;
}

/** Returns the `candidates` that share the highest positive score. */
export function selectBestMatches<Candidate>(
  candidates: readonly Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate[] {
  const scores = candidates.map(getScore);
  const bestScore = scores.reduce((best, score) => Math.max(best, score), 0);
  return bestScore > 0 ? candidates.filter((_, index) => scores[index] === bestScore) : [];
}

/** Builds a LIKE pattern for a superset of the texts in which `keyword` occurs. */
export function buildLikePattern(keyword: string): string {
  const stem = getStem(keyword);
  const prefix = stem.length > MIN_PREFIX_LENGTH ? [...stem].slice(0, -1).join('') : stem;
  // Any letter that may carry an accent in the stored text becomes a wildcard.
  return `%${prefix.replace(/[aeiouycn]/g, '_')}%`;
}

/** Equal for texts that differ only in case, accents, punctuation or word endings. */
export function getComparisonKey(text: string): string {
  return listWords(text).map(getStem).join(' ');
}
