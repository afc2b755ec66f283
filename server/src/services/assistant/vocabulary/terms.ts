/**
 * Turns comma-separated regular expression fragments into one alternation, longest first so that a
 * phrase wins over its first word.
 */
export function defineTerms(terms: string): string {
  const fragments = terms.trim().split(/,\s+/);
  return `(?:${fragments.sort((first, second) => second.length - first.length).join('|')})`;
}

/** A template tag for a case-insensitive regular expression that embeds terms. */
export function compilePattern(strings: TemplateStringsArray, ...terms: string[]): RegExp {
  return new RegExp(String.raw(strings, ...terms), 'i');
}

/** `compilePattern` with the global flag, for `replace` and `matchAll`. */
export function compileGlobalPattern(strings: TemplateStringsArray, ...terms: string[]): RegExp {
  return new RegExp(String.raw(strings, ...terms), 'gi');
}
