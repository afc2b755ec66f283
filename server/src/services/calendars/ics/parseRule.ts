import { z } from 'zod';
import { parseWallTime } from './properties';

/** In the order of `Date.getUTCDay`. */
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const integerSchema = z.string().transform(Number).pipe(z.int());
const weekdaySchema = z.enum(WEEKDAY_CODES).transform((code) => WEEKDAY_CODES.indexOf(code));

/** `-1FR` is the last Friday. An ordinal of 0 means every such weekday. */
const ordinalWeekdaySchema = z
  .string()
  .regex(/^[+-]?\d{0,2}[A-Z]{2}$/)
  .transform((text) => ({ ordinal: text.slice(0, -2), weekday: text.slice(-2) }))
  .pipe(z.object({ ordinal: integerSchema, weekday: weekdaySchema }));

const listSchema = z.string().transform((text) => [...new Set(text.split(','))]);

function createNumberListSchema(minimum: number, maximum: number) {
  return listSchema
    .pipe(z.array(integerSchema.pipe(z.int().min(minimum).max(maximum))))
    .transform((numbers) => [...new Set(numbers)].sort((first, second) => first - second))
    .optional();
}

const ruleSchema = z.strictObject({
  FREQ: z.enum(['YEARLY', 'MONTHLY', 'WEEKLY', 'DAILY', 'HOURLY', 'MINUTELY', 'SECONDLY']),
  INTERVAL: integerSchema.transform((interval) => Math.max(interval, 1)).default(1),
  // Some exporters write COUNT=0 or COUNT=-1 for no limit.
  COUNT: integerSchema.transform((count) => (count > 0 ? count : undefined)).optional(),
  UNTIL: z.string().transform(parseWallTime).optional(),
  WKST: weekdaySchema.prefault('MO'),
  BYMONTH: createNumberListSchema(1, 12),
  BYWEEKNO: createNumberListSchema(-53, 53),
  BYYEARDAY: createNumberListSchema(-366, 366),
  BYMONTHDAY: createNumberListSchema(-31, 31),
  BYDAY: listSchema.pipe(z.array(ordinalWeekdaySchema)).optional(),
  BYHOUR: createNumberListSchema(0, 23),
  BYMINUTE: createNumberListSchema(0, 59),
  BYSECOND: createNumberListSchema(0, 60),
  BYSETPOS: createNumberListSchema(-366, 366),
  RSCALE: z.literal('GREGORIAN').optional(),
});

export type Rule = z.output<typeof ruleSchema>;

const ruleTextSchema = z.string().max(2000).toUpperCase();

/** Throws for an unknown part, because ignoring it would show wrong dates. */
export function parseRule(text: string): Rule {
  const parts = ruleTextSchema
    .parse(text.replace(/\s/g, ''))
    .split(';')
    .map((part) => part.split('='))
    .filter(([name, value]) => value && !name?.startsWith('X-'));
  return ruleSchema.parse(Object.fromEntries(parts));
}
