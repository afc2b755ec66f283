/** The commands that the frame carries out itself, with or without its server. */
const COMMAND_PHRASES = {
  next: ['next', 'next photo', 'next picture', 'next one'],
  previous: ['previous', 'previous photo', 'previous picture', 'go back'],
  pause: ['pause', 'pause the photos', 'pause the video'],
  resume: ['resume', 'continue'],
  playLatestVideo: ['play the latest video', 'play the newest video', 'play the last video'],
  stop: ['stop', 'stop the video', 'stop playing'],
  louder: ['louder', 'volume up', 'turn it up'],
  quieter: ['quieter', 'volume down', 'turn it down'],
  sleep: ['go to sleep', 'good night'],
  wake: ['wake up'],
};
export type Command = keyof typeof COMMAND_PHRASES;

const QUESTION_PHRASES = [
  "what's on today",
  "what's on tomorrow",
  'what is on today',
  'what is on tomorrow',
];
const DECISION_PHRASES = ['yes', 'confirm', 'no', 'no thanks', 'cancel', 'never mind'];

export const FIXED_PHRASES = [
  ...Object.values(COMMAND_PHRASES).flat(),
  ...QUESTION_PHRASES,
  ...DECISION_PHRASES,
];

/** The household's own words, as typed. */
export interface Vocabulary {
  listNames: string[];
  items: string[];
}

/** Reduces `text` to lower-case words without accents, digits, emoji or punctuation. */
export function normalizePhrase(text: string): string {
  const letters = text.normalize('NFKD').replace(/\p{M}/gu, '').replaceAll('’', "'").toLowerCase();
  return letters.match(/\p{L}+(?:'\p{L}+)?/gu)?.join(' ') ?? '';
}

export function findCommand(transcript: string): Command | undefined {
  const phrase = normalizePhrase(transcript).replace(/^please | please$/g, '');
  const commands = Object.keys(COMMAND_PHRASES) as Command[];
  return commands.find((command) => COMMAND_PHRASES[command].includes(phrase));
}
