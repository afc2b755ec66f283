import type { SentenceContext } from '../context';
import { CALENDAR_NOUN, ENTRY_NOUN, EVENT_KIND } from '../vocabulary/events';
import {
  ADD_VERB,
  DETERMINER,
  PLAN_STATEMENT,
  REMIND_PHRASE,
  SCHEDULE_VERB,
} from '../vocabulary/phrases';
import { compileGlobalPattern, compilePattern } from '../vocabulary/terms';
import { extractCategory, extractMembers } from './mentions';
import { capitalizeText, GAP, listKeywords, removeSpan, stripRepeatedly } from './text';

const COMMAND_VERB = `(?:${ADD_VERB}|${SCHEDULE_VERB})`;
const ENTRY = `(?:(?:calendar|repeating|recurring) )*(?:${ENTRY_NOUN}|note(?= to| that| of))(?: date)?`;

const CALENDAR_MENTION = compileGlobalPattern`\b(?:on ?to|to|on|into|in) (?:${DETERMINER} )?(?:(?:family|google|shared) )?(?:${CALENDAR_NOUN}|reminders|events)\b|^save the date\b|\b(?:mark|update|block) ${DETERMINER} ${CALENDAR_NOUN}(?: with)?|^calendar\b`;
const LEADING_COMMAND = compilePattern`^(?:[,:.-]|(?:${COMMAND_VERB}(?: me| us)?(?: up| down| in| out| off)?(?: time)?|(?:send|give)(?: me| out)?(?= .{0,20}${ENTRY_NOUN})|${REMIND_PHRASE}|${ENTRY}(?: out| set)?|${PLAN_STATEMENT}|${DETERMINER}|new|repeat|recurring|upcoming|called|named|titled|saying|about|regarding|of|for|as|and|is|it'?s|it|me)(?![\w'-]))`;
const TRAILING_COMMAND = compilePattern`(?:\b(?:and |so |can you ){0,3}(?:(?:${COMMAND_VERB}|mark|make|repeat) (?:it|this|that|(?:${DETERMINER} )?${ENTRY})(?: (?:down|up|in|for (?:it|that|this)))?|remind (?:me|us)(?: (?:of|about) (?:it|that|this))?|and repeat|as an? ${ENTRY}|reminder)|(?<=\n )${COMMAND_VERB})$`;
/** Whatever few words lead up to "remind me to" or "a reminder for". */
const REMINDER_PREAMBLE =
  /^(?:\S+ ){1,4}?(?=(?:remind (?:me|us)|an? reminder|remember(?= to))\s+(?:to|about|of|for|that) (?!it|this|that)\w)/i;
const INVITATION =
  /^send (?:out )?an? (?:calendar |meeting )?(?:invite|invitation|request)(?: out)? to ([^\n]+?)(?: for (\w[^\n]*?))?(?=(?: for)? ?\n|$)/i;
const DANGLING_WORD =
  /(?:[,:;.(-]|(?:^| )(?:is|are|will be|(?:that|which|it) is|starts?|begins?|happening|scheduled|confirmed|for|at|the|an?|and|of|my|from|to))$|^[,:;.)-]/i;
const LOCATION =
  /(?<!\b(?:[Ll]ook|[Ll]ooking|good) )\b(?:[Aa]t|(?<!(?:[Cc]heck|[Tt]urn|[Hh]and) )in(?= (?:the |room |conference |\p{Lu}))|on(?= [Zz]oom)) (?!\d+$)(?<place>[^\n,]+?)(?= (?:with|for|to|about|and then)\b| ?[\n,]|$)/u;
const NEEDS_PLACE = compilePattern`^(?:${EVENT_KIND}|be|meet|stop|arrive|)$`;
const STARTS_WITH_REMINDER = compilePattern`^${REMIND_PHRASE}`;
const PLACEHOLDER_WORD = compilePattern`^(?:${ENTRY_NOUN}|${CALENDAR_NOUN}|date|person|someone|time|item)$`;

/** Removes "set a reminder to". What follows "to" is the title, even if it begins with "book". */
function removeCommand(text: string): string {
  const rest = stripRepeatedly(
    text.replace(REMINDER_PREAMBLE, ''),
    LEADING_COMMAND,
    TRAILING_COMMAND,
  );
  const task = /^to\s+(.*)/is.exec(rest)?.[1];
  if (task === undefined) return rest;
  return STARTS_WITH_REMINDER.test(task) ? removeCommand(task) : task;
}

/** Joins what is left between the gaps, without the words that led into them. */
function joinTitle(text: string): string {
  const parts = text.split(GAP).map((part) => stripRepeatedly(part, DANGLING_WORD));
  const title = parts
    .filter(Boolean)
    .join(' ')
    .replace(/^wake (?:me|us)(?: up)?/i, 'wake up');
  return listKeywords(title).every((word) => PLACEHOLDER_WORD.test(word))
    ? ''
    : capitalizeText(title.replace(/^(?=with )/i, 'meeting '));
}

/** Reads an event's title, place, category and members from a sentence without its time phrases. */
export function parseEventDetails(remainder: string, context: SentenceContext) {
  const category = extractCategory(remainder, context);
  const text = removeCommand(
    category.remainder
      .replace(CALENDAR_MENTION, GAP)
      .replace(INVITATION, (_, guests: string, subject = 'meeting') => `${subject} with ${guests}`),
  );
  const match = LOCATION.exec(text);
  const titleWithoutPlace = joinTitle(
    match ? removeSpan(text, match.index, match[0].length) : text,
  );
  const needsPlace = NEEDS_PLACE.test(extractMembers(titleWithoutPlace, context).remainder.trim());
  return {
    title: needsPlace ? joinTitle(text) : titleWithoutPlace,
    location: match?.groups?.place && capitalizeText(match.groups.place),
    categoryId: category.value,
    memberIds: extractMembers(text, context).value,
  };
}
