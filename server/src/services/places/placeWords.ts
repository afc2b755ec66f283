const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** Splits `text` into words that ignore case, accents, punctuation and common abbreviations. */
export function splitPlaceWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\p{M}.'’‘]/gu, '')
    .toLowerCase();
  const words = plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
  // The last word stays whole, because it can be the beginning of a longer one.
  return words.map((word, index) => (index < words.length - 1 && ABBREVIATIONS.get(word)) || word);
}

export function toPlaceKey(text: string): string {
  return splitPlaceWords(text).join(' ');
}
