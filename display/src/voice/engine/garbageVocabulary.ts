// A grammar forces any sound into its nearest phrase. These compete with the real phrases, so
// that other speech matches them instead and is rejected.

export const PHONEMES =
  'AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K L M N NG OW OY P R S SH T TH UH UW V W Y Z'.split(
    ' ',
  );

/** One or two of each class of sound, which halves the cost of listening continuously. */
export const BROAD_PHONEMES = 'AA AE AH ER EY IY OW L N S SH T F D'.split(' ');

/** The phonemes that steady background noise resembles. */
export const NOISE_PHONEMES = ['F', 'TH'];

const WORDS_AFTER_HEY = `
  adam al alan albert alec alex alexa alfie alfred ali alice alvin anna dad ellie elmo google hello
  help jacob joe look malcolm michael mom nicole olive oliver pal ralph sam siri uncle
`
  .trim()
  .split(/\s+/);

export const SIMILAR_PHRASES = [
  ...WORDS_AFTER_HEY.map((word) => `hey ${word}`),
  ...['go', 'go home', 'know', 'come', 'drove'].map((words) => `they all ${words}`),
  "hey i'll go",
  'hey i will go',
  'hey hold on',
  'may i go',
  'any alcohol',
];
