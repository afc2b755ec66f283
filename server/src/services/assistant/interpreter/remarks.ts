import { FOREIGN_COMMAND } from '../vocabulary/phrases';
import {
  AUXILIARY_VERB,
  CLAUSE_WORD,
  NEGATION,
  OPINION,
  PAST_TENSE,
  SECOND_PERSON,
} from '../vocabulary/remarks';
import { compilePattern } from '../vocabulary/terms';

const FOREIGN_REQUEST = compilePattern`^${FOREIGN_COMMAND}\b`;
const REMARK = compilePattern`(?:^|\b)(?:${OPINION}|${PAST_TENSE}|${SECOND_PERSON}|${NEGATION})\b`;
/** "Great Wolf Lodge", "Hope's". */
const PROPER_NAME = /\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)+|\b(?!It|That|He|She)\p{Lu}\p{Ll}+'s/gu;
const CLAUSE = compilePattern`\b${CLAUSE_WORD}\b`;
/** "Is coming" and "is away" state a plan, so they do not count. */
const DESCRIPTION = compilePattern`\b${AUXILIARY_VERB}(?![\w']| (?:\w+ing|away|off|out|closed|home|here|due|at|in)\b)`;

/** Whether `text` asks for something other than a calendar, a list or a chore. */
export function isForeignRequest(text: string): boolean {
  return FOREIGN_REQUEST.test(text.trim());
}

/** Whether `text` is small talk: "see you tomorrow", "today was long". */
export function isRemark(text: string): boolean {
  return REMARK.test(text.replace(PROPER_NAME, 'name'));
}

/** Whether `text` is a clause that describes something, as opposed to a title or a task. */
export function isDescription(text: string): boolean {
  return DESCRIPTION.test(text);
}

export function isNounPhrase(text: string): boolean {
  return !isDescription(text) && !CLAUSE.test(text);
}
