import { ADD_VERB, REMIND_PHRASE, REMINDER_NOUN } from './phrases';
import { defineTerms } from './terms';

const ADVERB = defineTerms('also, still, just, almost, nearly, all, gonna, really');
const OPTIONAL_SUBJECT = `(?:(?:i|we)(?:'?re|'?m|'?ve|'ll| are| am| have| will)? )?(?:${ADVERB} )*`;

export const SHORTAGE = `${OPTIONAL_SUBJECT}${defineTerms(`
  (?:(?:running|ran|run|getting) )?(?:out of|low on|short on), (?:no )?more,
  (?:don'?t|do not) have (?:any|enough), used up, used the last of`)}`;

export const NEED = `(?:${OPTIONAL_SUBJECT}(?:need|could use)|\\w+ needs)`;

/** Precedes "to" and a task. */
export const TASK_INTRODUCTION = defineTerms(`
  ${REMIND_PHRASE}, (?:set|add|create|make) (?:an? )?(?:${REMINDER_NOUN}|note|task), reminder,
  ${OPTIONAL_SUBJECT}(?:need|have|got)`);

export const PHRASE_BEFORE_ITEMS = defineTerms(`
  ${ADD_VERB}(?! tarts?| mats?| cards?)(?: down| in)?, ${TASK_INTRODUCTION} to, ${REMIND_PHRASE},
  ${SHORTAGE}, ${NEED}, needs, should (?:have|include), (?:i|we) want, make sure, list, (?:update|open|edit)$, with, and, that, to`);

export const PHRASE_AFTER_ITEMS = defineTerms(`
  (?:so |and |can you ){0,3}${ADD_VERB} (?:it|them|that|those|some), added, goes,
  (?:should|needs? to|can) (?:go|be), (?:is|are)(?: finished| gone| empty|(?: running)? (?:low|out))?`);
