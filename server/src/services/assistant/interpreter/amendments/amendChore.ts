import type { CommandOf } from '../../commands';
import type { SentenceContext } from '../../context';
import { compilePattern } from '../../vocabulary/terms';
import { parseChoreParts } from '../intents/addChore';
import { NUMBER } from '../numbers';
import type { FollowUp } from '../sentence';

const WHOLE_NUMBER = compilePattern`^${NUMBER}$`;

/** "On weekends", "3 points", "give it to Leo". */
export function amendChore(
  command: CommandOf<'addChore'>,
  { text, missingPart }: FollowUp,
  context: SentenceContext,
) {
  const { title, days, points, memberIds } = parseChoreParts(
    WHOLE_NUMBER.test(text) ? `${text} points` : text,
    context,
  );
  if (title && missingPart !== 'title') return undefined;
  return {
    ...command,
    title: title || command.title,
    days: days.length > 0 ? days : command.days,
    points: points ?? command.points,
    memberId: memberIds[0] ?? command.memberId,
  };
}
