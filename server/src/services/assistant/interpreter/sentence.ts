import type { Command, MissingPart, Schedule } from '../commands';
import type { SentenceContext } from '../context';
import {
  ADD_VERB,
  CHECK_VERB,
  DELETE_VERB,
  FOREIGN_TOPIC,
  LOOKUP_VERB,
  QUESTION_ENDING,
  QUESTION_OPENER,
  REMIND_PHRASE,
  SCHEDULE_VERB,
} from '../vocabulary/phrases';
import { compilePattern } from '../vocabulary/terms';
import { extractSchedule } from './time/extractSchedule';

/** A normalized sentence with the facts that several intents need. */
export interface Sentence {
  text: string;
  schedule: Schedule;
  /** `text` without its time phrases. */
  remainder: string;
  /** The schedule is enough to place something on the calendar. */
  isDated: boolean;
  isQuestion: boolean;
  /** A question, or a request such as "read me…" that may be one. */
  isLookup: boolean;
  hasForeignTopic: boolean;
}

/** Returns undefined when the sentence does not have this intent. */
export type IntentParser = (
  sentence: Sentence,
  context: SentenceContext,
) => Command | Command[] | undefined;

/** A message that may continue an earlier command. Its text excludes openers such as "make it". */
export interface FollowUp extends Sentence {
  /** The opener that was removed, or ''. */
  opener: string;
  /** It replaces what was said instead of adding to it: "no, for Sam". */
  isReplacement: boolean;
  /** It picks another record: "the Tuesday one". */
  isSelection: boolean;
  /** The text is also a complete request on its own. */
  isRequest: boolean;
  /** The part that the assistant asked for. */
  missingPart?: MissingPart;
}

const QUESTION = compilePattern`^${QUESTION_OPENER}\b|\b${QUESTION_ENDING}$`;
const QUESTION_AFTER_TIME = compilePattern`^[\s,]+(?=wh|any|do )${QUESTION_OPENER}\b`;
const CONDITIONAL_REMINDER = /^when .* remind (?:me|us) to /i;
const LOOKUP = compilePattern`^${LOOKUP_VERB}\b(?! (?:me )?an? (?:remind|alert|notif|heads))`;
const FOREIGN_TOPIC_PATTERN = compilePattern`\b${FOREIGN_TOPIC}\b`;
const PLURAL_SUBJECT =
  /\b(?:schedule|agenda|events|meetings|appointments|reminders|calendar (?:for|at|between))\b/i;
const REQUEST = compilePattern`^(?:${QUESTION_OPENER}|${ADD_VERB}|${SCHEDULE_VERB}|${REMIND_PHRASE}|${DELETE_VERB}|${CHECK_VERB} off|move|reschedule|postpone|assign|(?:i|we) (?:also )?need|we(?:'re| are) out of)\b`;

export function analyzeSentence(text: string, context: SentenceContext): Sentence {
  const { value: schedule, remainder } = extractSchedule(text, context);
  const isQuestion =
    (QUESTION.test(text) || QUESTION_AFTER_TIME.test(remainder)) &&
    !CONDITIONAL_REMINDER.test(text);
  return {
    text,
    schedule,
    remainder,
    isDated: Boolean(schedule.date ?? schedule.startTime ?? schedule.repeat ?? schedule.isPeriod),
    isQuestion,
    // "Review meeting Thursday at 2" states a time, so it asks for none.
    isLookup:
      isQuestion ||
      (LOOKUP.test(text) &&
        !((schedule.startTime ?? schedule.repeat) && !PLURAL_SUBJECT.test(text))),
    hasForeignTopic: FOREIGN_TOPIC_PATTERN.test(text),
  };
}

export function startsWithRequest(text: string): boolean {
  return REQUEST.test(text);
}
