import { DEFAULT_LISTS } from '@alcove/shared/assistant/defaultLists';
import type { RecordOf } from '@alcove/shared/contract/resources';
import type { SentenceContext } from '../context';
import { CATEGORY_KEYWORDS } from '../vocabulary/events';
import { DETERMINER } from '../vocabulary/phrases';
import { LIST_ALIASES } from '../vocabulary/tasks';
import { compilePattern } from '../vocabulary/terms';
import { extractMatch, listWords, removeAccents, type Extraction } from './text';

const LIST_PREPOSITION = '(?:on ?to|to|on|into|in|from|off(?: of)?|under)';
const UNKNOWN_LIST = compilePattern`\b(?:${LIST_PREPOSITION} (?:${DETERMINER} )?(?<name>(?:(?!to |on )[\w'-]+ ){0,2})|${DETERMINER} |(?<=^(?:check|read|show|open|update) ))list\b(?<subject> (?:of|called|named) .*)?`;
const LEADING_PREPOSITION = compilePattern`^${LIST_PREPOSITION} `;
const CATEGORY_HINTS = Object.entries(CATEGORY_KEYWORDS).map(([names, keywords]) => ({
  namePattern: compilePattern`\b(?:${names})\b`,
  keywordPattern: compilePattern`\b${keywords}\b`,
}));

function listNameWords(name: string): string[] {
  return listWords(name).filter((word) => /[\p{L}\d]/u.test(word));
}

/** Matches `name` whatever its accents, punctuation and emoji. Only letters and digits are embedded. */
function buildNamePattern(name: string): string {
  const words = listNameWords(name);
  return words.length > 0 ? `(?<!\\w)${words.join('(?:\\W{0,3}| and )')}` : '(?!)';
}

/** A cheap test that spares compiling a pattern for each name that `text` cannot contain. */
function createNameFilter(text: string) {
  const searchableText = removeAccents(text).toLowerCase();
  return ({ name }: { name: string }) =>
    listNameWords(name).every((word) => searchableText.includes(word));
}

/** Extracts the members that `text` names in full or by first name, possessives included. */
export function extractMembers(text: string, { records }: SentenceContext): Extraction<string[]> {
  const members = records.list('member');
  const candidates = [
    ...members.map(({ id, displayName }) => ({ id, name: displayName })),
    ...members.map(({ id, displayName }) => ({
      id,
      name: /^\S+(?= )/.exec(displayName)?.[0] ?? '',
    })),
  ].filter(createNameFilter(text));
  const memberIds = new Set<string>();
  let remainder = text;
  for (const { id, name } of candidates.sort(
    (first, second) => second.name.length - first.name.length,
  )) {
    const extraction = extractMatch(
      remainder,
      compilePattern`${buildNamePattern(name)}(?:'?s)?(?!\w)`,
    );
    if (extraction.value) memberIds.add(id);
    remainder = extraction.remainder;
  }
  return { value: [...memberIds], remainder };
}

/** Returns the speaker's id if `text` is in the first person. A wall does not know who is speaking. */
export function findSpeakerId(
  text: string,
  { records, authorId }: SentenceContext,
): string | undefined {
  return /\b(?:i|my|myself|(?:for|to|^) ?me)\b/i.test(text) && records.has('member', authorId)
    ? authorId
    : undefined;
}

/** Returns the only list of `kind`, or the one that is named after the kind. */
export function findListOfKind(kind: keyof typeof LIST_ALIASES, { records }: SentenceContext) {
  const lists = records.list('list').filter((list) => list.kind === kind);
  const namePattern = compilePattern`^\W*${LIST_ALIASES[kind]}`;
  const namedList = records.list('list').find(({ name }) => namePattern.test(name));
  if (lists.length === 0) return namedList ?? DEFAULT_LISTS.find((list) => list.kind === kind);
  return lists.length === 1 ? lists[0] : namedList;
}

