import type { RecordOf } from '@alcove/shared/contract/resources';
import type { CommandOf } from '../../commands';
import type { SentenceContext } from '../../context';
import { findListById } from '../../defaultLists';
import { countMatchingKeywords } from '../../matching';
import { ADD_VERB, REMIND_PHRASE, REMINDER_NOUN } from '../../vocabulary/phrases';
import { BUY_VERB } from '../../vocabulary/tasks';
import { compilePattern } from '../../vocabulary/terms';
import { mentionsCalendar, mentionsEvent } from '../eventSearch';
import { mentionsProduct, splitItems, startsWithTask } from '../items';
import { extractList, findListOfKind, findListOfVerb } from '../mentions';
import type { FollowUp, IntentParser, Sentence } from '../sentence';
import { GAP, listKeywords, stripRepeatedly } from '../text';

const SUBJECT =
  "(?:(?:i|we)(?:'?re|'?m|'?ve|'ll| are| am| have| will)? )?(?:(?:also|still|just|almost|nearly|all|gonna|really) )*";
const SHORTAGE = `${SUBJECT}(?:(?:(?:running|ran|run|getting) )?(?:out of|low on|short on)|(?:no )?more|(?:don'?t|do not) have (?:any|enough)|used (?:up|the last of))`;
const NEED = `(?:${SUBJECT}(?:need|could use)|\\w+ needs)`;
const TASK_INTRODUCTION = `(?:${REMIND_PHRASE}|(?:set|add|create|make) (?:an? )?(?:${REMINDER_NOUN}|note|task)|reminder|${SUBJECT}(?:need|have|got))`;

const ADDITION = compilePattern`^${ADD_VERB}\b`;
const SHORTAGE_REPORT = compilePattern`^${SHORTAGE} (.+)|^(.+) (?:is|are) (?:running (?:low|out)|(?:almost |all )gone)$|^(?:there(?:'?s| is| are) |(?:we|i) have )?no (.+) left$`;
const NEED_REPORT = compilePattern`^(?:${NEED}|(?:don'?t|do not) forget) (?!to )(.+)`;
const TASK_REQUEST = compilePattern`^(?:${TASK_INTRODUCTION}(?: (?:when|if|for me)\b.*?)? to|(?:note to self|(?:new|add(?: a)?) (?:task|to-do))[:,]?) (.+)`;
const PURCHASE = compilePattern`^${BUY_VERB} `;
const LEADING_COMMAND = compilePattern`^(?:[,:-]|(?:${ADD_VERB}(?! tarts?| mats?| cards?)(?: down| in)?|${TASK_INTRODUCTION} to|${REMIND_PHRASE}|${SHORTAGE}|${NEED}|needs|(?:i|we) want|make sure|list|(?:update|open|edit)$|with|and|that|to)(?![\w-]))`;
const TRAILING_COMMAND = compilePattern`(?:,|\b(?:so |and |can you )*${ADD_VERB}(?: (?:it|them|that|those|some))| added| (?:should|needs? to|can) (?:go|be)| (?:is|are)(?: finished| gone| empty| out| low| running (?:low|out))?| goes)$`;
/** Follows the list's name without being an item: "…to the packing list for the trip". */
const PURPOSE = /^(?:for|so|because|since|today|tomorrow|tonight|this|next|before|when|we|i)\b/i;
const MAX_BARE_ITEM_WORDS = 2;

function removeCommand(text: string): string {
  return text
    .split(GAP)
    .map((part) => stripRepeatedly(part, LEADING_COMMAND, TRAILING_COMMAND))
    .filter(Boolean)
    .filter((part, index) => index === 0 || !PURPOSE.test(part))
    .join(GAP);
}

function isPurchase(text: string): boolean {
  return /^(?:buy|purchase|restock) /i.test(text) || (PURCHASE.test(text) && mentionsProduct(text));
}

function inferList(text: string, context: SentenceContext) {
  if (startsWithTask(text) && !isPurchase(text)) return findListOfKind('todo', context);
  return isPurchase(text) || mentionsProduct(text)
    ? findListOfKind('shopping', context)
    : undefined;
}

function createCommand(text: string, list: RecordOf<'list'> | undefined): CommandOf<'addItems'> {
  return {
    intent: 'addItems',
    listId: list?.id,
    items: splitItems(text, list?.kind === 'shopping'),
  };
}

