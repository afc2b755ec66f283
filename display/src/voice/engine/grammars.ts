import { FIXED_PHRASES, type Vocabulary } from '../phrases';
import { BROAD_PHONEMES, NOISE_PHONEMES, PHONEMES, SIMILAR_PHRASES } from './garbageVocabulary';
import { COMMON_GROCERIES } from './groceries';

/** One dictionary entry, so that a single word penalty covers the whole phrase. */
export const WAKE_TOKEN = 'hey_alcove';
export const WAKE_PRONUNCIATIONS = [
  'HH EY AE L K OW V',
  'HH EY SIL AE L K OW V',
  'HH EY AA L K OW V',
];
export const GARBAGE_PREFIX = '_';

/** Decides near ties, which are common in noise, in favour of the wake phrase. */
const SIMILAR_PHRASE_WEIGHT = '0.00000001';
const COMMON_LIST_NAMES = ['shopping', 'grocery', 'to do'];

export interface Grammar {
  /** In the JSpeech Grammar Format. */
  source: string;
  /** Lower values favour one long word over a run of phonemes, and so accept more. */
  wordProbability: number;
}

export function toGarbageToken(phonemeOrPhrase: string): string {
  return GARBAGE_PREFIX + phonemeOrPhrase.replaceAll(' ', '_');
}

function joinAlternatives(alternatives: string[]): string {
  return `(${[...new Set(alternatives)].join(' | ')})`;
}

function joinGarbage(alternatives: string[]): string {
  return joinAlternatives(alternatives.map(toGarbageToken));
}

function createGrammar(expansion: string, wordProbability: number): Grammar {
  return { source: `#JSGF V1.0; grammar alcove; public <speech> = ${expansion};`, wordProbability };
}

/** Finds candidates cheaply, and accepts much that is not the wake phrase. */
export const SPOTTING_GRAMMAR = createGrammar(
  `${joinAlternatives([WAKE_TOKEN, ...BROAD_PHONEMES.map(toGarbageToken)])}+`,
  0.003,
);

export const VERIFICATION_GRAMMAR = createGrammar(
  `[${joinGarbage(NOISE_PHONEMES)}] [${WAKE_TOKEN} | /${SIMILAR_PHRASE_WEIGHT}/ ${joinGarbage(SIMILAR_PHRASES)}] ${joinGarbage(BROAD_PHONEMES)}*`,
  0.003,
);

/** Every phrase of `vocabulary` must consist of dictionary words. */
export function createCommandGrammar({ listNames, items }: Vocabulary): Grammar {
  const listName = joinAlternatives([...COMMON_LIST_NAMES, ...listNames]);
  const list = `[the | my | our] (list | ${listName} [list])`;
  const item = `[some] ${joinAlternatives([...COMMON_GROCERIES, ...items])}`;
  const command = joinAlternatives([
    ...FIXED_PHRASES,
    `(read | what's on) [the | my | our] [${listName}] list`,
    `add ${item} [and ${item}] [to ${list}]`,
    // The answer to "Which list?"
    `${listName} [list]`,
  ]);
  const noise = `[${joinGarbage(NOISE_PHONEMES)}]`;
  return createGrammar(
    `${WAKE_TOKEN}+ ${noise} [${command} [please] ${noise} | ${joinGarbage(PHONEMES)}+]`,
    // Each phoneme pays this too. Much lower, and their loop loses even to a wrong command.
    0.05,
  );
}
