import { defineTerms } from './terms';

/** Monday first. */
export const WEEKDAY_SPELLINGS = [
  'mon(?:day)?',
  'tue(?:sday|s)?',
  'wed(?:nesday|s)?',
  'thu(?:rsday|rs|r)?',
  'fri(?:day)?',
  'sat(?:urday)?',
  'sun(?:day)?',
];
export const WEEKDAY = `(?:${WEEKDAY_SPELLINGS.join('|')})`;
export const DAY_NAME = `(?:${WEEKDAY}|today|tonight|tomorrow)`;

export const MONTH = defineTerms(`
  january, february, march, april, may, june, july, august, september, october, november, december,
  jan, feb, mar, apr, jun, jul, aug, sept, sep, oct, nov, dec`);

export const RANGE_WORD = defineTerms('to, until, till, til, through, thru');

/** Words with which a speaker replaces what they have just said. */
export const SELF_CORRECTION = defineTerms(
  'no, wait, sorry, oops, i mean, i meant, actually, make that, make it, scratch that, or rather',
);

/** Nouns that show a preceding number to be a count or a rank, not a time or a date. */
export const COUNTED_NOUN = defineTerms(`
  minutes?, mins?, hours?, hrs?, days?, nights, weeks?, months?, years?, points?, pts?, people, kids,
  guests, dollars, bucks, percent, grade, graders?, birthday, bday, anniversary, floor, street, st,
  avenue, ave, annual, aid, time, times, round, place, one, thing, half, quarter`);

export const STREET_TYPE = defineTerms(
  'street, st, avenue, ave, road, rd, lane, ln, drive, boulevard, blvd, way, court, place, square',
);

/** Names that contain a weekday, which stays in the title. */
export const WEEKDAY_NAMED_EVENT = defineTerms(`
  sunday school, sunday roast, taco tuesday, good friday, black friday, cyber monday, ash wednesday,
  palm sunday, easter sunday`);

/** Month and day. */
export const FIXED_HOLIDAYS = {
  'christmas eve': '12-24',
  'christmas(?: day)?': '12-25',
  "new year'?s eve": '12-31',
  "new year'?s(?: day)?": '01-01',
  "valentine'?s(?: day)?": '02-14',
  "st\\.? patrick'?s day": '03-17',
  halloween: '10-31',
};

/** In hours from 00:00. `suggestedHours` are offered when a request names only the day part. */
export const DAY_PARTS = {
  morning: { startHour: 0, endHour: 12, suggestedHours: [9, 10, 11] },
  afternoon: { startHour: 12, endHour: 17, suggestedHours: [13, 15, 16] },
  evening: { startHour: 17, endHour: 24, suggestedHours: [18, 19, 20] },
};

/** Title words that decide an hour given without am or pm. */
export const MORNING_ACTIVITY = defineTerms(`
  breakfast, brunch, morning, wake, get up, alarm, sunrise, coffee, run, jog, bus, drop ?off, drop-off,
  (?:to|for) (?:school|work), stand-?up`);
export const DAYTIME_ACTIVITY = defineTerms(`
  dentist, doctor, dr, appointment, appt, surgery, blood, car, oil change, flight, gym, race, 5k,
  plumber, electrician, delivery, tee time`);
export const EVENING_ACTIVITY = defineTerms(`
  dinner, supper, night, evening, drinks, movies?, cinema, concert, bed, bedtime, sleepover, pub, bar,
  book club, fireworks, theat(?:er|re), poker, karaoke, trivia, babysitter, sitter, reservation, party,
  show, gala, prom, opera, table for, date with`);
