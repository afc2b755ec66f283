import type { Command, Topic } from '../commands';
import type { SentenceContext } from '../context';
import { isScheduleEmpty } from '../schedules';
import { normalizeSentence } from './normalizeSentence';
import { parseSentence } from './parseSentence';

const PRONOUN =
  /(?<=\w )(?:it|(?:that|this)(?: one)?)(?=$| (?:to|back|up|forward|by|until|start|end|finish)\b)/i;

/** Reads "move it to 2" or "where is it" as being about the event that was last mentioned. */
export function parseReference(
  message: string,
  topics: readonly Topic[],
  context: SentenceContext,
): Command | undefined {
  const { referent, proposalId } = topics.at(-1) ?? {};
  if (!referent || proposalId) return undefined;
  const text = normalizeSentence(message);
  if (!PRONOUN.test(text)) return undefined;

  const [command] = parseSentence(text.replace(PRONOUN, 'the event'), context);
  const isEventSearch =
    command?.intent === 'moveEvent' ||
    command?.intent === 'deleteEvent' ||
    command?.intent === 'askAgenda';
  return isEventSearch && !command.query && isScheduleEmpty(command.schedule)
    ? { ...command, ...referent }
    : undefined;
}
