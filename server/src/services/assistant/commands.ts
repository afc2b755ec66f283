import { repeatSchema } from '@alcove/shared/contract/events';
import {
  dateSchema,
  idSchema,
  timeOfDaySchema,
  weekdaysSchema,
} from '@alcove/shared/contract/primitives';
import { z } from 'zod';
import { NOTE_NAMES } from './vocabulary/notes';

/** What a sentence says about time. Every part is optional, because people leave parts out. */
const scheduleSchema = z
  .object({
    date: dateSchema,
    endDate: dateSchema,
    /** The dates bound a period such as "next month"; they are not the dates of an event. */
    isPeriod: z.boolean(),
    /** The date was given as a weekday alone, and is stored as its next occurrence. */
    isWeekdayOnly: z.boolean(),
    startTime: timeOfDaySchema,
    endTime: timeOfDaySchema,
    /** The time was given without am or pm, and is stored as its am reading. */
    isStartAmbiguous: z.boolean(),
    isEndAmbiguous: z.boolean(),
    dayPart: z.enum(['morning', 'afternoon', 'evening']),
    durationMinutes: z.int().min(0).max(1_000_000_000),
    isAllDay: z.boolean(),
    repeat: repeatSchema,
  })
  .partial();
export type Schedule = z.infer<typeof scheduleSchema>;

const textSchema = z.string().default('');
const textsSchema = z.array(z.string()).default([]);
const optionalIdSchema = idSchema.optional();
const scheduleShape = { schedule: scheduleSchema.default({}) };
/** The sentence may be unrelated to the household: it counts as understood only if a record matches. */
const tentativeShape = { isTentative: z.boolean().optional() };
const eventSearchShape = {
  ...scheduleShape,
  ...tentativeShape,
  query: textSchema,
  memberId: optionalIdSchema,
  /** Set once the user has chosen among several matches. */
  occurrenceId: optionalIdSchema,
};

const eventChangeShape = {
  ...eventSearchShape,
  /** The change also applies to every later occurrence of a series. */
  includesFollowing: z.boolean().optional(),
};

function defineCommand<Intent extends string, Shape extends z.ZodRawShape>(
  intent: Intent,
  shape: Shape,
) {
  return z.object({ intent: z.literal(intent), ...shape });
}

/** The meaning of a request, from the interpreter or the language model. It may be incomplete. */
export const commandSchema = z.discriminatedUnion('intent', [
  defineCommand('addEvent', {
    ...scheduleShape,
    title: textSchema,
    location: z.string().optional(),
    categoryId: optionalIdSchema,
    memberIds: z.array(idSchema).default([]),
  }),
  defineCommand('addItems', { listId: optionalIdSchema, items: textsSchema }),
  defineCommand('addChore', {
    title: textSchema,
    memberId: optionalIdSchema,
    days: weekdaysSchema.default([]),
    points: z.number().optional(),
  }),
  defineCommand('moveEvent', {
    ...eventChangeShape,
    newSchedule: scheduleSchema.default({}),
    offsetMinutes: z.int().min(-1_000_000_000).max(1_000_000_000).optional(),
  }),
  defineCommand('deleteEvent', {
    ...eventChangeShape,
    /** The event to add if there is none to delete, as for "no school on Friday". */
    fallbackTitle: z.string().optional(),
  }),
  defineCommand('checkOff', {
    ...scheduleShape,
    ...tentativeShape,
    query: textSchema,
    listId: optionalIdSchema,
    memberId: optionalIdSchema,
    /** Set once the user has chosen among several matches. */
    recordIds: z.array(idSchema).default([]),
  }),
  defineCommand('askAgenda', {
    ...eventSearchShape,
    isNextOnly: z.boolean().optional(),
    isPast: z.boolean().optional(),
  }),
  defineCommand('askAvailability', { ...scheduleShape, memberId: optionalIdSchema }),
  defineCommand('askList', { listId: optionalIdSchema, query: textSchema }),
  defineCommand('askListNames', {}),
  defineCommand('askChores', { ...scheduleShape, memberId: optionalIdSchema }),
  defineCommand('askPoints', { ...scheduleShape, memberId: optionalIdSchema }),
  defineCommand('note', { name: z.enum(NOTE_NAMES) }),
]);
export type Command = z.infer<typeof commandSchema>;
export type CommandOf<Intent extends Command['intent']> = Extract<Command, { intent: Intent }>;

/** A command that the next message may continue: an open card, or a question about a missing part. */
export const topicSchema = z.object({
  command: commandSchema,
  proposalId: optionalIdSchema,
  /** The event that "it" means in the next message. A card's event counts once it is confirmed. */
  referent: z
    .object({ ...scheduleShape, query: textSchema, occurrenceId: optionalIdSchema })
    .optional(),
  missingPart: z
    .enum(['title', 'date', 'time', 'items', 'list', 'member', 'days', 'points', 'target'])
    .optional(),
  options: z.array(z.object({ label: z.string(), command: commandSchema })).optional(),
});
export type Topic = z.infer<typeof topicSchema>;
export type MissingPart = NonNullable<Topic['missingPart']>;
