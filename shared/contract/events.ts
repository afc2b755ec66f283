import { z } from 'zod';
import { TEXT_LIMITS } from './limits';
import { placeSchema } from './places';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameRule,
  weekdaysSchema,
} from './primitives';
import { defineResource, MEMBER_PERMISSIONS } from './resource';
import { DEVICE_TYPES } from './roles';

/** One field, so that no merge can put the end before the start. An all-day end is inclusive. */
export const eventTimeSchema = z
  .discriminatedUnion('allDay', [
    z.object({ allDay: z.literal(false), start: instantSchema, end: instantSchema }),
    z.object({ allDay: z.literal(true), start: dateSchema, end: dateSchema }),
  ])
  .refine(
    ({ start, end }) => Date.parse(end) >= Date.parse(start),
    nameRule('endNotBeforeStart', ['end']),
  );
export type EventTime = z.infer<typeof eventTimeSchema>;

export const MAX_REPEAT_INTERVAL = 99;

export const repeatSchema = z.object({
  frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
  interval: z.int().min(1).max(MAX_REPEAT_INTERVAL).default(1),
  /** Weekly repeats only. Empty means the weekday of the start. */
  weekdays: weekdaysSchema.default([]),
  /** The weekday on which each week of the interval begins (RFC 5545's WKST). Monday if absent. */
  weekStart: weekdaysSchema.element.optional(),
  /** The first date on which an occurrence may start, when that is after the event's start. */
  from: dateSchema.optional(),
  /** The last date on which an occurrence may start. */
  until: dateSchema.nullable().default(null),
});
export type Repeat = z.infer<typeof repeatSchema>;

/** What the editor shows. */
export const eventDetailsSchema = z.object({
  title: createTextSchema(TEXT_LIMITS.eventTitle),
  time: eventTimeSchema,
  /** One field, so that new text never keeps the coordinates of the old text. */
  location: z
    .object({ text: createTextSchema(TEXT_LIMITS.eventLocation), place: placeSchema.nullable() })
    .nullable()
    .default(null),
  categoryId: idSchema.nullable().default(null),
  memberIds: z.array(idSchema).max(100).default([]),
  repeat: repeatSchema.nullable().default(null),
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

/**
 * A single event or a series. With `seriesId` set, it is a part of that series: without `repeat`,
 * the changed occurrence of `originalDate`; with `repeat`, a segment that a split created. On a
 * repeating event, `originalDate` is the date that its start had before it moved to another day.
 */
export const eventResource = defineResource({
  fields: eventDetailsSchema.extend({
    seriesId: idSchema.nullable().default(null),
    originalDate: dateSchema.nullable().default(null),
  }),
  serverFields: z.object({
    /** Set on the read-only events that come from an outside calendar. */
    external: z
      .object({ connectionId: idSchema, calendarId: z.string(), url: z.string().nullable() })
      .nullable(),
  }),
  initializeServerFields: () => ({ external: null }),
  permissions: MEMBER_PERMISSIONS,
  deviceTypes: DEVICE_TYPES,
  references: {
    categoryId: { resource: 'category', onDelete: 'clear' },
    memberIds: { resource: 'member', onDelete: 'clear' },
  },
});

/** A deleted occurrence. It is separate from the changed occurrence, so no edit can revive it. */
export const skippedOccurrenceResource = defineResource({
  fields: z.object({ seriesId: idSchema, originalDate: dateSchema }),
  permissions: MEMBER_PERMISSIONS,
  deviceTypes: DEVICE_TYPES,
});
