import { defineTerms } from './terms';

export const CHORE_VERB = defineTerms(`
  clean, tidy, wash, dry, fold, sweep, mop, vacuum, hoover, dust, wipe, scrub, empty, unload, load, feed,
  walk, water, mow, rake, weed, shovel, take, put, make, set, clear, do, sort, brush, iron, bring, pick, scoop`);

export const CHORE_OBJECT = defineTerms(`
  dishes, dishwasher, laundry, trash, garbage, bins?, rubbish, recycling, compost, litter, lawn, leaves, beds?,
  (?:bed|bath|play)?room, table, floors?, toys, plants, dog, cat, fish, hamster, pets?, towels, kitchen,
  vacuum(?:s|ing)?, dust(?:s|ing), sweep(?:s|ing)?, mop(?:s|ping)?`);

export const BUY_VERB = defineTerms(
  'buy, get, grab, pick up, order, purchase, restock, stock up on',
);

/** Begins a to-do item. */
export const TASK_VERB = defineTerms(`
  clean, tidy, wash, fold, sweep, vacuum, empty, unload, feed, walk, water (?=the|plants), mow, rake, take, put, make,
  set, clear, do, sort, bring, pick, buy, get, order, call, phone (?=the), ring, e-?mail, text, write, send, mail,
  post, pay, book, schedule, cancel, renew, return, fix, repair, replace, change, check, paint, file,
  sign, submit, finish, start, plan, organi[sz]e, register, update, print, drop, find, look, ask, go, visit,
  hang, install, prepare, research, rsvp, sell, donate, wrap, bake, cook, trim, refill, fill, charge, back up,
  apply, confirm, study, read, review, move, defrost, declutter, unclog, reply`);

/** What people call a list of each kind, whatever its name is. */
export const LIST_ALIASES = {
  shopping: defineTerms(
    'grocery shopping, shopping, grocery, groceries, supermarket, (?:food|store|shop|market)(?= list)',
  ),
  todo: defineTerms(
    "to-do'?s?, to do'?s, (?<=(?:my|the|our|to|on) )to do, ^to do, things to do, tasks?, errands, honey-? ?do",
  ),
};
