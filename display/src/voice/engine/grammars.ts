import { FIXED_PHRASES, type Vocabulary } from '../phrases';
import { BROAD_PHONEMES, GARBAGE_WORDS, PHONEMES } from './garbageVocabulary';
import { COMMON_GROCERIES } from './groceries';

/** One dictionary entry, so that a single word penalty covers the whole phrase. */
export const WAKE_TOKEN = 'hey_alcove';
export const WAKE_PRONUNCIATIONS = [
  'HH EY AE L K OW V',
  'HH EY SIL AE L K OW V',
  'HH EY AA L K OW V',
];
export const GARBAGE_PREFIX = '_';

const COMMON_LIST_NAMES = ['shopping', 'grocery', 'to do'];

export interface Grammar {
  /** In the JSpeech Grammar Format. */
  source: string;
  /** Lower values favour one long word over several short ones. */
  wordProbability: number;
}

export function toPhonemeToken(phoneme: string): string {
  return `${GARBAGE_PREFIX}phoneme_${phoneme}`;
}

function joinAlternatives(alternatives: string[]): string {
  return `(${[...new Set(alternatives)].join(' | ')})`;
}

function createGrammar(expansion: string, wordProbability: number): Grammar {
  return { source: `#JSGF V1.0; grammar alcove; public <speech> = ${expansion};`, wordProbability };
}

const GARBAGE = joinAlternatives([
  ...GARBAGE_WORDS.map((word) => GARBAGE_PREFIX + word),
  ...PHONEMES.map(toPhonemeToken),
]);

/** Finds candidates cheaply, and accepts much that is not the wake phrase. */
export const SPOTTING_GRAMMAR = createGrammar(
  `${joinAlternatives([WAKE_TOKEN, ...BROAD_PHONEMES.map(toPhonemeToken)])}+`,
  0.02,
);

export const VERIFICATION_GRAMMAR = createGrammar(`[${WAKE_TOKEN}] ${GARBAGE}*`, 0.01);

/** Every phrase of `vocabulary` must consist of dictionary words. */
export function createCommandGrammar({ listNames, items }: Vocabulary): Grammar {
  const list = `[the | my | our] (list | ${joinAlternatives([...COMMON_LIST_NAMES, ...listNames])} [list])`;
  const item = `[some] ${joinAlternatives([...COMMON_GROCERIES, ...items])}`;
  const command = joinAlternatives([
    ...FIXED_PHRASES,
    `[read | what's on] ${list}`,
    `add ${item} [and ${item}] [to ${list}]`,
  ]);
  return createGrammar(`${WAKE_TOKEN}+ [${command} [please] | ${GARBAGE}+]`, 0.01);
}
