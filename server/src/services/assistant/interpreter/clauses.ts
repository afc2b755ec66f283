import type { Command } from '../commands';
import type { SentenceContext } from '../context';
import { compilePattern } from '../vocabulary/terms';
import { WEEKDAY } from '../vocabulary/time';
import { extractList } from './mentions';
import { normalizeSentence } from './normalizeSentence';
import { parseSentence } from './parseSentence';
import { analyzeSentence, startsWithRequest } from './sentence';
import { MAX_CLAUSE_LENGTH } from './text';

/** Bounds the work for one message, since each boundary is tried by parsing both of its sides. */
const MAX_BOUNDARY_COUNT = 12;
const BOUNDARY =
  /(?:(?<!\b(?:dr|mr|mrs|ms|st))[,;.?!](?: and)?| and| also| then| plus)(?: also| then)? /gi;

const SENTENCE_END = /(?<!\b(?:Dr|Mr|Mrs|Ms|St))[.!] (?!(?:At|In|With|For) )(?=\p{Lu})/u;
const ENDS_WITH_WEEKDAY = compilePattern`\b${WEEKDAY}s?$`;
const STARTS_WITH_WEEKDAY = compilePattern`^${WEEKDAY}s?\b`;

function isComplete(command: Command): boolean {
  switch (command.intent) {
    case 'addEvent':
      return (
        command.title !== '' &&
        Boolean(command.schedule.date ?? command.schedule.repeat ?? command.schedule.startTime)
      );
    case 'addItems':
      return command.items.length > 0 && command.listId !== undefined;
    case 'addChore':
      return command.title !== '' && command.days.length > 0 && command.memberId !== undefined;
    default:
      return command.intent !== 'note';
  }
}

interface Clause {
  text: string;
  commands: Command[];
}

function parseCompleteClause(text: string, context: SentenceContext): Clause | undefined {
  const commands = parseSentence(text, context);
  return commands.length > 0 && commands.every(isComplete) ? { text, commands } : undefined;
}

/** Whether the clause names its own day or list. */
function isSelfContained({ text, commands: [command] }: Clause, context: SentenceContext): boolean {
  if (command?.intent === 'addEvent')
    return Boolean(command.schedule.date ?? command.schedule.repeat);
  return command?.intent === 'addChore' || extractList(text, context).value?.list !== undefined;
}

function areSeparateRequests(head: Clause, tail: Clause, context: SentenceContext): boolean {
  if (!isSelfContained(tail, context)) return startsWithRequest(tail.text);
  if (isSelfContained(head, context)) return true;
  // In "add pay rent and book camp to the to-do list", the list is named for both.
  const areBothItems = [head, tail].every(({ commands }) => commands[0]?.intent === 'addItems');
  return areBothItems ? /^(?:add|put)/i.test(tail.text) : startsWithRequest(tail.text);
}

/** Additions to one list share a card. */
function mergeItemCommands(commands: Command[]): Command[] {
  const additions = commands.filter((command) => command.intent === 'addItems');
  return commands.flatMap<Command>((command) => {
    if (command.intent !== 'addItems') return command;
    const siblings = additions.filter(({ listId }) => listId === command.listId);
    return siblings[0] === command
      ? { ...command, items: siblings.flatMap(({ items }) => items) }
      : [];
  });
}

/** A pasted notice has greetings and instructions around the one sentence that states the event. */
function selectRequest(text: string, context: SentenceContext): string {
  const sentences = text.split(SENTENCE_END);
  if (sentences.length === 1 || sentences.length > MAX_BOUNDARY_COUNT) return text;
  const [first, second] = sentences
    .map(normalizeSentence)
    .filter((sentence) => analyzeSentence(sentence, context).isDated);
  const clause = first && !second ? parseCompleteClause(first, context) : undefined;
  return clause?.commands[0]?.intent === 'addEvent' ? clause.text : text;
}

/** Parses a message that may hold several requests: "add milk and book the dentist Tuesday at 3". */
export function parseClauses(text: string, context: SentenceContext): Command[] {
  const commands: Command[] = [];
  let startIndex = 0;
  for (const { 0: boundary, index } of [...text.matchAll(BOUNDARY)].slice(-MAX_BOUNDARY_COUNT)) {
    if (index - startIndex > MAX_CLAUSE_LENGTH) break;
    const headText = normalizeSentence(text.slice(startIndex, index));
    const tailText = normalizeSentence(
      text.slice(index + boundary.length, index + MAX_CLAUSE_LENGTH),
    );
    if (ENDS_WITH_WEEKDAY.test(headText) && STARTS_WITH_WEEKDAY.test(tailText)) continue;
    const head = parseCompleteClause(headText, context);
    const tail = head && parseCompleteClause(tailText, context);
    if (!head || !tail || !areSeparateRequests(head, tail, context)) continue;
    commands.push(...head.commands);
    startIndex = index + boundary.length;
  }
  return mergeItemCommands([
    ...commands,
    ...parseSentence(normalizeSentence(selectRequest(text.slice(startIndex), context)), context),
  ]);
}
