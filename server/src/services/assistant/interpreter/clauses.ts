import type { Command } from '../commands';
import type { SentenceContext } from '../context';
import { compilePattern } from '../vocabulary/terms';
import { WEEKDAY } from '../vocabulary/time';
import { extractList } from './mentions';
import { normalizeSentence } from './normalizeSentence';
import { parseSentence } from './parseSentence';
import { startsWithRequest } from './sentence';

/** Bounds the work for one message, since each boundary is tried by parsing both of its sides. */
const MAX_BOUNDARY_COUNT = 12;
const BOUNDARY =
  /(?:(?<!\b(?:dr|mr|mrs|ms|st))[,;.?!](?: and)?| and| also| then| plus)(?: also| then)? /gi;

const JOINED_WEEKDAYS = compilePattern`\b${WEEKDAY}s?\|${WEEKDAY}s?\b`;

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

/** Without a second verb, "and" divides only requests that each name their own day or list. */
function isSelfContained(clause: string, [command]: Command[], context: SentenceContext): boolean {
  if (command?.intent === 'addEvent')
    return Boolean(command.schedule.date ?? command.schedule.repeat);
  return command?.intent === 'addChore' || extractList(clause, context).value?.list !== undefined;
}

function parseCompleteClause(clause: string, context: SentenceContext): Command[] | undefined {
  const commands = parseSentence(clause, context);
  return commands.length > 0 && commands.every(isComplete) ? commands : undefined;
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

/** Parses a message that may hold several requests: "add milk and book the dentist Tuesday at 3". */
export function parseClauses(text: string, context: SentenceContext): Command[] {
  const commands: Command[] = [];
  let startIndex = 0;
  for (const { 0: boundary, index } of [...text.matchAll(BOUNDARY)].slice(-MAX_BOUNDARY_COUNT)) {
    const head = normalizeSentence(text.slice(startIndex, index));
    const tail = normalizeSentence(text.slice(index + boundary.length));
    const headCommands = JOINED_WEEKDAYS.test(`${head}|${tail}`)
      ? undefined
      : parseCompleteClause(head, context);
    const tailCommands = headCommands && parseCompleteClause(tail, context);
    if (!headCommands || !tailCommands) continue;
    const areIndependent =
      isSelfContained(head, headCommands, context) && isSelfContained(tail, tailCommands, context);
    // In "add pay rent and book camp to the to-do list", the list is named for both.
    const sharesList =
      !areIndependent &&
      !/^(?:add|put)/i.test(tail) &&
      headCommands[0]?.intent === 'addItems' &&
      tailCommands[0]?.intent === 'addItems' &&
      isSelfContained(tail, tailCommands, context);
    if (!areIndependent && (!startsWithRequest(tail) || sharesList)) continue;
    commands.push(...headCommands);
    startIndex = index + boundary.length;
  }
  return mergeItemCommands([
    ...commands,
    ...parseSentence(normalizeSentence(text.slice(startIndex)), context),
  ]);
}
