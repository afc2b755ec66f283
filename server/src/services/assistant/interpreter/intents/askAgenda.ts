import { AGENDA_PHRASE, AVAILABILITY_WORD } from '../../vocabulary/events';
import { PUBLIC_HAPPENING } from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import { mentionsCalendar, mentionsEvent, parseEventSearch } from '../eventSearch';
import { startsWithRequest, type IntentParser } from '../sentence';

const AVAILABILITY = compilePattern`\b${AVAILABILITY_WORD}\b`;
const AGENDA = compilePattern`\b${AGENDA_PHRASE}\b`;
const CALENDAR_OBJECT =
  /\b(?:meetings?|appointments?|(?:my|our) (?:day|week|weekend|plans|next)|coming up|going on)\b/i;
const TIME_QUESTION =
  /\b(?:when|what (?:time|day|date)) (?:is|are|am|do|does|will)\b(?! (?:it|in)\b)|\bthe (?:date|time) (?:of|for)\b/i;
const CLOCK_QUESTION =
  /\b(?:time|day|date|month|year) (?:is it|it is)\b|\bday of the week\b|^what (?:(?:day|date) is|is\s+(?:the )?(?:current )?(?:date|time|day))\s*(?:$|in\b)/i;
const GENERIC_QUERY = /^(?:meetings?|appointments?)?$/;
const PUBLIC_QUESTION = compilePattern`\b${PUBLIC_HAPPENING}\b`;
const NEXT_ONLY = /\b(?:when|next|what (?:time|day|date)|where|how long)\b/i;

export const parseAskAgenda: IntentParser = (sentence, context) => {
  const { text, remainder, schedule, isLookup, isQuestion, isDated, hasForeignTopic } = sentence;
  const { query, memberId } = parseEventSearch(remainder, context);
  const isTopicAlone =
    GENERIC_QUERY.test(query) &&
    !startsWithRequest(text) &&
    /\b(?:calendar|schedule|agenda|events|plans|reminders|appointments|meetings)\s*(?:for\s*)?$|^next \w+$/i.test(
      remainder,
    );
  const namesCalendar =
    mentionsCalendar(text) ||
    CALENDAR_OBJECT.test(text) ||
    (/\b(?:details|info\w*|about)\b/i.test(text) && mentionsEvent(text));
  if (!isQuestion && !isTopicAlone && !(isLookup && (namesCalendar || (isDated && !query))))
    return undefined;

  const isPersonal = memberId !== undefined || /\b(?:i|we|my|our)\b/i.test(text);
  if (AVAILABILITY.test(text) && (isPersonal || isDated) && !hasForeignTopic) {
    return { intent: 'askAvailability', schedule, memberId };
  }
  if (CLOCK_QUESTION.test(remainder)) return undefined;

  const hasEvidence =
    namesCalendar ||
    isTopicAlone ||
    (isDated && memberId !== undefined) ||
    AGENDA.test(remainder) ||
    TIME_QUESTION.test(text) ||
    (mentionsEvent(text) &&
      (isPersonal || isDated || NEXT_ONLY.test(text)) &&
      !/^(?:how (?:do|to|can)|why|what (?:should|can)|who won)/i.test(text)) ||
    (isDated && !query && !/\b(?:you|it)\b/i.test(text));
  const isTentative =
    !hasEvidence ||
    (hasForeignTopic && !/\bcalendar\b/i.test(text)) ||
    (PUBLIC_QUESTION.test(remainder) && !namesCalendar && !/\bparty\b/i.test(text));
  if (isTentative && !query) return undefined;
  return {
    intent: 'askAgenda',
    schedule,
    query,
    memberId,
    isTentative,
    isNextOnly: NEXT_ONLY.test(remainder),
  };
};
