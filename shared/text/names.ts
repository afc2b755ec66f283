import { splitGraphemes } from 'unicode-segmenter/grapheme';

// On Hermes, `localeCompare` creates a native collator for every comparison.
const collator = new Intl.Collator();

/** Returns the first character of each of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  const words = name.split(' ').slice(0, 2);
  return words
    .map((word) => [...splitGraphemes(word)][0] ?? '')
    .join('')
    .toUpperCase();
}

/** Returns a copy of `items` in the alphabetical order of the text that `getText` selects. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => collator.compare(getText(first), getText(second)));
}
