import { compileGlobalPattern } from '../../vocabulary/terms';
import {
  COUNTED_NOUN,
  DAY_NAME,
  MONTH,
  RANGE_WORD,
  SELF_CORRECTION,
  STREET_TYPE,
} from '../../vocabulary/time';
import { CARDINAL_WORD, DIGIT_WORD, HOUR_WORD, ORDINAL, parseNumber } from '../numbers';
import { applyRewriteRules, type RewriteRule } from '../text';

const HOUR = `(?:1[0-2]|[1-9]|${HOUR_WORD})`;
const MINUTES = `(?:oh? ${DIGIT_WORD}|ten|fifteen|(?:twenty|thirty|forty|fifty)(?:[ -]${DIGIT_WORD})?|[0-5][05])`;
const CLOCK = `${HOUR}(?::\\d\\d)?(?: ?[ap]m)?`;
const DAY = `(?:(?:this |next )?${DAY_NAME}|the ${ORDINAL})`;
const CORRECTION = `(?:[ ,-]+${SELF_CORRECTION})+[ ,]+`;
const FRACTION_MINUTES: Record<string, number> = { half: 30, quarter: 15 };

function formatClock(hour: number, minutes: number): string {
  return `${hour || 12}:${String(minutes).padStart(2, '0')}`;
}

function parseMinutes(text: string): number {
  return FRACTION_MINUTES[text.toLowerCase()] ?? parseNumber(text);
}

const REWRITE_RULES: RewriteRule[] = [
  [compileGlobalPattern`\b(at|by|from) (?:(?:like|about|around|say|maybe),? )+`, '$1 '],
  [compileGlobalPattern`(\d|\b${CARDINAL_WORD}) ?([ap]) m\b`, '$1 $2m'],
  [/(?<!(?:room|gate|apt|unit|seat) )\b(\d\d?(?::\d\d)?[ap])\b/g, '$1m'],

  // Dates: "march the ninth", "march twenty two", "ten march".
  [
    compileGlobalPattern`\b(?:two thousand(?: and)?|twenty(?= (?:twenty|thirty))) (${CARDINAL_WORD})\b`,
    (_, year) => String(2000 + parseNumber(year)),
  ],
  [
    compileGlobalPattern`(?<!\bat )\b(${ORDINAL}|${CARDINAL_WORD}) (?:of )?(${MONTH}) (?=${HOUR_WORD} ${MINUTES}\b)`,
    '$1 $2 at ',
  ],
  [compileGlobalPattern`\b(${MONTH}) the (?=${ORDINAL})`, '$1 '],
  [
    compileGlobalPattern`\b(${MONTH}) (${ORDINAL}|${CARDINAL_WORD})\b(?! ?[ap]m\b)`,
    (_, month, day) => `${month} ${parseNumber(day)}th`,
  ],
  [
    compileGlobalPattern`(?<!\bat )\b(${ORDINAL}|${CARDINAL_WORD}) (?:of )?(${MONTH})\b(?! \d+th)`,
    (_, day, month) => `${parseNumber(day)}th ${month}`,
  ],
  [
    compileGlobalPattern`\b(${MONTH} \d\d?(?:th)?) ${RANGE_WORD} (?:the )?(${ORDINAL}|\d\d?$)\b(?! ${MONTH})`,
    (_, start, endDay) => `${start} to ${parseNumber(endDay)}th`,
  ],
  [/(\d\/\d\d?)-(?=\d\d?\/)| thru /gi, '$1 to '],
  [
    compileGlobalPattern`\bevery (${ORDINAL})(?: day)? of (?:the |each )?month`,
    'on the $1 of every month',
  ],
  [/\bm[ ,/]+w[ ,/]+f\b|\bmwf\b/gi, 'Mondays, Wednesdays and Fridays'],
  [/\btu?[ ,/&]+th\b/gi, 'Tuesdays and Thursdays'],

  // Clock times: "noon", "half past four", "quarter to six", "nine thirty", "930am".
  [/\b(?:(?:12|twelve) )?(?:noon|midday)\b/gi, '12pm'],
  [/\b(?:(?:12|twelve) )?midnight\b(?! mass)/gi, '12am'],
  [
    compileGlobalPattern`\b(?:a )?(half|quarter|${CARDINAL_WORD}|\d\d?)(?:(?: minutes)? (?:past|after)|(?<=half)) (${HOUR})(?=\b|[ap]m)`,
    (_, minutes, hour) => formatClock(parseNumber(hour), parseMinutes(minutes)),
  ],
  [
    compileGlobalPattern`\b(?:a )?(quarter|twenty(?:[ -]five)?|(?<=at )(?:five|ten)) (?:to|till?|of|before) (${HOUR})\b`,
    (_, minutes, hour) => formatClock(parseNumber(hour) - 1, 60 - parseMinutes(minutes)),
  ],
  [
    compileGlobalPattern`(?<![/:-]|\b${MONTH} )\b(${HOUR})(?: |(?<=[a-z])-)(${MINUTES})(?=\b|[ap]m)(?![/:]| ${COUNTED_NOUN}\b| ${MONTH}\b(?! \d))`,
    (_, hour, minutes) => formatClock(parseNumber(hour), parseNumber(minutes)),
  ],
  [
    compileGlobalPattern`\b(${HOUR})(?: ?o'? ?clock|[ -]?ish)\b`,
    (_, hour) => formatClock(parseNumber(hour), 0),
  ],
  [
    compileGlobalPattern`\bat (one thousand )?(${CARDINAL_WORD}) hundred(?: hours| (?:and )?(${MINUTES}))?\b`,
    (_, thousand, hundreds, minutes = '0') =>
      `at ${formatClock((thousand ? 10 : 0) + parseNumber(hundreds), parseNumber(minutes))}`,
  ],
  [
    compileGlobalPattern`(?<![$£€.])\b(\d\d?)\.([0-5][05])(?= (?:on )?${DAY_NAME}| ?- ?\d)`,
    '$1:$2',
  ],
  [/(?<=:\d\d ?- ?)(\d\d?)\.?([0-5][05])\b/g, '$1:$2'],
  [/\b(\d\d?)[.;]?([0-5]\d)(?= ?[ap]m\b)/gi, '$1:$2'],
  [
    compileGlobalPattern`(?<=\b(?:at|from|until|${DAY_NAME}) )([01]?\d|2[0-3])[.h]?([0-5][05])\b(?!(?: \w+){1,2} ${STREET_TYPE}\b)`,
    '$1:$2',
  ],

  // Corrections: "Tuesday, no, Wednesday", "at 3 I mean 4", "Friday not Thursday".
  [compileGlobalPattern`\b${DAY}((?: at)? ${CLOCK})?${CORRECTION}(?:on )?(${DAY})\b`, '$2$1'],
  [compileGlobalPattern`\b${CLOCK}((?: on)? ${DAY})?${CORRECTION}(?:at )?(${CLOCK})\b`, '$2$1'],
  [
    compileGlobalPattern`,? ?\b(?:but |and )?(?:not|instead of|rather than) (?:on |at )?(?:${DAY}|${CLOCK})\b`,
    '',
  ],
];

/** Rewrites times as people say them into the digits that the later stages read. */
export function rewriteSpokenTimes(text: string): string {
  return applyRewriteRules(text, REWRITE_RULES);
}
