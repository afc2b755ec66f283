import { defineTerms } from './terms';

/** Title words that suggest a category, by the names that families give that category. */
export const CATEGORY_KEYWORDS = {
  'health|medical|doctors?': defineTerms(`
    dentist, dental, doctors?, dr, orthodontist, ortho, pa?ediatrician, check-?up, physical, physio, therapy,
    therapist, eye (?:exam|test), optician, optometrist, dermatologist, chiropractor, vaccines?, vaccination,
    flu shot, surgery, hospital, clinic, blood (?:test|work), medicine, medication, meds, pills?, prescription`),
  'sports?|fitness|activities': defineTerms(`
    soccer, football, baseball, softball, t-?ball, basketball, volleyball, hockey, tennis, golf, rugby, cricket,
    lacrosse, swim, swimming, gym, gymnastics, karate, judo, taekwondo, ballet, dance, yoga, pilates,
    workout, marathon, race, 5k, ski, skating, tournament, match, tryouts?, little league`),
  'school|education': defineTerms(`
    school, preschool, daycare, teachers?, pta, homework, exams?, field trip, science fair, book fair,
    picture day, assembly, graduation, tutor, tutoring, spring break, report cards?, spelling bee`),
  'work|office': defineTerms(`
    work, office, clients?, boss, interview, shift, stand-?up, presentation, conference, deadline, webinar`),
  'birthdays?|celebrations?|family': defineTerms(`
    birthdays?, b-?day, anniversary, wedding, reunion, grandma, grandpa, baby shower`),
};

/** Nouns for a kind of event, which say little about which event is meant. */
export const EVENT_KIND = defineTerms(`
  meetings?, mtg, appointments?, appts?, practices?, lessons?, class(?:es)?, games?, part(?:y|ies), sessions?,
  visits?, trips?, calls?, reservations?`);

export const EVENT_NOUN = defineTerms(`
  ${EVENT_KIND}, ${Object.values(CATEGORY_KEYWORDS).join(', ')}, breakfast, brunch, lunch, dinner, supper,
  coffee with, drinks with, barbecue, bbq, picnic, potluck, play ?date, sleepover, haircut, vet, recital,
  concert, (?<=\\w )show, rehearsal, piano, guitar, violin, choir, band, scouts, club, camp, camping, church, flight,
  vacation, holiday, festival, funeral, ceremony, \\w+ night, (?:pa?jama|sports|field|snow|trash|garbage|bin|moving|spirit|inset|last|first) day, babysitter, pick-?up, drop-?off, due,
  pay ?days?, oil change, plumber, electrician, inspection, open house, workshop, seminar, training, meet,
  parade, sale, hike, fair, fundraiser, audition, orientation, outing, retreat, tour, get-?together, massage, cleaners?, nanny`);

export const CALENDAR_NOUN = defineTerms(
  'calendars?, schedules?, agenda, diary, planner, itinerary',
);

/** Nouns for a calendar entry that cannot serve as its title. */
export const ENTRY_NOUN = defineTerms(`
  events?, entry, entries, invites?(?! (?!out|to|for)\\w), invitations?, reminders?, alerts?, notifications?, warning`);

export const AGENDA_PHRASE = defineTerms(`
  scheduled, planned, plans?, booked, going on, happening, coming up, upcoming, lined up, on for, up to, reminded,
  what (?:else )?is (?:on|up|next)(?= *(?:\\n|$)), anything(?: on)?(?= *(?:\\n|$)), (?:my|our) (?:day|week|month|morning|afternoon|evening),
  look(?:s|ing)?(?: like)?(?= *(?:\\n|$)), (?:i|we) (?:\\w+ )?(?:to )?(?:be|do|doing|go|going|seeing)(?: anywhere| anything| somewhere)?(?= *(?:\\n|$)),
  (?:have|got)(?: anything| something| much)?(?: on| to do)?(?: next| later| left| now)?(?= *(?:\\n|$))`);

export const AVAILABILITY_WORD = defineTerms(
  'free, busy, available, availability, have time, conflicts?, booked up',
);

/** Words of a question about the calendar that are not part of an event's title. */
export const AGENDA_WORD = defineTerms(`
  ${CALENDAR_NOUN}, ${ENTRY_NOUN}, scheduled, planned, plans?, booked, set, going, happening, coming, upcoming,
  pending, important, special, exactly, rundown, overview, summary, location, lined, doing, look, looks, looking, like, time, date, day, week, month, long, many, much, start, starts,
  begin, begins, end, ends, finish, list, know, see, seeing, let, need, needs,
  remind, reminded, details?, information, info, known, supposed, until, left, first, last, anywhere, go, right, earlier`);
