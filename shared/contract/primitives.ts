import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { SUPPORTED_YEARS } from './limits';

/** Bounds the storage that one grapheme cluster of stacked combining marks can take. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** Replaces control characters and lone surrogates, which jsonb rejects, and collapses whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Cs}\s\u200B]+/gu, ' ')
    .trim();
}

/** A single line of user text whose length is counted in grapheme clusters. */
export function createTextSchema(maximum: number, minimum = 1) {
  return z
    .string()
    .overwrite(normalizeText)
    .min(minimum)
    .superRefine((text, context) => {
      if (text.length > maximum * MAX_CODE_UNITS_PER_GRAPHEME || countGraphemes(text) > maximum) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum, inclusive: true });
      }
    })
    .meta({ description: `At most ${maximum} characters.` });
}

/** Names a refinement, so that the server can report it and the phone can translate it. */
export function nameRule(rule: string, path?: string[]) {
  return { params: { rule }, path };
}

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= SUPPORTED_YEARS.min && year <= SUPPORTED_YEARS.max;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const idSchema = z.string().regex(/^[\w-]{1,100}$/);
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date().refine(hasSupportedYear, nameRule('supportedYear'));
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, nameRule('supportedYear'));
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, nameRule('knownTimeZone'));

/** A code as people type it: any case, with spaces or dashes. */
export function createTypedCodeSchema(length: number) {
  return z
    .string()
    .overwrite((code) =>
      code
        .normalize('NFKC')
        .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
        .toUpperCase(),
    )
    .length(length)
    .regex(/^[A-Z\d]*$/);
}

/** ISO weekdays: 1 is Monday and 7 is Sunday. Sorted, without duplicates. */
export const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .overwrite((weekdays) => [...new Set(weekdays)].sort());
