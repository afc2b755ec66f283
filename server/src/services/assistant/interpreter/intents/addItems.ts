import type { RecordOf } from '@alcove/shared/contract/resources';
import type { CommandOf } from '../../commands';
import type { SentenceContext } from '../../context';
import {
  NEED,
  PHRASE_AFTER_ITEMS,
  PHRASE_BEFORE_ITEMS,
  SHORTAGE,
  TASK_INTRODUCTION,
} from '../../vocabulary/listPhrases';
import { ADD_VERB } from '../../vocabulary/phrases';
import { BUY_VERB } from '../../vocabulary/tasks';
import { compilePattern } from '../../vocabulary/terms';
import { mentionsCalendar, mentionsEvent } from '../eventSearch';
import { isProductName, mentionsProduct, splitItems, startsWithTask } from '../items';
import { extractList, findListOfKind, findListOfVerb, type ListMention } from '../mentions';
import { isDescription, isRemark } from '../remarks';
import type { IntentParser } from '../sentence';
import { GAP, stripRepeatedly } from '../text';

const LEADING_COMMAND = compilePattern`^(?:[,:-]|${PHRASE_BEFORE_ITEMS}(?![\w-]))`;
const TRAILING_COMMAND = compilePattern`(?:,|\b${PHRASE_AFTER_ITEMS})$`;
/** Follows the list's name without being an item: "…to the packing list for the trip". */
const PURPOSE = /^(?:for|so|because|since|today|tomorrow|tonight|this|next|before|when|we|i)\b/i;

const ADDITION = compilePattern`^${ADD_VERB}\b`;
const EXPLICIT_ADDITION = compilePattern`\b${ADD_VERB}\b|^(?:update|edit) |:`;
const UNKNOWN_DESTINATION = / (?:to|on) (?:my |the |our )?\S+$/i;
const FETCHING = compilePattern`^${BUY_VERB} `;
const BUYING = /^(?:buy|purchase|restock) /i;
const ORDER_REQUEST = /^(?:order|get me)|\b(?:ticket|stock|share)s?\b/i;
const SHORTAGE_REPORT = compilePattern`^${SHORTAGE} (.+)|^(.+) (?:is|are) (?:running (?:low|out)|(?:almost |all )gone)\s*$|^(?:there(?:'?s| is| are) |(?:we|i) have )?no (.+) left\s*$`;
const NEED_REPORT = compilePattern`^(?:${NEED}|(?:don'?t|do not) forget) (?!to )(.+)`;
const HOUSEHOLD_NEED = /^(?:we|\w+ needs)|need (?:more|new)/i;
const BOOKING = /\b(?:meeting|appointment)\b|\bto (?:schedule|book|set)\b/i;
const TASK_REQUEST = compilePattern`^(?:${TASK_INTRODUCTION}(?: (?:when|if|for me)\b.*?)? to|(?:note to self|(?:new|add(?: a)?) (?:task|to-do))[:,]?) (.+)`;
const REMINDER = /remind|remember|forget|note/i;

function removeCommand(text: string): string {
  return text
    .split(GAP)
    .map((part) => stripRepeatedly(part, LEADING_COMMAND, TRAILING_COMMAND))
    .filter(Boolean)
    .filter((part, index) => index === 0 || !PURPOSE.test(part))
    .join(GAP);
}

function isPurchase(text: string): boolean {
  return BUYING.test(text) || (FETCHING.test(text) && mentionsProduct(text));
}

export function inferList(text: string, context: SentenceContext) {
  if (isPurchase(text)) return findListOfKind('shopping', context);
  if (startsWithTask(text)) return findListOfKind('todo', context);
  return mentionsProduct(text) ? findListOfKind('shopping', context) : undefined;
}

function createCommand(text: string, list: RecordOf<'list'> | undefined): CommandOf<'addItems'> {
  return {
    intent: 'addItems',
    listId: list?.id,
    items: splitItems(text, list?.kind === 'shopping'),
  };
}

