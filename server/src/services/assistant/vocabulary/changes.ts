import { defineTerms } from './terms';

/** Extends a move or a deletion to the rest of a series. */
export const SERIES_SCOPE = defineTerms(`
  from now on, for good, permanently, going forward, altogether, any ?more, (?:every|each) (?:week|month|time),
  all of them, them all, (?:the )?(?:(?:whole|entire) )?series, recurring, repeating,
  (?:all|every)(?: the)? (?:future|later|following|remaining)(?: (?:repeat|one|date)s?)?(?: too)?`);

export const SINGLE_SCOPE = defineTerms(`
  (?:(?:just|only) )?(?:this|that) (?:once|one|time|date)(?: only)?, (?:just|only) once`);

export const NO_REPEAT = defineTerms(`
  ${SINGLE_SCOPE}, once, (?:a )?one[ -](?:off|time)(?: only)?,
  not (?:repeating|recurring|weekly|daily|monthly|every \\w+)`);

export const REMOVAL_WISH =
  '(?:needs? to|has to|should|can|must) be (?:deleted|removed|cancell?ed|erased|taken off)';

/** Reports that an event will not take place. */
export const CANCELLATION = defineTerms(`
  (?:(?:is|are|was|got|has been) )?(?:cancell?ed|called off), ${REMOVAL_WISH}, (?:removed|deleted)$,
  (?:delete|remove|cancel|erase) (?:it|them|that), (?:is not|isn'?t|not) (?:happening|on)`);

/** Reports that an item or a chore is done. */
export const COMPLETION_VERB = defineTerms(`
  did, done, finished, completed, got, bought, purchased, ordered, grabbed, picked, packed, fed, took, taken, made,
  swept, paid, put, set, sent, cleaned, tidied, washed, dried, folded, mopped, vacuumed, hoovered, dusted, wiped,
  scrubbed, emptied, (?:un)?loaded, walked, watered, mowed, raked, weeded, shovell?ed, cleared, sorted, brushed, ironed,
  scooped, practi[cs]ed, called, phoned, e-?mailed, texted, mailed, posted, booked, renewed, returned, fixed, repaired,
  replaced, changed, painted, filed, signed, submitted, registered, printed, dropped off, installed, wrapped`);
