import { COMPLETION_VERB, REMOVAL_WISH } from '../../vocabulary/changes';
import { CHECK_VERB, DELETE_VERB } from '../../vocabulary/phrases';
import { compileGlobalPattern, compilePattern } from '../../vocabulary/terms';
import { mentionsCalendar, mentionsEvent } from '../eventSearch';
import { mentionsProduct } from '../items';
import { extractList, extractMembers, findSpeakerId } from '../mentions';
import type { IntentParser } from '../sentence';

const DONE = '(?:done|completed?|finished|bought|packed|purchased)';
const REQUEST = compilePattern`^(?:tick\b|complete\b|done with\b|${CHECK_VERB}\b(?=.*\b(?:off|${DONE})\b)|(?:cross|scratch|strike)(?: out|(?=.* from .*list)))`;
const REMOVAL = compilePattern`^(?:${DELETE_VERB}|take(?=.* (?:off|from)\b)|drop(?! off))\b`;
const PASSIVE_REMOVAL = compilePattern`\b${REMOVAL_WISH}`;
const REPORT = compilePattern`^(?:(?:i|we|\s*\n)(?:'ve| have| has| is| am|'m)?(?: just| already)? ${COMPLETION_VERB}|got|bought|finished)(?: up| with)?\b`;
const STATE = compilePattern`\b(?:is|are) (?:all )?${DONE}\s*$|\bdone\s*$`;
const STATE_WORDS = compileGlobalPattern`\b(?:${REMOVAL_WISH}|off|(?:as |is |are )?${DONE}|chores?)\b`;

/** "Tick off milk", "take eggs off the list", "Sam did the dishes". */
export const parseCheckOff: IntentParser = ({ text, remainder, schedule, isDated }, context) => {
  const isFuture =
    schedule.startTime ?? schedule.repeat ?? (schedule.date && schedule.date > context.today);
  const list = extractList(remainder, context);
  const isProductRemoval = mentionsProduct(text) && !isDated && !mentionsEvent(text);
  const isRequest =
    REQUEST.test(text) ||
    ((REMOVAL.test(text) || PASSIVE_REMOVAL.test(text)) &&
      (list.value !== undefined || isProductRemoval));
  const members = extractMembers(list.remainder, context);
  const isReport =
    !isFuture &&
    !/\bgot (?:an?|to) /i.test(text) &&
    (REPORT.test(members.remainder) || STATE.test(remainder));
  if (!(isRequest || isReport) || mentionsCalendar(text)) return undefined;

  const verb = [REQUEST, REMOVAL, REPORT]
    .map((pattern) => pattern.exec(isRequest ? text : members.remainder))
    .find(Boolean);
  return {
    intent: 'checkOff',
    schedule,
    query: members.remainder
      .slice(verb?.[0].length)
      .replace(STATE_WORDS, '')
      .replace(/\s+/g, ' ')
      .trim(),
    listId: list.value?.list?.id,
    memberId: members.value[0] ?? findSpeakerId(list.remainder, context),
    isTentative: !isRequest,
    recordIds: [],
  };
};
