import {
  BELONGING,
  COMPOUND_PRODUCT,
  CONJOINED_PRODUCT,
  PRODUCT,
  PRODUCT_SUFFIX,
} from '../vocabulary/products';
import { BUY_VERB, TASK_VERB } from '../vocabulary/tasks';
import { compileGlobalPattern, compilePattern } from '../vocabulary/terms';
import { capitalizeText, listKeywords, stripRepeatedly } from './text';

const PLURAL = '(?:e?s)?';
const ANY_PRODUCT = compilePattern`\b${PRODUCT}${PLURAL}\b`;
const PRODUCT_NAME = compilePattern`^(?!${TASK_VERB} )(?:\S+ )?${PRODUCT}${PLURAL}$`;
const ITEM_NOUN = compilePattern`^(?:(?:${PRODUCT}|${BELONGING})${PLURAL}|[a-z]{2,}[^\Wsu]s)$`;
const SINGLE_PRODUCT = compilePattern`^(?:${COMPOUND_PRODUCT}|\S*[^s] (?!paper)${PRODUCT_SUFFIX})${PLURAL}$`;
const PREPOSITION = /^(?:of|for|with|without|from|in|to|at|on)$/i;
const STARTS_WITH_TASK = compilePattern`^${TASK_VERB}\b`;
const CONJOINED = compileGlobalPattern`\b${CONJOINED_PRODUCT.replaceAll(' and ', ' (?:and|&) ')}`;
const RECIPIENTS = /\bfor (?:\p{Lu}\S* and \p{Lu}|(?:m[ou]m|grandma) and (?:dad|grandpa))/gu;
const EXCLUSION = /,? (?:but not|but no|and not|except|instead of|not) .*/i;
const CORRECTED_ITEM =
  /(?<=^|, | and )(?:(?! and )[^,])+,? (?:no,? wait|(?:sorry,? )?i mean|no,? actually|scratch that),? /i;
const ITEM_SEPARATOR = /[;\n]|,(?!\d{3})| (?:and|&|\+|plus|as well as) /i;
const TASK_SEPARATOR = compilePattern`[,;\n]| (?:and|&|then)(?: then| also| to)? (?=${TASK_VERB}\b)`;
const LEADING_WORD =
  /^(?:[:,.-]|(?:and|also|some|more|an?(?! (?:few|couple|dozen|lot))|the|another|like|item) )/i;
const TRAILING_WORD =
  /(?:[:,.-]| (?:too|as well|also|again|and|on (?:the|your|my) way home|(?:from|at) the (?:grocery )?(?:store|shops?|supermarket)))$/i;
const LEADING_BUY_VERB = compilePattern`^${BUY_VERB} `;
const PLACEHOLDER_WORD = /^(?:items?|entry|following|few|sometime|more)$/;
/** Keeps the words of a conjoined product together until the text has been divided. */
const NO_BREAK_SPACE = '\u00a0';

export function mentionsProduct(text: string): boolean {
  return ANY_PRODUCT.test(text);
}

export function isProductName(text: string): boolean {
  return PRODUCT_NAME.test(text);
}

export function startsWithTask(text: string): boolean {
  return STARTS_WITH_TASK.test(text);
}

/** Divides "milk eggs peanut butter" after each noun that completes an item. */
function splitUnpunctuatedItems(text: string): string[] {
  const words = text.split(' ');
  const lastNounIndex = words.findLastIndex(
    (word) => ITEM_NOUN.test(word) || word.includes(NO_BREAK_SPACE),
  );
  const items = [];
  let startIndex = 0;
  for (const [index, word] of words.slice(0, Math.max(lastNounIndex, 0)).entries()) {
    const nextWord = words[index + 1] ?? '';
    // What follows "for" or "with" describes the item: "candles for Sams cake".
    if (PREPOSITION.test(word) && word !== 'of') break;
    if (
      !ITEM_NOUN.test(word) ||
      PREPOSITION.test(nextWord) ||
      SINGLE_PRODUCT.test(`${word} ${nextWord}`)
    )
      continue;
    items.push(words.slice(startIndex, index + 1).join(' '));
    startIndex = index + 1;
  }
  return [...items, words.slice(startIndex).join(' ')];
}

/** Divides an enumeration into item texts. On a shopping list, "buy" is implied and removed. */
export function splitItems(text: string, isShopping: boolean): string[] {
  const enumeration = stripRepeatedly(
    text.replace(EXCLUSION, '').replace(CORRECTED_ITEM, ''),
    LEADING_WORD,
    ...(isShopping ? [LEADING_BUY_VERB] : []),
  );
  const trimItem = (item: string) => stripRepeatedly(item, LEADING_WORD, TRAILING_WORD);
  const items = startsWithTask(enumeration)
    ? enumeration.split(TASK_SEPARATOR)
    : enumeration
        .replace(CONJOINED, (name) => name.replaceAll(' ', NO_BREAK_SPACE))
        .replace(RECIPIENTS, (names) => names.replace(' and ', `${NO_BREAK_SPACE}and `))
        .split(ITEM_SEPARATOR)
        .flatMap((part) =>
          enumeration.includes(',') ? part : splitUnpunctuatedItems(trimItem(part)),
        );
  const texts = items
    .map((item) => capitalizeText(trimItem(item.replaceAll(NO_BREAK_SPACE, ' '))))
    .filter((item) => listKeywords(item).some((word) => !PLACEHOLDER_WORD.test(word)));
  return [...new Set(texts)];
}
