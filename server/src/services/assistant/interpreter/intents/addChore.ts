import type { SentenceContext } from '../../context';
import { getWeekday } from '@alcove/shared/calendar/dates';
import { DETERMINER } from '../../vocabulary/phrases';
import { CHORE_OBJECT, CHORE_VERB } from '../../vocabulary/tasks';
import { compileGlobalPattern, compilePattern } from '../../vocabulary/terms';
import { extractList, extractMembers, findSpeakerId } from '../mentions';
import { NUMBER, parseNumber } from '../numbers';
import type { IntentParser } from '../sentence';
import { capitalizeText, extractMatch, GAP, listKeywords, stripRepeatedly } from '../text';
import { extractSchedule } from '../time/extractSchedule';
import { rewriteSpokenTimes } from '../time/spokenTimes';
import { parseWeekdaySet, WEEKDAY_SET } from '../time/weekdays';

const POINTS = compilePattern`\b(?:(?:for|worth|(?:and )?(?:gets?|earns?)|at|with) )?(?:(${NUMBER}|a(?= )|no)[ -]?(?:points?|pts?|stars?)(?: each(?: time)?| a day)?|points?:? (${NUMBER}))\b`;
const DAYS = compilePattern`\b(?:on |every |each |at )?(?:the )?(${WEEKDAY_SET})(?: (?:morning|afternoon|evening|night)s?)?`;
const CHORE_WORD = /\bchores?\b|^assign\b/i;
const DUTY =
  /(?:'s|s|my|new|a) (?:new )?(?:job|duty|responsibility|turn to)\b(?! interview| fair)|\b(?:job for|in charge of|responsible for)\b/i;
const HOUSEWORK = compilePattern`\b${CHORE_OBJECT}\b`;
const CHORE_MENTION = compileGlobalPattern`\b(?:(?:as|on|to) )?(?:${DETERMINER} )?(?:new |weekly |recurring )*(?:chores?|job|duty|responsibility|task|turn(?= to))(?: chart| list| board)?\b|\bin charge of\b|\bresponsible for\b`;
const LEADING_COMMAND =
  /^(?:add|assign|give|create|new|have|let|get(?= +\n)|schedule|set up|set(?= +\n)|make(?= +\n| \w+ing| (?:the )?(?:dishes|laundry))|put(?! away| out)(?=[^]*\b(?:on|down)\b))\b/i;
const LEADING_WORD =
  /^(?:[,:;.)=-]|(?:is|are|to|for|of|on|and|me|i|should|must|will|can|has|have|needs?|want|gets|down|called|it'?s)\b)/i;
const TRAILING_WORD =
  /(?:[,:;.(=-]|(?:^| )(?:assign(?:ed)?(?: it)?|is|are|to|for|on|and|as|an?|the|me|my|worth|duty))$/i;
const THIRD_PERSON_VERB = compilePattern`^(?:(${CHORE_VERB})e?s|(tid|empt|dr)ies)\b`;

function joinTitle(text: string): string {
  const parts = text.replace(CHORE_MENTION, GAP).replace(LEADING_COMMAND, '').split(GAP);
  const title = parts
    .map((part) => stripRepeatedly(part, LEADING_WORD, TRAILING_WORD))
    .filter(Boolean)
    .join(' ')
    .replace(/^the /i, '')
    .replace(THIRD_PERSON_VERB, (_, verb?: string, stem?: string) => verb ?? `${stem}y`);
  return listKeywords(title).length > 0 ? capitalizeText(title) : '';
}

export function parseChoreParts(text: string, context: SentenceContext) {
  const points = extractMatch(text, POINTS);
  const days = extractMatch(rewriteSpokenTimes(points.remainder), DAYS);
  const {
    value: { date },
    remainder,
  } = extractSchedule(days.remainder, context);
  const members = extractMembers(remainder, context);
  const pointsText = points.value?.[1] ?? points.value?.[2];
  const datedDays = date ? [getWeekday(date)] : [];
  return {
    title: joinTitle(members.remainder),
    days: days.value?.[1] ? parseWeekdaySet(days.value[1]) : datedDays,
    points: pointsText ? parseNumber(pointsText.replace(/^no$/i, '0')) : undefined,
    memberIds: members.value.length > 0 ? members.value : [findSpeakerId(text, context)],
  };
}

/** A chore is named as one, carries points, or is housework that a member does regularly. */
export const parseAddChore: IntentParser = ({ text, schedule }, context) => {
  const isRoutine =
    (schedule.repeat ?? (schedule.endDate && DAYS.test(text))) &&
    !schedule.startTime &&
    HOUSEWORK.test(text) &&
    !/\bremind/i.test(text);
  const isMembersDuty =
    (isRoutine || DUTY.test(text)) && extractMembers(text, context).value.length > 0;
  const hasPoints = POINTS.test(text) && !/\bstars?\b|\bpoint \w+$/i.test(text.replace(DAYS, ''));
  if (!CHORE_WORD.test(text) && !hasPoints && !isMembersDuty) return undefined;
  if (/^(?:add|put)/i.test(text) && extractList(text, context).value?.list?.kind === 'shopping')
    return undefined;
  const { memberIds, ...parts } = parseChoreParts(text, context);
  return memberIds.map((memberId) => ({ intent: 'addChore', memberId, ...parts }));
};
