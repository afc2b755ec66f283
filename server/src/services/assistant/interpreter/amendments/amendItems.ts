import { findListById } from '@alcove/shared/assistant/defaultLists';
import type { CommandOf } from '../../commands';
import type { SentenceContext } from '../../context';
import { countMatchingKeywords } from '../../matching';
import { inferList } from '../intents/addItems';
import { mentionsProduct, splitItems } from '../items';
import { extractList } from '../mentions';
import type { FollowUp } from '../sentence';
import { listKeywords } from '../text';

const SUBSTITUTIONS = [
  /^(?:change|swap|switch|replace) (?<previous>.+?) (?:to|for|with) (?<next>.+)/i,
  /^(?<next>.+?),? (?:instead of|rather than|not) (?<previous>.+)/i,
];
const REMOVAL = /^(?:no|not|remove|without|skip|drop|forget) (.+)/i;
const ITEM_OPENER = /\b(?:and|also|mean|meant|said|make|change)\b/i;
const MAX_BARE_ITEM_WORDS = 2;

function isNamedBy(item: string, phrase = ''): boolean {
  const keywords = listKeywords(phrase);
  return keywords.length > 0 && countMatchingKeywords(keywords, item) === keywords.length;
}

function removeNamedItems(items: string[], { opener, text }: FollowUp): string[] {
  const phrase = (REMOVAL.exec(text) ?? REMOVAL.exec(opener + text))?.[1];
  return items.filter((item) => !isNamedBy(item, phrase));
}

function substituteItem(items: string[], text: string): string[] | undefined {
  const { previous, next = '' } =
    SUBSTITUTIONS.map((pattern) => pattern.exec(text)?.groups).find(Boolean) ?? {};
  const index = items.findIndex((item) => isNamedBy(item, previous));
  return index < 0 ? undefined : items.toSpliced(index, 1, ...splitItems(next, false));
}

function isEnumeration({ text, opener, missingPart, isRequest, isDated }: FollowUp): boolean {
  if (missingPart === 'items') return true;
  const isBare = splitItems(text, true).every(
    (item) => item.split(' ').length <= MAX_BARE_ITEM_WORDS,
  );
  return !isRequest && !isDated && (ITEM_OPENER.test(opener) || (isBare && mentionsProduct(text)));
}

/** "And eggs", "not the milk", "make it oat milk", "put it on Packing". */
export function amendItems(
  command: CommandOf<'addItems'>,
  followUp: FollowUp,
  context: SentenceContext,
) {
  const { value: mention, remainder } = extractList(followUp.text, context);
  if (mention?.list && listKeywords(remainder).length === 0)
    return { ...command, listId: mention.list.id };
  const substitutedItems = substituteItem(command.items, followUp.text);
  if (substitutedItems) return { ...command, items: substitutedItems };
  const keptItems = removeNamedItems(command.items, followUp);
  if (keptItems.length < command.items.length) return { ...command, items: keptItems };
  if (!isEnumeration(followUp)) return undefined;

  const list =
    mention?.list ?? findListById(command.listId, context.records) ?? inferList(remainder, context);
  const items = splitItems(remainder, list?.kind === 'shopping');
  if (items.length === 0) return undefined;
  if (followUp.isReplacement) keptItems.pop();
  return { ...command, listId: list?.id, items: [...new Set([...keptItems, ...items])] };
}
