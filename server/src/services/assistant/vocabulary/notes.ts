/** Replies that need no household data. */
export const NOTES = {
  help: 'I can add events, list items and chores, move or tick them off, and tell you what’s on. Try one of these.',
  unsupported:
    'I can’t help with that. I can look after your calendar, lists and chores. Try one of these.',
  unclearEvent: 'I’m not sure what you need. If that’s for the calendar, begin with “Add”.',
  thanks: 'You’re welcome.',
  dismiss: 'OK, I won’t change anything.',
  confirm: 'Nothing is saved until you choose Confirm on a card.',
  undo: 'To take something back, choose Undo on its card.',
  manageLists:
    'I can’t create, clear or delete lists. You can do that in Lists, and then I can add to them.',
  manageChores: 'I can’t change or delete a chore. You can do that in Chores.',
  manageEvents:
    'I can add an event, or move or delete one at a time. For other changes, open the event in the calendar.',
  changeRepeat: 'To change the days on which an event repeats, open it in the calendar.',
  describeRepeat: 'Which event should repeat, and when? For example: “Ballet every Tuesday at 4”.',
  unsupportedRepeat:
    'I can’t repeat an event that way. I can repeat it daily, on days of the week, or on the same date each month or year.',
};

export type NoteName = keyof typeof NOTES;
export const NOTE_NAMES = Object.keys(NOTES) as NoteName[];
