import type { SentenceContext } from '../context';
import { AGENDA_WORD, CALENDAR_NOUN, ENTRY_NOUN, EVENT_NOUN } from '../vocabulary/events';
import { LOOKUP_VERB } from '../vocabulary/phrases';
import { compilePattern } from '../vocabulary/terms';
import { extractMembers } from './mentions';
import { listKeywords } from './text';

const CALENDAR_WORD = compilePattern`\b(?:${CALENDAR_NOUN}|${ENTRY_NOUN})\b`;
const EVENT_WORD = compilePattern`\b${EVENT_NOUN}\b`;
const LEADING_LOOKUP_VERB = compilePattern`^${LOOKUP_VERB} `;
const WHOLE_AGENDA_WORD = compilePattern`^${AGENDA_WORD}$`;

export function mentionsCalendar(text: string): boolean {
  return CALENDAR_WORD.test(text);
}

export function mentionsEvent(text: string): boolean {
  return EVENT_WORD.test(text);
}

/** Reads which existing event a sentence without its time phrases refers to. */
export function parseEventSearch(remainder: string, context: SentenceContext) {
  const members = extractMembers(remainder.replace(LEADING_LOOKUP_VERB, ''), context);
  const keywords = listKeywords(members.remainder).filter((word) => !WHOLE_AGENDA_WORD.test(word));
  return { query: keywords.join(' '), memberId: members.value[0] };
}
