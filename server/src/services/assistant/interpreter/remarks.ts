import { FOREIGN_COMMAND } from '../vocabulary/phrases';
import { AUXILIARY_VERB, OPINION, PAST_TENSE, PERSONAL_PRONOUN } from '../vocabulary/remarks';
import { compilePattern } from '../vocabulary/terms';

const FOREIGN_REQUEST = compilePattern`^${FOREIGN_COMMAND}\b`;
const REMARK = compilePattern`(?:^|\b)(?:${OPINION}|${PAST_TENSE}|${PERSONAL_PRONOUN})\b`;
/** "Is coming" and "is away" state a plan, so they do not count. */
const DESCRIPTION = compilePattern`\b${AUXILIARY_VERB}(?![\w']| (?:\w+ing|away|off|out|closed|home|at|in)\b)`;

/** Whether `text` asks for something other than a calendar, a list or a chore. */
export function isForeignRequest(text: string): boolean {
  return FOREIGN_REQUEST.test(text);
}

/** Whether `text` is small talk: "see you tomorrow", "today was long". */
export function isRemark(text: string): boolean {
  return REMARK.test(text);
}

/** Whether `text` is a clause that describes something, as opposed to a title or a task. */
export function isDescription(text: string): boolean {
  return DESCRIPTION.test(text);
}
