/** Misspellings and shorthand, by the word that replaces them. */
export const SPELLINGS = {
  tomorrow: 'tom+or+ow?|tomm?[ae]r+ow|tomr+ow?|tomorrw|tmrw?|tmw|tomo|tomoz|tomrw|2mor+ow?',
  today: '2day|tday',
  tonight: 'tonite|2nite',
  Monday: 'munday|mondy',
  Tuesday: 't(?:eus|use|us|ues|ue)dy|t(?:eus|use|us|ue)day',
  Wednesday: 'we(?!dnesday)[dn][dnes]{1,5}da?y',
  Thursday: 't(?!hursday)h?[uir]{1,3}s?r?day|thursdy|thrus',
  Friday: 'fryday|fridy|friaday',
  Saturday: 'sat(?!urday)[aeiur]{1,3}da?y',
  Sunday: 'sundy|sunady|sundya',
  February: 'febuary|feburary',
  twelfth: 'twelveth|twelth',
  ninth: 'nineth',
  forty: 'fourty',
  what: 'wat|wht',
  when: '^wen|whn',
  next: 'nxt',
  every: 'evry|evey',
  'every day': 'everyday',
  weekend: 'wknd',
  calendar: 'cal[ae]nder|calandar|calendr',
  schedule: 'sched|s[ck]edule|shedule|schedual|schdule',
  reminder: 'remainder(?! of)|remindr',
  remind: 'remid|remnd|rmind|remine',
  appointment: 'apointment|appoinment|appointement',
  shopping: 'shoping|shoppin|shopp?ign|shoppng|shooping',
  grocery: 'grocer?ey|grocey|grocry|grocary|groccery',
  list: 'lst',
  'to-do': 'todo|2do|to do(?= list)',
  chore: 'chor',
  points: 'ponts',
  are: 'r(?= we\\b| u\\b| there\\b)',
  birthday: 'birthdy|bithday',
  add: 'addd|^ad',
};

/** Words that are also recognised with two adjacent letters swapped. No such swap is a word. */
export const TRANSPOSABLE_WORDS = `
  today tonight tomorrow Monday Tuesday Wednesday Thursday Friday Saturday Sunday weekend next every
  January February March April June July August September October November December morning afternoon
  what when where move cancel delete remove remind schedule calendar list shopping grocery groceries
  chore chores points appointment meeting practice birthday dentist doctor school`
  .trim()
  .split(/\s+/);
