import { getOccurrenceId, getSeriesId } from '@alcove/shared/calendar/occurrences';
import { getSplitId, readSeries } from '@alcove/shared/calendar/series';
import { buildSeriesRepairs } from '@alcove/shared/calendar/seriesRepairs';
import { ApiError } from '@alcove/shared/contract/errors';
import type { RecordIdentity } from '@alcove/shared/contract/sync';
import type { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { records } from '../../models/records';
import type { RecordTrigger, RecordWriter } from '../records/RecordWriter';

interface SeriesPart {
  id: string;
  seriesId: string | null;
  originalDate: string | null;
}

/** Reads the records of the series as they stand inside the transaction. */
export async function readSeriesRecords(
  writer: RecordWriter,
  seriesIds: string[],
): Promise<RecordIndex> {
  const storedParts = await writer.transaction
    .select({ resource: records.resource, id: records.id })
    .from(records)
    .where(
      and(
        eq(records.householdId, writer.householdId),
        inArray(sql`${records.data} ->> 'seriesId'`, seriesIds),
      ),
    );
  const roots = seriesIds.map((id): RecordIdentity => ({ resource: 'event', id }));
  return writer.getMany([...roots, ...storedParts, ...writer.listModifiedRows()]);
}

async function repairSeries(writer: RecordWriter, changedSeriesIds: string[]): Promise<void> {
  if (changedSeriesIds.length === 0) return;
  const household = await writer.get('household', writer.householdId);
  if (!household) return;
  const seriesIds = [...new Set(changedSeriesIds)];
  const source = await readSeriesRecords(writer, seriesIds);
  await writer.applyUntyped(
    seriesIds.flatMap((id) => buildSeriesRepairs(readSeries(source, id, household.timeZone))),
  );
}

/** Expansion finds exceptions and skips by id, so another id would hide an unrelated event. */
function assertDerivedId({ id, seriesId, originalDate }: SeriesPart): void {
  if (!seriesId) return;
  const validIds = originalDate
    ? [getOccurrenceId(seriesId, originalDate), getSplitId(seriesId, originalDate)]
    : [];
  if (validIds.includes(id)) return;
  throw new ApiError(400, 'invalid_request', `id ${id} does not match seriesId and originalDate`);
}

/** Reconciles series edits that phones made without seeing each other's. */
export const seriesEventTrigger: RecordTrigger<'event'> = {
  resource: 'event',
  async run(transitions, writer, caller) {
    if (!caller) return;
    for (const { after } of transitions) if (after && !after.repeat) assertDerivedId(after);
    const seriesIds = transitions
      .flatMap(({ before, after }) => [before ?? [], after ?? []].flat())
      .filter(({ seriesId, repeat }) => seriesId ?? repeat)
      .map(getSeriesId);
    await repairSeries(writer, seriesIds);
  },
};

export const seriesSkipTrigger: RecordTrigger<'skippedOccurrence'> = {
  resource: 'skippedOccurrence',
  async run(transitions, writer, caller) {
    if (!caller) return;
    const skips = transitions.flatMap(({ after }) => after ?? []);
    skips.forEach(assertDerivedId);
    await repairSeries(
      writer,
      skips.map(({ seriesId }) => seriesId),
    );
  },
};
