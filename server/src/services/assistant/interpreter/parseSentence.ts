import type { Command } from '../commands';
import type { SentenceContext } from '../context';
import { parseAddChore } from './intents/addChore';
import { parseAddEvent, parseDatedReminder } from './intents/addEvent';
import { parseAddItems } from './intents/addItems';
import { parseAskAgenda } from './intents/askAgenda';
import { parseAskChores } from './intents/askChores';
import { parseAskList } from './intents/askList';
import { parseCheckOff } from './intents/checkOff';
import { parseAbsence, parseDeleteEvent } from './intents/deleteEvent';
import { parseMoveEvent } from './intents/moveEvent';
import { parseNote } from './intents/note';
import { analyzeSentence } from './sentence';

// The first intent that accepts a sentence wins, so the most specific come first.
const READING_INTENTS = [parseNote, parseAskChores, parseAskList, parseAskAgenda];
const WRITING_INTENTS = [
  parseDatedReminder,
  parseCheckOff,
  parseAddChore,
  parseMoveEvent,
  parseDeleteEvent,
  parseAbsence,
  parseAddItems,
  parseAddEvent,
];

/** Returns the commands of one normalized sentence, or none when it is not understood. */
export function parseSentence(text: string, context: SentenceContext): Command[] {
  const sentence = analyzeSentence(text, context);
  for (const parseIntent of sentence.isQuestion
    ? READING_INTENTS
    : [...READING_INTENTS, ...WRITING_INTENTS]) {
    const commands = parseIntent(sentence, context);
    if (commands) return [commands].flat();
  }
  return [];
}