/** Reads a request that names no list: "we're out of milk", "remind me to fix the gate". */
function parseImpliedList(
  { text, remainder, schedule, isDated, hasForeignTopic }: Sentence,
  context: SentenceContext,
) {
  const shortage = SHORTAGE_REPORT.exec(remainder.replace(/\s*\n\s*$/, ''));
  const neededText = shortage?.slice(1).find(Boolean) ?? NEED_REPORT.exec(remainder)?.[1];
  const isSupply =
    neededText &&
    (mentionsProduct(neededText) ||
      (!isDated &&
        !hasForeignTopic &&
        (shortage ?? /^(?:we|\w+ needs)|need (?:more|new)/i.test(text))));
  if (
    isSupply &&
    !schedule.startTime &&
    !mentionsCalendar(text) &&
    !/\b(?:meeting|appointment)\b/i.test(text)
  ) {
    return createCommand(neededText, findListOfKind('shopping', context));
  }
  if (isDated) return undefined;

  const task = TASK_REQUEST.exec(text)?.[1];
  const [, verb = '', objects] = /^(\w+) (.+)/.exec(task ?? text) ?? [];
  const verbList = findListOfVerb(verb, context);
  if (objects && verbList) return createCommand(objects, verbList);

  const isReminder = /remind|remember|forget|note/i.test(text);
  if (
    task &&
    (isReminder || (startsWithTask(task) && !hasForeignTopic && !/^(?:sched|book|set)/i.test(task)))
  ) {
    return createCommand(task, findListOfKind(isPurchase(task) ? 'shopping' : 'todo', context));
  }
  if (isPurchase(text) && !/^(?:order|get me)|\b(?:ticket|stock|share)s?\b/i.test(text))
    return createCommand(text, inferList(text, context));

  if (!ADDITION.test(text) || mentionsCalendar(text)) return undefined;
  const itemsText = removeCommand(text);
  const list = inferList(itemsText, context);
  const isProduct = list?.kind === 'shopping';
  if (!isProduct && (hasForeignTopic || !/^add/i.test(text) || (!list && mentionsEvent(text))))
    return undefined;
  // "Add milk to Costco" names a list that does not exist.
  const [, productsText] =
    (isProduct && /^(.+) (?:to|on) (?:my |the |our )?\S+$/i.exec(itemsText)) || [];
  return productsText ? createCommand(productsText, undefined) : createCommand(itemsText, list);
}

export const parseAddItems: IntentParser = (sentence, context) => {
  const { value: mention, remainder } = extractList(sentence.text, context);
  if (!mention || (mention.isWeak && sentence.isDated)) return parseImpliedList(sentence, context);
  if (sentence.schedule.startTime && /^(?:remind|set)/i.test(sentence.text)) return undefined;
  if (sentence.isLookup && !mention.list) return undefined;
  const itemsText = removeCommand(remainder);
  return createCommand(
    itemsText,
    mention.hasUnknownName ? undefined : (mention.list ?? inferList(itemsText, context)),
  );
};

/** "And eggs", "not the milk", "make it oat milk", "put it on Packing". */
export function amendAddItems(
  command: CommandOf<'addItems'>,
  followUp: FollowUp,
  context: SentenceContext,
) {
  const { text, opener, missingPart, isDated } = followUp;
  const { value: mention, remainder } = extractList(text, context);
  if (mention?.list && listKeywords(remainder).length === 0)
    return { ...command, listId: mention.list.id };

  const removal = /^(?:no|not|remove|without|skip|drop|forget) (.+)/i.exec(
    /^no $/i.test(opener) ? `no ${text}` : text,
  );
  const removedKeywords = listKeywords(removal?.[1] ?? '');
  const keptItems = command.items.filter(
    (item) => !removal || countMatchingKeywords(removedKeywords, item) < removedKeywords.length,
  );
  if (keptItems.length < command.items.length) return { ...command, items: keptItems };

  const isEnumeration =
    !followUp.isRequest &&
    !isDated &&
    (/\b(?:and|also|mean|meant|said|make|change)\b/i.test(opener) ||
      (mentionsProduct(text) &&
        splitItems(text, true).every((item) => item.split(' ').length <= MAX_BARE_ITEM_WORDS)));
  if (!isEnumeration && missingPart !== 'items') return undefined;
  const list =
    mention?.list ?? findListById(command.listId, context.records) ?? inferList(remainder, context);
  const { items } = createCommand(remainder, list);
  const isReplacement =
    /\b(?:no|mean|meant|said|make|change|sorry|actually)\b/i.test(opener) &&
    !/\b(?:too|also|as well)\b/i.test(text);
  return {
    ...command,
    listId: list?.id,
    items: [...new Set([...command.items.slice(0, isReplacement ? -1 : undefined), ...items])],
  };
}
