import { normalizeText } from '@alcove/shared/contract/primitives';
import { isDeepStrictEqual } from 'node:util';
import type { Command, Topic } from '../commands';
import type { SentenceContext } from '../context';
import { countMatchingKeywords } from '../matching';
import { CORRECTION_OPENER } from '../vocabulary/phrases';
import { compilePattern } from '../vocabulary/terms';
import { amendChore } from './amendments/amendChore';
import { amendEvent } from './amendments/amendEvent';
import { amendItems } from './amendments/amendItems';
import { amendCheckOff, amendEventChange, amendQuestion } from './amendments/amendSearch';
import { normalizeSentence } from './normalizeSentence';
import { ORDINAL, parseNumber } from './numbers';
import { analyzeSentence, startsWithRequest, type FollowUp } from './sentence';
import { listKeywords } from './text';

const OPENER = compilePattern`^(?:${CORRECTION_OPENER}[,.]? )*`;
const REPLACEMENT =
  /^(?:no|nope|i meant?|i said|make|change|sorry|actually)\b(?!.*\b(?:too|also|as well)\b)| instead$/i;
const SELECTION = /^the one (.+)|^the (.+) one$|^(\w+'s) one$/i;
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

function amendCommand(
  command: Command,
  followUp: FollowUp,
  context: SentenceContext,
): Command | undefined {
  switch (command.intent) {
    case 'addEvent':
      return amendEvent(command, followUp, context);
    case 'addItems':
      return amendItems(command, followUp, context);
    case 'addChore':
      return amendChore(command, followUp, context);
    case 'moveEvent':
    case 'deleteEvent':
      return amendEventChange(command, followUp, context);
    case 'checkOff':
      return amendCheckOff(command, followUp, context);
    default:
      return 'schedule' in command ? amendQuestion(command, followUp, context) : undefined;
  }
}

function analyzeFollowUp(message: string, isRequest: boolean, context: SentenceContext): FollowUp {
  const normalized = normalizeSentence(message);
  const correction = OPENER.exec(normalized)?.[0] ?? '';
  const text = normalized
    .slice(correction.length)
    .replace(/ instead$|^same time | same time$/i, '');
  return {
    ...analyzeSentence(text.replace(SELECTION, '$1$2$3'), context),
    opener: correction || (/^(?:and|also)\b/i.exec(message)?.[0] ?? ''),
    isReplacement: REPLACEMENT.test(normalized),
    isSelection: SELECTION.test(text),
    isRequest,
  };
}

/** "Remove the milk", "move the dentist to 4" and "add Leo" may speak of an open card. */
function isNewRequest({ text, isDated }: FollowUp, { command, proposalId }: Topic): boolean {
  const mayAddMember = command.intent === 'addEvent' && /^add /i.test(text) && !isDated;
  return startsWithRequest(text) && !(proposalId && (mayAddMember || /^(?:re)?move\b/i.test(text)));
}

/** After an event's card, "and Sunday" asks for a second event. */
function isSecondEvent({ opener, schedule }: FollowUp, { command, proposalId }: Topic): boolean {
  return (
    Boolean(command.intent === 'addEvent' && proposalId && schedule.date) &&
    /^(?:and|also)$/i.test(opener)
  );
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
  const followUp = analyzeFollowUp(message, ownCommands.length > 0, context);
  const isNewQuestion =
    !followUp.opener && ownCommands.some(({ intent }) => intent.startsWith('ask'));

  for (const topic of topics.toReversed()) {
    const command =
      findChosenOption(topic, message, followUp.text)?.command ??
      (isNewQuestion || isNewRequest(followUp, topic)
        ? undefined
        : amendCommand(topic.command, { ...followUp, missingPart: topic.missingPart }, context));
    if (command && hasChanged(command, topic))
      return { command, topic: isSecondEvent(followUp, topic) ? undefined : topic };
  }
  return undefined;
}
