import { toTimeOfDay } from '@alcove/shared/calendar/timeZones';
import type { Schedule } from '../../commands';
import { getStartMinutes } from '../../schedules';
import { AGENDA_PHRASE, AVAILABILITY_WORD } from '../../vocabulary/events';
import { PUBLIC_HAPPENING } from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import { mentionsCalendar, mentionsEvent, parseEventSearch } from '../eventSearch';
import { startsWithRequest, type IntentParser, type Sentence } from '../sentence';

const AVAILABILITY = compilePattern`\b${AVAILABILITY_WORD}\b`;
const AGENDA = compilePattern`\b${AGENDA_PHRASE}\b`;
const CALENDAR_OBJECT =
  /\b(?:meetings?|appointments?|(?:my|our) (?:day|week|weekend|plans|next)|coming up|going on)\b/i;
const DETAILS_REQUEST = /\b(?:details|info\w*|about)\b/i;
const TIME_QUESTION =
  /\b(?:when|what (?:time|day|date)) (?:is|are|am|do|does|will)\b(?! (?:it|in)\b)|\bthe (?:date|time) (?:of|for)\b/i;
const SINGLE_EVENT_QUESTION = /\b(?:when|next|what (?:time|day|date)|where|how long)\b/i;
const PAST_QUESTION = /^(?:when|what (?:time|day|date)) was\b|\bdid \w+ last\b/i;
const OPEN_BOUND = /\b(after|before) (?!tomorrow|next)/i;
const FIRST_PERSON = /\b(?:i|we|my|our)\b/i;

const TOPIC_PHRASE =
  /\b(?:calendar|schedule|agenda|events|plans|reminders|appointments|meetings)\s*(?:for\s*)?$|^next \w+$/i;
const GENERIC_QUERY = /^(?:meetings?|appointments?)?$/;

const CLOCK_QUESTION =
  /\b(?:time|day|date|month|year) (?:is it|it is)\b|\bday of the week\b|^what (?:(?:day|date) is|is\s+(?:the )?(?:current )?(?:date|time|day))\s*(?:$|in\b)/i;
const ADVICE_QUESTION = /^(?:how (?:do|to|can|long to|far)|why|what (?:should|can)|who won)/i;
const PUBLIC_QUESTION = compilePattern`\b${PUBLIC_HAPPENING}\b`;

type EventSearch = ReturnType<typeof parseEventSearch>;

function namesCalendarObject(text: string): boolean {
  return (
    mentionsCalendar(text) ||
    CALENDAR_OBJECT.test(text) ||
    (DETAILS_REQUEST.test(text) && mentionsEvent(text))
  );
}

/** "Tomorrow's appointments", "next meeting". */
function isTopicAlone({ text, remainder }: Sentence, { query }: EventSearch): boolean {
  return (
    GENERIC_QUERY.test(query) &&
    !startsWithRequest(text) &&
    !/\boff\b/i.test(text) &&
    TOPIC_PHRASE.test(remainder)
  );
}

/** Whether the wording alone shows a question to be about the family's calendar. */
function isAboutCalendar(sentence: Sentence, { query, memberId }: EventSearch): boolean {
  const { text, remainder, isDated, hasForeignTopic } = sentence;
  if (hasForeignTopic) return /\bcalendar\b/i.test(text);
  if (namesCalendarObject(text)) return true;
  if (PUBLIC_QUESTION.test(remainder)) return false;
  if (AGENDA.test(remainder) || TIME_QUESTION.test(text)) return true;
  if (isDated && (memberId !== undefined || (!query && !/\b(?:you|it)\b/i.test(text)))) return true;
  const isSpecific =
    isDated ||
    memberId !== undefined ||
    FIRST_PERSON.test(text) ||
    SINGLE_EVENT_QUESTION.test(text);
  return isSpecific && mentionsEvent(text) && !ADVICE_QUESTION.test(text);
}

/** "After 5" runs to the end of the day, and "before 5" from its start. */
function widenOpenHours({ text, schedule }: Sentence): Schedule {
  const bound = OPEN_BOUND.exec(text)?.[1]?.toLowerCase();
  if (!bound || !schedule.startTime || schedule.endTime) return schedule;
  const time = toTimeOfDay(getStartMinutes(schedule, ''));
  const hours =
    bound === 'after'
      ? { startTime: time, endTime: '00:00' }
      : { startTime: '00:00', endTime: time };
  return { ...schedule, ...hours, isStartAmbiguous: false };
}

export const parseAskAgenda: IntentParser = (sentence, context) => {
  const { text, remainder, isLookup, isQuestion, isDated, hasForeignTopic } = sentence;
  const search = parseEventSearch(remainder, context);
  const isCalendarLookup = isLookup && (namesCalendarObject(text) || (isDated && !search.query));
  const isAsking = isQuestion || isCalendarLookup || isTopicAlone(sentence, search);
  if (!isAsking || (CLOCK_QUESTION.test(remainder) && !mentionsEvent(text))) return undefined;

  const schedule = widenOpenHours(sentence);
  const isPersonal = search.memberId !== undefined || FIRST_PERSON.test(text);
  if (AVAILABILITY.test(text) && (isPersonal || isDated) && !hasForeignTopic) {
    return { intent: 'askAvailability', schedule, memberId: search.memberId };
  }
  const isTentative = !isAboutCalendar(sentence, search);
  if (isTentative && !search.query) return undefined;
  const isNextOnly = SINGLE_EVENT_QUESTION.test(remainder);
  return {
    intent: 'askAgenda',
    schedule,
    ...search,
    isTentative,
    isNextOnly,
    isPast: PAST_QUESTION.test(text),
  };
};
