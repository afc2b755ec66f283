import { CHORE_OBJECT } from '../../vocabulary/tasks';
import { compilePattern } from '../../vocabulary/terms';
import { extractMembers, findSpeakerId } from '../mentions';
import type { IntentParser } from '../sentence';
import { listKeywords } from '../text';

const CHORE_QUESTION = compilePattern`\bchores?\b|\bwhose (?:turn|job)\b|^what jobs|^(?:who|did|has)\b.*\b${CHORE_OBJECT}\b`;
const POINTS_QUESTION =
  /\b(?:points|pts|leaderboard)\b(?! (?:of|did the|in the|does the))|^who is (?:winning|ahead|in the lead)\s*$/i;
const TOPIC_WORD = /^(?:chores?|points|chart|leaderboard)$/;

export const parseAskChores: IntentParser = ({ text, remainder, schedule, isLookup }, context) => {
  const members = extractMembers(remainder, context);
  const isTopicAlone =
    !/\bnew\b/i.test(text) &&
    listKeywords(members.remainder).every((word) => TOPIC_WORD.test(word));
  const isAssignment =
    /^(?:give (?!me)|read|get|check)/i.test(text) &&
    /\bchore\b|(?:\d|for \w+|worth \w+) ?(?:points|pts)/i.test(text);
  if (!(isLookup || isTopicAlone) || isAssignment || (schedule.repeat && !/^wh/i.test(text)))
    return undefined;

  const memberId = members.value[0] ?? findSpeakerId(text, context);
  const commands = [
    ...(CHORE_QUESTION.test(remainder)
      ? [{ intent: 'askChores', schedule, memberId } as const]
      : []),
    ...(POINTS_QUESTION.test(remainder)
      ? [{ intent: 'askPoints', schedule, memberId } as const]
      : []),
  ];
  return commands.length > 0 ? commands : undefined;
};
