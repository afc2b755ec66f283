// A grammar forces any sound into its nearest phrase. These compete with the real phrases, so
// that other speech matches them instead and is rejected.

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const PHONEMES = splitWords(`
  AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K L M N NG OW OY P R S SH T TH UH UW V W Y Z
`);

/** One or two of each class of sound: enough for a first pass, at a third of the search cost. */
export const BROAD_PHONEMES = splitWords('AA AE AH ER EY IY OW L N S SH T F D');

const COMMON_WORDS = splitWords(`
  a about add after again all also an and any are at back be but by call can close cold come could
  day did do don't door down for from get give go going good got had have he hello help her here
  hey hi him his hold home hope how i i'll if in is it just know later let like look love make may
  maybe me more much my new not now of off oh okay old on one open or our out over own play put
  said say see set she show so some take tell that the them then there they they'll think this
  time to told turn up us want was way we we'll well what when where who why will with would you
  your
`);

/** What people say after "hey", and other words near "alcove". */
const SIMILAR_WORDS = splitWords(`
  adam al alan albert album alcohol alec alex alexa alfie alfred ali alice allison alone although
  alvin andrew anna apple clove coat code cole dad drove elbow ellie elmo google grove jacob joe
  malcolm michael mom nicole olive oliver pal ralph sam siri stove uncle
`);

export const GARBAGE_WORDS = [...COMMON_WORDS, ...SIMILAR_WORDS];
