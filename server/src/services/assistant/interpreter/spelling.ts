import { SPELLINGS, TRANSPOSABLE_WORDS } from '../vocabulary/spellings';
import { compileGlobalPattern } from '../vocabulary/terms';
import type { RewriteRule } from './text';

function listTranspositions(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, index) =>
      `${word.slice(0, index)}${letter}${word.charAt(index)}${word.slice(index + 2)}`,
  ).filter((variant) => variant !== word);
}

const WORDS_BY_TRANSPOSITION = new Map(
  TRANSPOSABLE_WORDS.flatMap((word) =>
    listTranspositions(word.toLowerCase()).map((variant) => [variant, word]),
  ),
);

export const SPELLING_RULES: RewriteRule[] = [
  [/\p{L}+/gu, (word) => WORDS_BY_TRANSPOSITION.get(word.toLowerCase()) ?? word],
  ...Object.entries(SPELLINGS).map(([word, spellings]): RewriteRule => [
    compileGlobalPattern`\b(?:${spellings})(?=s?\b)`,
    word,
  ]),
];