/** "We're out of milk", "Leo needs new shoes". */
const parseNeed: IntentParser = (sentence, context) => {
  const { text, remainder, schedule, isDated, hasForeignTopic } = sentence;
  const shortage = SHORTAGE_REPORT.exec(remainder);
  const needed = shortage?.slice(1).find(Boolean) ?? NEED_REPORT.exec(remainder)?.[1];
  if (!needed || schedule.startTime || mentionsCalendar(text) || BOOKING.test(text))
    return undefined;
  const isPlainNeed =
    !isDated && !hasForeignTopic && (shortage !== null || HOUSEHOLD_NEED.test(text));
  return isPlainNeed || mentionsProduct(needed)
    ? createCommand(needed, findListOfKind('shopping', context))
    : undefined;
};

/** "Remind me to fix the gate", "buy stamps", "pack the passports". */
const parseTask: IntentParser = ({ text, hasForeignTopic }, context) => {
  const introducedTask = TASK_REQUEST.exec(text)?.[1];
  const task = introducedTask ?? text;
  const [verb = '', ...objectWords] = task.split(' ');
  const verbList = findListOfVerb(verb, context);
  if (verbList) return createCommand(objectWords.join(' '), verbList);

  const isRequested = introducedTask
    ? REMINDER.test(text) || (startsWithTask(task) && !hasForeignTopic && !BOOKING.test(text))
    : isPurchase(text) && !ORDER_REQUEST.test(text);
  return isRequested
    ? createCommand(task, findListOfKind(isPurchase(task) ? 'shopping' : 'todo', context))
    : undefined;
};

function preferCurrentList(
  inferredList: RecordOf<'list'> | undefined,
  { records, currentListId = '' }: SentenceContext,
) {
  const currentList = records.get('list', currentListId);
  return inferredList && currentList?.kind === inferredList.kind ? currentList : inferredList;
}

/** "Add milk". When the list is unclear, as in "add milk to Costco", the reply asks for it. */
const parseBareAddition: IntentParser = ({ text, hasForeignTopic }, context) => {
  const verb = ADDITION.exec(text)?.[0].toLowerCase();
  if (!verb || mentionsCalendar(text)) return undefined;
  const itemsText = removeCommand(text);
  const list = preferCurrentList(inferList(itemsText, context), context);
  if (list?.kind === 'shopping') {
    return createCommand(
      itemsText.replace(UNKNOWN_DESTINATION, ''),
      UNKNOWN_DESTINATION.test(itemsText) ? undefined : list,
    );
  }
  const isOtherRequest = verb !== 'add' || hasForeignTopic || (!list && mentionsEvent(text));
  return isOtherRequest ? undefined : createCommand(itemsText, list);
};

/** "Milk, eggs, bread". One product alone could as well be an order or a search. */
const parseBareProducts: IntentParser = ({ text, hasForeignTopic }, context) => {
  const command = createCommand(text, findListOfKind('shopping', context));
  const areProducts = command.items.length > 1 && command.items.every(isProductName);
  return areProducts && !hasForeignTopic ? command : undefined;
};

/** "Milk on the shopping list" adds to it. "Print the shopping list" only names it. */
function impliesAddition(itemsText: string, { role, list }: ListMention): boolean {
  if (isRemark(itemsText) || isDescription(itemsText)) return false;
  if (role === 'source') return false;
  if (role === 'object') return itemsText === '' || isProductName(itemsText);
  return list?.kind === 'todo' || !startsWithTask(itemsText) || FETCHING.test(itemsText);
}

export const parseAddItems: IntentParser = (sentence, context) => {
  const { value: mention, remainder } = extractList(sentence.text, context);
  if (sentence.isDated && (!mention || mention.isWeak)) return parseNeed(sentence, context);
  if (!mention)
    return (
      parseNeed(sentence, context) ??
      parseTask(sentence, context) ??
      parseBareAddition(sentence, context) ??
      parseBareProducts(sentence, context)
    );
  if (sentence.isLookup && !mention.list) return undefined;
  const itemsText = removeCommand(remainder);
  if (!EXPLICIT_ADDITION.test(sentence.text) && !impliesAddition(itemsText, mention))
    return undefined;
  const list = mention.hasUnknownName ? undefined : (mention.list ?? inferList(itemsText, context));
  return createCommand(itemsText, list);
};