/** "Pack" implies the list named Packing. */
export function findListOfVerb(verb: string, { records }: SentenceContext) {
  const gerund = `${verb.toLowerCase()}ing`;
  return records
    .list('list')
    .find(
      ({ name, kind }) =>
        kind === 'other' &&
        listWords(name).some((word) => word === gerund || `${word}ing` === gerund),
    );
}

export interface ListMention {
  /** Undefined for "the list", and for a name that no list has. */
  list?: RecordOf<'list'>;
  hasUnknownName?: boolean;
  /** The name only opens the sentence, as in "shopping Saturday at 10". */
  isWeak?: boolean;
  /** "To the list" or "list: …", "from the list", or "read the list". */
  role: 'destination' | 'source' | 'object';
}

function getListRole({ 0: phrase, index }: RegExpExecArray): ListMention['role'] {
  if (/^(?:from|off) /i.test(phrase)) return 'source';
  return index === 0 || LEADING_PREPOSITION.test(phrase) ? 'destination' : 'object';
}

export function extractList(
  text: string,
  context: SentenceContext,
): Extraction<ListMention | undefined> {
  const mayOccur = createNameFilter(text);
  const lists = context.records
    .list('list')
    .filter(({ name }) => mayOccur({ name: name.replace(/ list$/i, '') }))
    .sort((first, second) => second.name.length - first.name.length);
  const candidates = [
    ...lists.map((list) => ({ list, name: buildNamePattern(list.name.replace(/ list$/i, '')) })),
    { list: findListOfKind('shopping', context), name: LIST_ALIASES.shopping },
    { list: findListOfKind('todo', context), name: LIST_ALIASES.todo },
  ];
  const mentions = candidates.flatMap(({ list, name }) => {
    const { value, remainder } = extractMatch(
      text,
      compilePattern`(?:\b${LIST_PREPOSITION} )?(?:\b(?:${DETERMINER}|today|tomorrow) (?:(?:weekly|current|grocery) )?)?(?:${name} ?lists?|list (?:of|for|called) ${name})\b|\b(?:my|our) ${name}$|\b${LIST_PREPOSITION} (?:${DETERMINER} )?${name}s?(?=$|[,:]| (?:too|as well|add|put|for)\b)|^${name} ?[:-]|^(?<weak>(?:${DETERMINER} )?${name})(?= |$)`,
    );
    return value
      ? {
          value: { list, isWeak: value.groups?.weak !== undefined, role: getListRole(value) },
          remainder,
        }
      : [];
  });
  const strongMention = mentions.find(({ value }) => !value.isWeak);
  if (strongMention) return strongMention;

  const { value, remainder } = extractMatch(text, UNKNOWN_LIST);
  if (!value) return mentions[0] ?? { value: undefined, remainder };
  return {
    value: {
      hasUnknownName: Boolean(value.groups?.name || value.groups?.subject),
      role: getListRole(value),
    },
    remainder,
  };
}

/** Extracts a category that is stated ("under Work"), or infers one from the words of `text`. */
export function extractCategory(
  text: string,
  { records }: SentenceContext,
): Extraction<string | undefined> {
  const categories = records.list('category');
  const candidates = categories.filter(createNameFilter(text));
  for (const { id, name } of candidates) {
    const namePattern = buildNamePattern(name);
    const { value, remainder } = extractMatch(
      text,
      compilePattern`\b(?:(?:under|as|in|to) (?:the )?${namePattern} (?:category|calendar)|(?:(?:in )?category:?|under) ${namePattern})(?!\w)`,
    );
    if (value) return { value: id, remainder };
  }
  const hints = CATEGORY_HINTS.filter(({ keywordPattern }) => keywordPattern.test(text));
  const category =
    candidates.find(({ name }) =>
      compilePattern`${buildNamePattern(name)}(?!\w)`.test(removeAccents(text)),
    ) ??
    hints.flatMap(({ namePattern }) => categories.filter(({ name }) => namePattern.test(name)))[0];
  return { value: category?.id, remainder: text };
}
