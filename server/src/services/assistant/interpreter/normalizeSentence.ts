import {
  ADD_VERB,
  CLOSER,
  DELETE_VERB,
  HESITATION,
  MOVE_VERB,
  OPENER,
  SCHEDULE_VERB,
  SPELLINGS,
  WAKE_NAME,
  WISH,
} from '../vocabulary/phrases';
import { compileGlobalPattern, compilePattern } from '../vocabulary/terms';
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
  [compileGlobalPattern`(?:, )?\b(?:${HESITATION}|please|pls|plz)\b,?`, ' '],
  ...Object.entries(SPELLINGS).map(([word, spellings]): RewriteRule => [
    compileGlobalPattern`\b(?:${spellings})(?=s?\b)`,
    word,
  ]),
  [/^\+ ?|\b(?:(?:how|what) about|would you mind) (?:adding|putting) /i, 'add '],
  [/\b(?:can|could|may) i (?:get|have) /i, 'give me '],
  [/\b(?:can|could) we get /i, 'get '],
  [/ '?n'? (?=[a-z])/g, ' and '],
  [/ t[ow]o (?=(?:the|my|our) (?:\S+ )?list)/gi, ' to '],
  [/ +/g, ' '],
];

const LEADING_FILLER = compilePattern`^(?:[,.!:-]|(?:${OPENER}|${WAKE_NAME})[,.!:]? |${WISH} (?=(?:${ADD_VERB}|${SCHEDULE_VERB}|${MOVE_VERB}|${DELETE_VERB}|make|start|know|see (?:my|the|what|if)|hear)\b))`;
const TRAILING_FILLER = compilePattern`(?:[,.!?;]|(?<!\bno) ${CLOSER}|(?<!\b(?:with|for|and|at|to|call|up)) ${WAKE_NAME})$`;
const QUESTION_CONTRACTION = /\b(what|when|where|who|how)'?s\b/gi;

/** Removes wake words, hesitations and politeness, and corrects spelling. Case is kept for titles. */
export function normalizeSentence(text: string): string {
  const rewritten = applyRewriteRules(text, REWRITE_RULES);
  return stripRepeatedly(rewritten, LEADING_FILLER, TRAILING_FILLER).replace(
    QUESTION_CONTRACTION,
    '$1 is',
  );
}
