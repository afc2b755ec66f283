import { EVENT_NOUN } from './events';
import { defineTerms } from './terms';

// A title is a noun phrase or a task. These words show that a sentence is small talk instead.

const EVALUATION = defineTerms(`
  good, better, best, bad, worse, worst, nice, great, awful, terrible, horrible, awesome, amazing, perfect, fine,
  long, slow, fast, short, fun, hot, cold, warm, freezing, busy, boring, hard, rough, tough, crazy, hectic, exhausting, beautiful,
  lovely, favou?rite, another, mess, nightmare, disaster`);

export const OPINION = defineTerms(`
  happy(?! hour), lov(?:e[sd]?|ing), hat(?:e[sd]?|ing), likes, adores?, enjoy(?:s|ed|ing)?, dread(?:s|ing)?, hope(?:fully)?, wish, feel(?:ing|s)?,
  missed, sucks?, stinks?, seems?, sounds?, smells, tastes, killing, tired, exhausted, bored, hungry, excited, stressed, tgif, ugh, yay, wow, lol,
  omg, haha, (?:good)?bye, sorry, thank (?:god|goodness), thanks for, can'?t (?:wait|believe), looking forward, roll on, never, always, finally, already,
  (?:is|it'?s|that'?s|are|be|have|been|looks?|so|too|such|what) (?:an? |the |my |so |such an? |very |really |too |pretty )*${EVALUATION}(?! ${EVENT_NOUN}| \\w+ day),
  ^\\s*(?:good(?! friday)|nice|great|best|worst|lovely|beautiful|crazy|busy|rough)`);

export const PAST_TENSE = defineTerms(`
  was(?:n'?t)?, were(?:n'?t)?, had, went, did(?:n'?t)?, saw, ate, slept, lost(?! and), won(?!'), woke, fell, said, told, forgot, came, broke, flew by`);

export const SECOND_PERSON = defineTerms(
  '(?<!thank )you, your(?! (?:\\S+ ){0,2}(?:appointment|reservation|booking|flight))',
);

export const AUXILIARY_VERB = defineTerms(`
  is(?:n'?t)?, are(?:n'?t)?, will be, won'?t, can'?t, cannot, does(?:n'?t)?, don'?t, should, would, could, might, must`);

export const NEGATION = defineTerms(`
  nothing, not (?:going|coming|attending|sure), (?:won'?t|can'?t|cannot) (?:be|go|come|make|attend)`);

/** Adverbs, pronouns and finite verbs, which a noun phrase does not contain. */
export const CLAUSE_WORD = defineTerms(`
  too, very, really, almost, nearly, only, until, till, since, enough, still, even, ever, usually, often, sometimes, soon,
  probably, not, because, if, but, than, me, us, it, we, i, he, she, they, everyone, nobody, people,
  ^works, gets, goes, go, comes, takes, makes, means, hurts, closes, opens,
  sets, rises, lasts, drags, flies, fly by, wants, thinks, says, knows, keeps, looks, suits, fine, okay, ok, sure, yes`);
