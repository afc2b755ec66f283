import { normalizeText } from '@alcove/shared/contract/primitives';
import { isDeepStrictEqual } from 'node:util';
import type { Command, Topic } from '../commands';
import type { SentenceContext } from '../context';
import { countMatchingKeywords } from '../matching';
import { isScheduleEmpty } from '../schedules';
import { CORRECTION_OPENER } from '../vocabulary/phrases';
import { compilePattern } from '../vocabulary/terms';
import { amendAddChore } from './intents/addChore';
import { amendAddEvent } from './intents/addEvent';
import { amendAddItems } from './intents/addItems';
import { amendMoveEvent } from './intents/moveEvent';
import { extractMembers } from './mentions';
import { normalizeSentence } from './normalizeSentence';
import { ORDINAL, parseNumber } from './numbers';
import { analyzeSentence, startsWithRequest, type FollowUp } from './sentence';
import { listKeywords } from './text';

const OPENER = compilePattern`^(?:${CORRECTION_OPENER}[,.]? )*`;
const QUESTION_OPENER = /^$|\b(?:and|about|meant?)\b/i;
const ORDINAL_CHOICE = compilePattern`^(?:the )?(${ORDINAL}|last)(?: one)?$`;

/** The JSON round trip drops undefined fields, as storing `topic` did. */
function hasChanged(command: Command, topic: Topic): boolean {
  return !isDeepStrictEqual(JSON.parse(JSON.stringify(command)), topic.command);
}

function findChosenOption({ options = [] }: Topic, message: string, text: string) {
  const ordinal = ORDINAL_CHOICE.exec(text)?.[1];
  const keywords = listKeywords(text);
  const matches = options.filter(
    ({ label }) =>
      keywords.length > 0 && countMatchingKeywords(keywords, label) === keywords.length,
  );
  return (
    options.find(({ label }) => normalizeText(label) === message) ??
    (ordinal ? options.at(/last/i.test(ordinal) ? -1 : parseNumber(ordinal) - 1) : undefined) ??
    (matches.length === 1 ? matches[0] : undefined)
  );
}

/** "What about Friday?" and "and Sam?" repeat a question for another day or member. */
function amendQuestion(command: Command, followUp: FollowUp, context: SentenceContext) {
  const members = extractMembers(followUp.remainder, context);
  const isRepeated =
    QUESTION_OPENER.test(followUp.opener) && listKeywords(members.remainder).length === 0;
  if (!isRepeated || !('schedule' in command)) return undefined;
  return {
    ...command,
    ...(!isScheduleEmpty(followUp.schedule) && {
      schedule: { date: command.schedule.date, ...followUp.schedule },
    }),
    ...(members.value[0] && { memberId: members.value[0] }),
  };
}

function amendCommand(
  command: Command,
  followUp: FollowUp,
  context: SentenceContext,
): Command | undefined {
  switch (command.intent) {
    case 'addEvent':
      return amendAddEvent(command, followUp, context);
    case 'addItems':
      return amendAddItems(command, followUp, context);
    case 'addChore':
      return amendAddChore(command, followUp, context);
    case 'moveEvent':
      return amendMoveEvent(command, followUp);
    default:
      return amendQuestion(command, followUp, context);
  }
}

/**
 * Reads `message` as an answer to the assistant's question or as a change to an open card.
 * `ownCommands` is what it means on its own.
 */
export function parseFollowUp(
  message: string,
  topics: readonly Topic[],
  ownCommands: readonly Command[],
  context: SentenceContext,
) {
  if (topics.length === 0) return undefined;
  const normalized = normalizeSentence(message).replace(/ instead$/i, '');
  const correction = OPENER.exec(normalized)?.[0] ?? '';
  const sentence = analyzeSentence(normalized.slice(correction.length), context);
  const opener = correction || (/^(?:and|also)\b/i.exec(message)?.[0] ?? '');
  const isRequest = ownCommands.length > 0;
  const isNewQuestion = !opener && ownCommands.some(({ intent }) => intent.startsWith('ask'));
  const isNewRequest =
    isNewQuestion || (startsWithRequest(sentence.text) && !/^remove\b/i.test(sentence.text));

  for (const topic of topics.toReversed()) {
    const followUp = { ...sentence, opener, isRequest, missingPart: topic.missingPart };
    const command =
      findChosenOption(topic, message, sentence.text)?.command ??
      (isNewRequest || topic.missingPart === 'target'
        ? undefined
        : amendCommand(topic.command, followUp, context));
    if (command && hasChanged(command, topic)) return { command, topic };
  }
  return undefined;
}
