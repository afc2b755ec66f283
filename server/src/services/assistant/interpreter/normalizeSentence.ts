import { EVENT_NOUN } from '../vocabulary/events';
import {
  ADD_VERB,
  CLOSER,
  DELETE_VERB,
  HESITATION,
  MOVE_VERB,
  OPENER,
  SCHEDULE_VERB,
  WAKE_NAME,
  WISH,
} from '../vocabulary/phrases';
import { compileGlobalPattern, compilePattern } from '../vocabulary/terms';
import { DAY_NAME, WEEKDAY } from '../vocabulary/time';
import { SPELLING_RULES } from './spelling';
import { applyRewriteRules, stripRepeatedly, type RewriteRule } from './text';

const REWRITE_RULES: RewriteRule[] = [
  [/[‘’`]/g, "'"],
  [/[“”]|"(?=\w)|(?<!\d)"/g, ''],
  [/[–—]/g, '-'],
  [/\.{2,}|…/g, ','],
  [/\bw\/(?!o\b) ?| w (?!f\b)(?=[a-z])/gi, ' with '],
  [/(?<!\w)@ ?|@(?=\d)/g, ' at '],
  [/(?<![a-z])([ap])\. ?m\b\.?/gi, '$1m'],
  [/\b(today|tomorrow|tonight)'?s\b/gi, '$1'],
  [compileGlobalPattern`(?<!\b(?:on|every) )\b(${WEEKDAY})'s(?= (?!at|from)[a-z])`, '$1'],
  [compileGlobalPattern`(?:, )?\b(?:${HESITATION}|please|pls|plz)\b,?`, ' '],
  ...SPELLING_RULES,
  [/^\+ ?|\b(?:(?:how|what) about|would you mind) (?:adding|putting) /i, 'add '],
  [/\b(?:can|could|may) i (?:get|have) /i, 'give me '],
  [/\b(?:can|could) we get /i, 'get '],
  [/ '?n'? (?=[a-z])/g, ' and '],
  [/ t[ow]o (?=(?:the|my|our) (?:\S+ )?list)/gi, ' to '],
  [compilePattern`^((?:${EVENT_NOUN} ){0,2}(?:${DAY_NAME}|(?:this|next) \w+))\?$`, 'is there $1'],
  [/ +/g, ' '],
];

const LEADING_FILLER = compilePattern`^(?:[,.!:-]|(?:${OPENER}|${WAKE_NAME})[,.!:]? |${WISH} (?=(?:${ADD_VERB}|${SCHEDULE_VERB}|${MOVE_VERB}|${DELETE_VERB}|make|start|know|see (?:my|the|what|if)|hear)\b))`;
const TRAILING_FILLER = compilePattern`(?:[,.!?;]|(?<!\bno) ${CLOSER}|(?<!\b(?:with|for|and|at|to|call|up)) ${WAKE_NAME})$`;

/** Indirect wordings, each with the direct one that the intents read. */
const PARAPHRASE_RULES: RewriteRule[] = [
  [/\b(what|when|where|who|how)'?s\b/gi, '$1 is'],
  [
    /^(?:(?:can|could) (.+?)|(?!wh|do|is )(.+?) (?:needs? to|ha(?:s|ve) to|should|must)) be (?:added|scheduled)\b/i,
    'add $1$2',
  ],
  [
    /^(?!wh|it |that )(.{1,60}?) (?:is|are) (?:at|on) (.+?)(?: now|( from now on))$/i,
    'move $1 to $2$3',
  ],
  [
    compilePattern`^(?:can we|could we|let'?s) (?:do|have) (?!it |that )(.+?) (?:at |on |(?=${DAY_NAME}))(.+) instead$`,
    'move $1 to $2',
  ],
  [
    compilePattern`^make ((?:the|my|our|\w+'s) (?!appointment|reservation)\S+(?<! at)) (\d[\d:]* ?(?:[ap]m)?)(?: instead)?$`,
    'move $1 to $2',
  ],
];

/** Removes wake words, hesitations and politeness, and corrects spelling. Case is kept for titles. */
export function normalizeSentence(text: string): string {
  const rewritten = applyRewriteRules(text, REWRITE_RULES);
  return applyRewriteRules(
    stripRepeatedly(rewritten, LEADING_FILLER, TRAILING_FILLER),
    PARAPHRASE_RULES,
  );
}
