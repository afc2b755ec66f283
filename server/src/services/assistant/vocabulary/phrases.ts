import { defineTerms } from './terms';

export const WAKE_NAME = defineTerms('alcove, alexa, olly, siri, google, cortana, assistant, pda');
export const HESITATION = defineTerms('u+m+, u+h+m?, erm?(?= [^v]), hm+, (?<!do )you know(?=,)');

/** Words before a request that add nothing to it. */
export const OPENER = defineTerms(`
  hey, hi, hello, ok, okay, so, oh, well(?![ -](?:child|visit|check|baby)), alright, yeah, also, and,
  then, now, just, like, quick(?:ly| question), kindly, maybe, btw, fyi, i think, looks like, go ahead and,
  (?:can|could|will|would) (?:you|u|ya|someone|somebody)(?: mind)?, i (?:need|want|would like) you to, i'?d like you to,
  ugh, omg, yay, wow, (?:sorry,? )?(?:i )?(?:almost )?forgot(?=,), (?!i )\\w+ (?:said|says)(?: that)?,
  help me(?: to)?, be sure to, do me a favou?r and, is it possible to, i was wondering if you could`);

/** Adds nothing when a command verb follows. */
export const WISH = defineTerms(`
  (?:i|we) (?:want|would like|wish) to, (?:i|we)'?d like to, i wanna, (?:can|could|may) (?:i|we),
  let'?s, let us, (?:i |we )?need to(?= add| put| set| create| make an? (?:new|list)| see| know| move| cancel| resched)`);

export const CLOSER = defineTerms(
  'thanks, thank you, thx, for me, for us, ok, okay, will you, would you, if you can',
);

export const ADD_VERB = defineTerms(`
  add, put, include, insert, append, stick, (?:throw|toss)(?! away| out), pop, write, jot, note, enter, place, save, tack on`);
export const SCHEDULE_VERB = defineTerms(`
  schedule, book(?! club| fair| report| group| sale| signing| swap| launch), set ?up, set, create, make(?= an? | me an? | new| appointment| reminder),
  (?:register|log|record)(?= an? ), get(?= me an appointment), plan, arrange, reserve, fix(?= an? (?:meeting|appointment)), organi[sz]e, pencil, block(?! party), mark(?= (?:it|this|that|the|my|down|next|on|in|as|off)\\b|\\s*(?:\\n|$))`);
export const MOVE_VERB = defineTerms(
  'move, reschedule, postpone, push, shift(?= the| my| our| it), bump, delay, change, switch, bring',
);
/** These mean deletion only before `RECORD_OBJECT`: "wipe my list", but "wipe the table". */
const AMBIGUOUS_DELETE_VERB = defineTerms(
  'wipe, drop, trash, scratch, ditch, dump, kill, nix, clean, throw away, throw out, toss out',
);
const RECORD_OBJECT = String.raw`(?:\s+(?!at |to |off |on |in |before |after |for )\S+){0,4}\s+(?:list|event|reminder|calendar|schedule|meeting|appointment)s?\b`;
export const DELETE_VERB = defineTerms(`
  delete, cancel, remove, erase, clear, scrap, unschedule, call off, get rid of, discard, eliminate, exclude, omit,
  purge, dismiss, disable, forget about, ${AMBIGUOUS_DELETE_VERB}(?=${RECORD_OBJECT})`);
export const CHECK_VERB = defineTerms('tick, check, cross, mark, scratch, strike');

export const REMINDER_NOUN = defineTerms('reminders?, alerts?, alarms?, notifications?');
export const REMIND_PHRASE = defineTerms(`
  remind(?: me| us)?, (?:alert|notify|ping|nudge|warn) (?:me|us), give (?:me|us) a heads[ -]up, remember, (?:don'?t|do not) (?:let (?:me|us) )?forget,
  (?:i )?(?:(?:want|need|would like) to|should|must) be (?:reminded|notified|alerted), make sure (?:i|we), tell me(?= to | at ), let me know(?= at | to |\\s*\\n)`);

/** Introduces something that the speaker has planned. */
export const PLAN_STATEMENT = defineTerms(`
  (?:i|we)(?:'ve| have|ve)? (?:have|got|gotta|need|want|must), (?:i|we)'ve(?= an? ), (?:i|we)(?:'ll| will) (?:be|have),
  (?:i'?m|i am|we'?re|we are)(?: having| hosting| attending|(?= \\w+ing\\b| away| off| out\\b| on | at | in )),
  there(?:'?s| is| will be), (?:need|have|got)(?= to | an? ), gotta`);

/** Introduces a change to the open card. */
export const CORRECTION_OPENER = defineTerms(`
  no, nope, yes, but, actually, sorry, wait, oops, i meant?, i said, (?:how|what) about, let'?s (?:do|say), try,
  (?:make|change|move|set|switch|push|put|add|give|assign|do) (?:it|that|this|them|those)(?: to(?! my| the))?,
  change(?: the (?:time|date|day))? to, (?:it|that)(?:'?s| is| should be), should be`);

export const DETERMINER = defineTerms(
  'an?, the, my, our, this, that, these, those, some, another, your',
);

/** Begins a question whatever follows. */
export const QUESTION_OPENER = defineTerms(`
  (?:(?:at|on|for) )?what, when, where, who, whose, which, why, anyone, how, is, are, am, was, were, does, did, has, any, anything,
  (?:do|have|will|should|can) (?:i|we|you|they|there|the|my|our|it)(?! \\w+ remind me), tell (?:me|us)(?! to | at ), let me know(?! at | to ),
  (?:remind me|know|see|check|find out|i forgo?e?t|i wonder) (?:of |about )?(?:what|when(?! (?:i|we)\\b.*(?<!have|need|supposed) to )|where|who|which|how|if|whether),
  remind me (?:of|about) (?:all )?(?:my |our |the |any )?(?:\\w+ )?(?:schedule|agenda|plans|appointments|meetings|events)`);

