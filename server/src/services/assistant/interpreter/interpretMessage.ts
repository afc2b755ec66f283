import { TEXT_LIMITS } from '@alcove/shared/contract/limits';
import type { Command, Topic } from '../commands';
import type { SentenceContext } from '../context';
import { parseClauses } from './clauses';
import { parseFollowUp } from './followUps';
import { mayDescribeEvent } from './intents/addEvent';
import { normalizeSentence } from './normalizeSentence';
import { parseReference } from './references';
import { analyzeSentence, startsWithRequest } from './sentence';

interface Interpretation {
  /** Empty when the message is not understood. */
  commands: Command[];
  /** The topic that the message answers or corrects. */
  continuedTopic?: Topic;
}

/** The interpreter's entry point. It reads no database and has no effects. */
export function interpretMessage(
  message: string,
  topics: readonly Topic[],
  context: SentenceContext,
): Interpretation {
  const reference = parseReference(message, topics, context);
  if (reference) return { commands: [reference] };
  const previousCommand = topics.at(-1)?.command;
  const currentListId =
    previousCommand && 'listId' in previousCommand ? previousCommand.listId : undefined;
  const commands = parseClauses(message, { ...context, currentListId });
  if (commands[0]?.intent === 'note') return { commands };
  const followUp = parseFollowUp(message, topics, commands, context);
  return followUp ? { commands: [followUp.command], continuedTopic: followUp.topic } : { commands };
}

/** Rewords a message that was not understood as an explicit request, if it may describe an event. */
export function suggestEventRequest(message: string, context: SentenceContext): string | undefined {
  if (message.length > TEXT_LIMITS.eventTitle) return undefined;
  const sentence = analyzeSentence(normalizeSentence(message), context);
  return mayDescribeEvent(sentence, context) && !startsWithRequest(sentence.text)
    ? `Add ${sentence.text}`
    : undefined;
}
