import { defineTerms } from './terms';

// A title is a noun phrase or a task. These words show that a sentence is small talk instead.

const EVALUATION = defineTerms(`
  good, better, best, bad, worse, worst, nice, great, awful, terrible, horrible, awesome, amazing, perfect, fine,
  long, slow, fun, hot, cold, warm, freezing, busy, boring, hard, rough, tough, crazy, hectic, exhausting, beautiful,
  lovely, favou?rite, another, mess, nightmare, disaster`);

export const OPINION = defineTerms(`
  happy(?! hour), love[sd]?, hate[sd]?, likes, adores?, enjoy(?:s|ed)?, dread(?:s|ing)?, hope(?:fully)?, wish, feel(?:ing|s)?,
  miss(?:es|ed|ing), sucks?, stinks?, seems?, sounds?, tired, exhausted, bored, hungry, excited, stressed, tgif, ugh, yay, wow, lol,
  omg, haha, thank (?:god|goodness), thanks for, can'?t (?:wait|believe), looking forward, roll on, never, always, finally, already,
  (?:is|are|be|have|been|looks?|so|too|such|what) (?:an? |the |my |so |such an? |very |really |too |pretty )*${EVALUATION},
  ^\\s*(?:good(?! friday)|nice|great|best|worst|lovely|beautiful|crazy|busy|rough)`);

export const PAST_TENSE = defineTerms(`
  was(?:n'?t)?, were(?:n'?t)?, had, went, did(?:n'?t)?, saw, ate, slept, lost, won(?!'), said, told, forgot, came, broke, flew by`);

export const PERSONAL_PRONOUN = defineTerms(`
  you, your, ^\\s*(?:i|it|its|that|this|he|she|they|everyone|everybody|nobody|people)`);

export const AUXILIARY_VERB = defineTerms(`
  is(?:n'?t)?, are(?:n'?t)?, will be, won'?t, can'?t, cannot, does(?:n'?t)?, don'?t, should, would, could, might, must`);
