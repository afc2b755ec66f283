import { getChangedFields } from '@alcove/shared/contract/changedFields';
import { normalizeText } from '@alcove/shared/contract/primitives';
import type { DataOf } from '@alcove/shared/contract/resources';
import { eq, inArray } from 'drizzle-orm';
import { calendarSeries, type CalendarRow } from '../../models/calendars';
import type { RecordWriter, ServerChange } from '../records/RecordWriter';
import type { ExternalOccurrence } from './externalSeries';

export const UNTITLED_EVENT_TITLE = 'Untitled event';
const MAX_TEXT_LENGTH = 300;
const WEB_URL_PATTERN = /^https?:\/\/[^\s\p{C}]{1,1000}$/iu;

export interface ExternalEvent extends ExternalOccurrence {
  id: string;
}

/** Shortens outside text, and replaces the control characters and lone surrogates that jsonb rejects. */
export function cleanText(text: string | null | undefined): string {
  return (text ?? '')
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

async function findCategoryId(writer: RecordWriter, { categoryId }: CalendarRow) {
  return categoryId && (await writer.get('category', categoryId)) ? categoryId : null;
}

function buildLocation({ location }: ExternalEvent, stored: DataOf<'event'> | undefined) {
  const text = normalizeText(cleanText(location?.replaceAll('\n', ', ')));
  // The stored location may have gained a place, which stands until the text changes.
  if (text === stored?.location?.text) return stored.location;
  return text ? { text, place: null } : null;
}

/** Creates the records of `events`, or updates the fields that differ. */
export async function saveExternalEvents(
  writer: RecordWriter,
  calendar: CalendarRow,
  events: readonly ExternalEvent[],
): Promise<void> {
  const categoryId = await findCategoryId(writer, calendar);
  await writer.loadRows(events.map(({ id }) => ({ resource: 'event', id })));

  const changes = events.map((event): ServerChange => {
    const target = { resource: 'event', id: event.id } as const;
    const stored = (writer.getLoadedRow(target)?.data ?? undefined) as DataOf<'event'> | undefined;
    const fields: DataOf<'event'> = {
      title: cleanText(event.title) || UNTITLED_EVENT_TITLE,
      time: event.time,
      location: buildLocation(event, stored),
      categoryId,
      memberIds: [],
      repeat: null,
      seriesId: null,
      originalDate: null,
      external: {
        connectionId: calendar.connectionId,
        calendarId: calendar.id,
        url: event.url?.match(WEB_URL_PATTERN)?.[0] ?? null,
      },
    };
    return stored
      ? { ...target, action: 'update', fields: getChangedFields(stored, fields) }
      : { ...target, action: 'restore', fields };
  });
  await writer.apply(changes);
}

export function deleteEvents(writer: RecordWriter, eventIds: readonly string[]): Promise<void> {
  return writer.apply(eventIds.map((id) => ({ resource: 'event', id, action: 'delete' })));
}

export async function deleteCalendarEvents(
  writer: RecordWriter,
  calendars: readonly { id: string }[],
): Promise<void> {
  const calendarIds = calendars.map(({ id }) => id);
  const rows = await writer.transaction
    .delete(calendarSeries)
    .where(inArray(calendarSeries.calendarId, calendarIds))
    .returning({ eventIds: calendarSeries.eventIds });
  const eventIds = rows.flatMap((row) => row.eventIds);
  await deleteEvents(writer, eventIds);
}

export async function applyCalendarCategory(
  writer: RecordWriter,
  calendar: CalendarRow,
): Promise<void> {
  const fields = { categoryId: await findCategoryId(writer, calendar) };
  const rows = await writer.transaction
    .select({ eventIds: calendarSeries.eventIds })
    .from(calendarSeries)
    .where(eq(calendarSeries.calendarId, calendar.id));
  const eventIds = rows.flatMap((row) => row.eventIds);
  await writer.apply(eventIds.map((id) => ({ resource: 'event', id, action: 'update', fields })));
}
