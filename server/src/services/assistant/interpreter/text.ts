import { FUNCTION_WORD } from '../vocabulary/phrases';
import { compilePattern } from '../vocabulary/terms';

/** Marks where a stage removed a phrase. Messages are single lines, so they never contain it. */
export const GAP = '\n';

/** Only an enumeration of items is longer, so the costly stages read no further. */
export const MAX_CLAUSE_LENGTH = 250;

/** A value read from a sentence, and the sentence with a `GAP` in place of its phrase. */
export interface Extraction<Value> {
  value: Value;
  remainder: string;
}

export type RewriteRule = [RegExp, string | ((match: string, ...groups: string[]) => string)];

export function applyRewriteRules(text: string, rules: readonly RewriteRule[]): string {
  return rules.reduce(
    // The branches select different overloads of `replace`.
    (result, [pattern, replacement]) =>
      typeof replacement === 'string'
        ? result.replace(pattern, replacement)
        : result.replace(pattern, replacement),
    text,
  );
}

export function removeSpan(text: string, index: number, length: number): string {
  return `${text.slice(0, index).replace(/ +$/, '')} ${GAP} ${text.slice(index + length).replace(/^ +/, '')}`;
}

/** `pattern` is matched against `text` without its accents. */
export function extractMatch(text: string, pattern: RegExp): Extraction<RegExpExecArray | null> {
  const value = pattern.exec(removeAccents(text));
  return { value, remainder: value ? removeSpan(text, value.index, value[0].length) : text };
}

/** Removes matches of the anchored `patterns` until none is left. */
export function stripRepeatedly(text: string, ...patterns: RegExp[]): string {
  const stripped = patterns.reduce(
    (result, pattern) => result.replace(pattern, '').trim(),
    text.trim(),
  );
  return stripped === text ? text : stripRepeatedly(stripped, ...patterns);
}

/** Leaves a first word such as "iPad" as it is. */
export function capitalizeText(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

/** Removes the accents of Latin letters. Every index in the result is valid in `text`. */
export function removeAccents(text: string): string {
  return text.replace(/[À-ɏ]/g, (letter) => letter.normalize('NFD').charAt(0));
}

const WHOLE_FUNCTION_WORD = compilePattern`^${FUNCTION_WORD}$`;

export function listWords(text: string): string[] {
  return (
    removeAccents(text)
      .toLowerCase()
      .match(/[\p{L}\p{M}\d]+|\p{Extended_Pictographic}/gu) ?? []
  );
}

/** Lists the lower-case words of `text` that can identify something. */
export function listKeywords(text: string): string[] {
  return listWords(text).filter((word) => !WHOLE_FUNCTION_WORD.test(word));
}