/** Turns a statement into a question. */
export const QUESTION_ENDING = defineTerms(`
  (?:what time|when|where) is (?:it|that), is (?:when|where|(?:at )?what time), (?<=^(?:i|we) have .*)right, isn'?t it, don'?t (?:i|we)`);

/** Begins a question only when its object is a list, the chores or the calendar. */
export const LOOKUP_VERB = defineTerms(`
  show, read, list, check(?! off), display, open, view, see, hear, know, find, search, repeat, recite,
  review, give, get(?!.* (?:off|onto|out of) (?:my|the|our)\\b), tell, say, name, describe, confirm, pull up, bring up, look (?:up|at), go (?:over|through),
  run (?:through|down), (?:brief|update|inform) me, summari[sz]e, count, speak(?: out)?, fill me in, (?:walk|take|talk) me through, catch me up,
  i (?:need|want)(?= (?:my|the|today|tomorrow) (?:\\S+ )?(?:list|schedule|agenda)(?:$| for)), let me (?:see|hear|have),
  details, information, info`);

/** Begins a request for something other than a calendar, a list or a chore. */
export const FOREIGN_COMMAND = defineTerms(`
  play(?! ?date| ?group| practice| rehearsal| (?:tennis|golf|soccer|football|squash|cards)), pause, resume, skip,
  shuffle, stream, listen, mute, unmute, turn (?!in\\b)\\w+, (?:switch|power|shut)(?: \\w+){0,3} (?:on|off|down), dim, brighten, increase,
  decrease, lower, raise, e-?mail, reply, respond, forward, compose, text, tweet, post(?! office), upload, download,
  send(?! (?:\\w+ ){0,3}(?:remind|alert|invit|notif|calendar|meeting)), search, google, navigate, translate, define,
  spell, convert, calculate, sing, tell, give me(?! an? (?:remind|alert|notif|heads)), show me, find, get me(?! an? appointment), new (?:e-?mail|message|tweet|contact), read me,
  (?:book|call|order|get|reserve) (?:me )?(?:an? |the |my )?(?:taxi|cab|uber|lyft|ride|train|ticket|flight),
  order (?:me |an? |some )*(?:pizza|takeaway|takeout|food|sushi|chinese), (?:make|brew|start|prepare) (?:me |a |some |my |the |cup of )*coffee,
  (?:\\w+ ){0,4}(?:coffee|espresso|latte|tea) (?:is |to be )?(?:ready|made|brewed|brewing|machine|maker),
  (?:trains|buses|flights|(?:train|bus) times) (?:to|from|for),
  put on(?! (?:my |the |our )?(?:calendar|schedule)), inform, draft, write (?:to|an? e-?mail), let (?!me)\\w+ know,
  (?:i|we) (?:want|would like) to (?:hear|listen|order), recommend, suggest, complain, ask, message, share, contact, check (?:my |for )?(?:mail|messages),
  (?:start|run|stop|activate) (?:the |my )?(?:robot|vacuum|roomba|timer|radio),
  (?:i|we) (?:need|want|would like) (?:an? |to (?:book|get) an? )?(?:taxi|cab|uber|lyft|ride|train|ticket),
  i(?: want|'?d like| would like) (?:an? |some |my )?(?:cup of )?(?:coffee|espresso|latte)(?! with), deliver,
  (?:the )?(?:weather|forecast|temperature|traffic|news|headlines), (?:lights?|lamps?) (?:on|off|out),
  (?:stay|be|keep) (?:quiet|silent), (?:the )?(?:current )?(?:time in|date of), (?:events|things to do) (?:in|near|around) (?!my|the cal)`);

/** Subjects that other assistants handle. */
export const FOREIGN_TOPIC = defineTerms(`
  weather, forecast, temperature, rain(?:s|ing|y)?, snow(?:s|ing)?(?! day), sunny, umbrella, sunset, sunrise, moon, news,
  headlines?, stocks?, exchange rate, prices?, traffic, directions, trains?, e-?mails?, inbox, contacts?,
  phone number, play ?lists?, songs?, music, albums?, radio, podcasts?, audio ?books?, volume, lights?,
  lamps?, thermostat, heating, air conditioning, plugs?, sockets?, favou?rites, facebook, twitter, instagram, jokes?, recipes?, scores?, time ?zone, world, near (?:me|by|here),
  nearby, local, in (?:my |the |this )?(?:town|area|city), tv, netflix, horoscope, lottery, president, playing`);

/** Shows that a question about a time concerns the outside world. */
export const PUBLIC_HAPPENING = defineTerms(`
  close[sd]?, open(?:s|ing)?(?! house), delivered, delivery, order, food, pizza, takeaway, taxi, bus, sun, released,
  come out, on air, born, elections?, eclipse, easter, christmas, thanksgiving, daylight, (?:can|should) i,
  (?:do|are|did) you(?! know| see| remember| have any(?:thing| remind))|your|mean(?:ing)?`);

/** Words that never identify an event, an item or a chore. */
export const FUNCTION_WORD = defineTerms(`
  an?, the, my, our, your, his, her, their, this, that, these, those, some, any, all, another, others?, i, me, we,
  us, you, it, its, they, them, he, she, there, is, are, am, was, were, be, been, being, do, does, did, have,
  has, had, got, get, will, would, should, can, could, to, of, on, in, at, for, from, with, by, about, as, and, or,
  if, up, out, off, down, into, onto, what, when, where, who, which, how, whether, new, next, please, still, else,
  anything, something, everything, things?, stuff, one, so, far, now, later, again, already, yet, just, [a-z], ve, ll, re`);
