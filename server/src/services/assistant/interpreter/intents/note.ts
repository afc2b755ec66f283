import { parseSpokenDecision } from '@alcove/shared/assistant/spokenDecision';
import type { NoteName } from '../../vocabulary/notes';
import { DELETE_VERB } from '../../vocabulary/phrases';
import { compilePattern } from '../../vocabulary/terms';
import type { IntentParser } from '../sentence';

const LIST_OBJECT = "(?: (?!to |on |in |from |off |onto |into |sure )[\\w'-]+){0,4} lists?\\b";

const NOTE_PATTERNS: [NoteName, RegExp][] = [
  [
    'help',
    /^(?:|help(?: me)?|hi|hello|hey|alcove|good (?:morning|afternoon|evening)|what (?:else )?can (?:you do|i (?:say|ask(?: you)?))|who are you)$/i,
  ],
  ['thanks', /^(?:thanks?(?: you)?(?: (?:so|very) much| a lot)?|thx|cheers|great|cool|nice)$/i],
  ['undo', /^undo\b/i],
  [
    'dismiss',
    /^(?:(?:no|actually|wait|just),? )*(?:(?:(?:i|we) )?(?:don'?t|do not|no longer)(?! (?:let \w+ )?forget| have (?:any|enough))|never ?mind|no need|(?:cancel|delete|remove|scrap) (?:it|that)$)\b/i,
  ],
  [
    'manageLists',
    compilePattern`^(?:create|make|start|begin|prepare|build|generate|set|${DELETE_VERB}|empty|reset|rename)${LIST_OBJECT}|^(?:add|open)(?: an?| another)? list\b(?! item)|^(?:\w+ ){0,3}(?<!to a |to the )(?:new|fresh) (?:(?!item)[\w-]+ )?list\b|\band (?:create|make) a list`,
  ],
  [
    'manageChores',
    compilePattern`^(?:${DELETE_VERB}(?! the table)|change|rename|reassign|swap)\b[^,]*\bchores?\b(?! for)`,
  ],
  ['manageEvents', /^(?:rename|edit)\b(?!.* list)/i],
  [
    'describeRepeat',
    /^(?:repeat|make|set) (?:this|that|the|an) (?:calendar )?(?:event|reminder)(?:$| (?:in|as|to) (?:my|repe|recur)| repe| recur)/i,
  ],
];

/** Small talk, refusals, and requests that are close to what the assistant does but outside it. */
export const parseNote: IntentParser = ({ text, remainder, isQuestion }) => {
  const decision = parseSpokenDecision(text);
  if (decision) return { intent: 'note', name: decision === 'confirm' ? 'confirm' : 'dismiss' };
  const request = /^\s+\w+ .*list/.test(remainder) ? remainder.trim() : text;
  const name = NOTE_PATTERNS.find(([, pattern]) => pattern.test(request))?.[0];
  return name && (!isQuestion || name === 'help') ? { intent: 'note', name } : undefined;
};
