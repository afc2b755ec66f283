import { z } from 'zod';
import { listItemResource } from '../contract/lists';
import { nameRule, normalizeText } from '../contract/primitives';

const MAX_LINE_COUNT = 500;
export const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;
/** A bullet or number, then a checkbox, as notes apps export them. Both are optional. */
const LIST_MARKER_PATTERN =
  /^(?:(?:[-–—*+]|\d{1,3}[.)])(?: |$)|[•◦▪‣·] ?)?(?:(?:\[[ xX]?\]|[☐☑✓]) ?)?/;

function splitIntoItemTexts(input: string): string[] {
  const lines = input.split(LINE_BREAK_PATTERN).map(normalizeText).filter(Boolean);
  // One line is no list, so "1. FC Köln tickets" keeps its number.
  if (lines.length === 1) return lines;
  return lines.map((line) => line.replace(LIST_MARKER_PATTERN, '')).filter(Boolean);
}

/** Parses typed or pasted text into one item text for each line that is not blank. */
export const itemTextsSchema = z
  .string()
  .transform(splitIntoItemTexts)
  .refine((texts) => texts.length <= MAX_LINE_COUNT, nameRule('pastedLineCount'))
  .pipe(z.array(listItemResource.fields.shape.text));
