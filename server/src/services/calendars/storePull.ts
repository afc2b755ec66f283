import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { calendars, calendarSeries } from '../../models/calendars';
import { households } from '../../models/households';
import type { Queryable } from '../database/database';
import type { RecordWriter } from '../records/RecordWriter';
import { writeRecords } from '../records/writeRecords';
import type { Services } from '../services';
import { diffSeries, type CalendarPull, type ChangedSeries } from './diffSeries';
import { deleteEvents, saveExternalEvents } from './externalEvents';
import { assertEventCount } from './externalSeries';

/** Keeps each hold of the household's lock short, so that members' edits never wait long. */
const ROWS_PER_TRANSACTION = 2000;

function matchSeries(calendarId: string, column: PgColumn, values: readonly string[]): SQL {
  return sql`${calendarSeries.calendarId} = ${calendarId} and ${column} = any(${sql.param(values)})`;
}

/** Always returns a batch, even an empty one. */
function splitIntoBatches(changedSeries: readonly ChangedSeries[]): ChangedSeries[][] {
  const batches: ChangedSeries[][] = [];
  let batch: ChangedSeries[] = [];
  let rowCount = 0;
  for (const series of changedSeries) {
    batch.push(series);
    rowCount += 1 + series.events.length;
    if (rowCount < ROWS_PER_TRANSACTION) continue;
    batches.push(batch);
    batch = [];
    rowCount = 0;
  }
  return [...batches, batch];
}

async function readDigests(database: Queryable, calendarId: string): Promise<string[]> {
  // One string is several times faster to receive than a row for each series.
  const [row] = await database
    .select({ digests: sql<string | null>`string_agg(${calendarSeries.digest}, ' ')` })
    .from(calendarSeries)
    .where(eq(calendarSeries.calendarId, calendarId));
  return row?.digests?.split(' ') ?? [];
}

async function countSeriesEvents(database: Queryable, condition: SQL): Promise<number> {
  const [row] = await database
    .select({ count: sql`sum(cardinality(${calendarSeries.eventIds}))`.mapWith(Number) })
    .from(calendarSeries)
    .where(condition);
  return row?.count ?? 0;
}

async function readEventCount(database: Queryable, householdId: string): Promise<number> {
  const [household] = await database
    .select()
    .from(households)
    .where(eq(households.id, householdId));
  return household?.eventCount ?? 0;
}

/** Replaces the earlier versions of `batch`, and removes the series that have `staleDigests`. */
async function writeBatch(
  writer: RecordWriter,
  calendarId: string,
  batch: readonly ChangedSeries[],
  staleDigests: readonly string[],
): Promise<void> {
  const { transaction } = writer;
  const [calendar] = await transaction.select().from(calendars).where(eq(calendars.id, calendarId));
  // It may have been hidden or disconnected during the pull.
  if (!calendar?.isShown) return;

  const keys = batch.map(({ key }) => key);
  const isReplaced = matchSeries(calendarId, calendarSeries.key, keys);
  const isStale = matchSeries(calendarId, calendarSeries.digest, staleDigests);
  const removedRows = await transaction
    .delete(calendarSeries)
    .where(sql`(${isReplaced}) or (${isStale})`)
    .returning({ eventIds: calendarSeries.eventIds });
  const rows = batch.map(({ events, ...series }) => ({
    ...series,
    calendarId,
    eventIds: events.map(({ id }) => id),
  }));
  if (rows.length > 0) await transaction.insert(calendarSeries).values(rows);

  const events = batch.flatMap((series) => series.events);
  const keptIds = new Set(events.map(({ id }) => id));
  const removedIds = removedRows.flatMap((row) => row.eventIds).filter((id) => !keptIds.has(id));
  await deleteEvents(writer, removedIds);
  await saveExternalEvents(writer, calendar, events);
}

/** Makes a calendar's events match a complete pull, and writes nothing if they already do. */
export async function storePull(
  services: Services,
  householdId: string,
  pull: CalendarPull,
): Promise<void> {
  const { database } = services;
  const { calendarId } = pull;
  const storedDigests = await readDigests(database, calendarId);
  const { changedSeries, eventCount, staleDigests } = await diffSeries(pull, storedDigests);
  if (changedSeries.length === 0 && staleDigests.length === 0) return;

  const isStale = matchSeries(calendarId, calendarSeries.digest, staleDigests);
  const addedCount = eventCount - (await countSeriesEvents(database, isStale));
  assertEventCount(addedCount + (await readEventCount(database, householdId)));

  const batches = splitIntoBatches(changedSeries);
  for (const batch of batches) {
    // Removals come last, so an interrupted sync never leaves an event missing.
    const removals = batch === batches.at(-1) ? staleDigests : [];
    await writeRecords(services, { householdId }, (writer) =>
      writeBatch(writer, calendarId, batch, removals),
    );
  }
}
