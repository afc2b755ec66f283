import isDeepEqual from 'fast-deep-equal';
import type { Change } from '../contract/changes';
import { eventResource, type EventDetails } from '../contract/events';
import { MAX_CHANGES_PER_OPERATION } from '../contract/limits';
import { HouseholdCopy } from '../sync/HouseholdCopy';
import { addDays } from './dates';
import { buildOccurrenceDeletion, buildOccurrenceUpdate } from './occurrenceEdits';
import type { Occurrence } from './occurrences';
import { toScheduledDate } from './schedules';
import { buildSegmentUpdates, type SeriesEdit } from './segmentEdits';
import { findSegment, getSplitId, readSeries, type Series, type SeriesSource } from './series';
import { buildEventDeletion, buildSeriesRepairs, buildTruncation } from './seriesRepairs';

const EDIT_SCOPES = ['this', 'following', 'all'] as const;
export type EditScope = (typeof EDIT_SCOPES)[number];

interface EditTarget {
  source: SeriesSource;
  occurrence: Occurrence;
  scope: EditScope;
  timeZone: string;
}

/** Returns undefined when the edit concerns the occurrence alone. */
function createSeriesEdit(
  { source, occurrence, scope, timeZone }: EditTarget,
  fields: Partial<EventDetails>,
): SeriesEdit | undefined {
  if (!occurrence.series || scope === 'this') return undefined;
  const { id, originalDate } = occurrence.series;
  const series = readSeries(source, id, timeZone);
  const segment = findSegment(series, originalDate);
  if (!segment) return undefined;
  const scheduledDate = toScheduledDate(segment, originalDate);
  return { occurrence, fields, series, segment, originalDate, scheduledDate, timeZone };
}

function coversWholeSeries({ series, originalDate }: SeriesEdit, scope: EditScope): boolean {
  return (
    scope === 'all' || series.segments.every((segment) => segment.firstOriginalDate >= originalDate)
  );
}

/** Repairs beyond the size limit of an operation are left to the server. */
function appendRepairs(series: Series, changes: Change[], timeZone: string): Change[] {
  // A copy that is still loading looks inconsistent, and repairing that would lose records.
  if (!series.events.some(({ id }) => id === series.id)) return changes;
  const unrelatedRepairs = buildSeriesRepairs(series);

  const preview = new HouseholdCopy('');
  preview.applySnapshots([
    ...series.events.map((data) => ({ resource: 'event' as const, id: data.id, data })),
    ...series.skips.map((data) => ({ resource: 'skippedOccurrence' as const, id: data.id, data })),
  ]);
  preview.setPendingOperations([{ key: '', editedAtMs: 0, changes }]);
  const repairs = buildSeriesRepairs(readSeries(preview, series.id, timeZone)).filter(
    (repair) => !unrelatedRepairs.some((unrelatedRepair) => isDeepEqual(repair, unrelatedRepair)),
  );
  const remainingCount = Math.max(0, MAX_CHANGES_PER_OPERATION - changes.length);
  return [...changes, ...repairs.slice(0, remainingCount)];
}

function listLaterSegments({ series: { segments }, segment }: SeriesEdit) {
  return segments.slice(segments.indexOf(segment) + 1);
}

/** A segment keeps its id when its first date moves, so the derived id can be in use. */
function getUnusedId(series: Series, id: string): string {
  return series.events.some((event) => event.id === id) ? getUnusedId(series, `${id}_`) : id;
}

function buildFollowingUpdate(edit: SeriesEdit): Change[] {
  const { series, segment, originalDate, scheduledDate } = edit;
  const buildUpdates = (firstSegment: typeof segment) =>
    buildSegmentUpdates(edit, {
      segments: [firstSegment, ...listLaterSegments(edit)],
      exceptions: series.exceptions.filter((exception) => exception.originalDate >= originalDate),
    });
  if (scheduledDate <= segment.firstDate) return buildUpdates(segment);

  // Copying and updating are separate changes, so two phones' splits at one date merge.
  const id = getUnusedId(series, getSplitId(series.id, originalDate));
  const repeat = { ...segment.repeat, from: scheduledDate };
  const event = { ...segment.event, id, seriesId: series.id, repeat };
  return [
    { resource: 'event', id, action: 'restore', fields: eventResource.fields.parse(event) },
    ...buildTruncation(segment, scheduledDate),
    ...buildUpdates({ ...segment, event, firstDate: scheduledDate }),
  ];
}

/** Makes the edited occurrence the last of its series. */
function buildRepeatEnd(edit: SeriesEdit): Change[] {
  const { repeat: _repeat, ...fields } = edit.fields;
  return [
    ...buildOccurrenceUpdate(edit.occurrence, fields),
    ...buildTruncation(edit.segment, addDays(edit.scheduledDate, 1)),
    ...listLaterSegments(edit).map(({ event }) => buildEventDeletion(event)),
  ];
}

/** Replaces the series with the edited occurrence alone. */
function buildRepeatRemoval({ series, occurrence, fields }: SeriesEdit): Change[] {
  const identity = { seriesId: null, originalDate: null };
  const event = { ...occurrence.event, time: occurrence.time, ...fields, ...identity };
  const { id } = series;
  return [{ resource: 'event', id, action: 'update', fields: eventResource.fields.parse(event) }];
}

function buildSeriesUpdate(edit: SeriesEdit, scope: EditScope): Change[] {
  const removesRepeat = edit.fields.repeat === null;
  if (coversWholeSeries(edit, scope)) {
    return removesRepeat ? buildRepeatRemoval(edit) : buildSegmentUpdates(edit, edit.series);
  }
  return removesRepeat ? buildRepeatEnd(edit) : buildFollowingUpdate(edit);
}

/** Lists the scopes to choose from. A repeat cannot be changed for one occurrence of a series. */
export function listEditScopes(
  { series }: Occurrence,
  fields: Partial<EventDetails> = {},
): readonly EditScope[] {
  if (!series) return ['this'];
  return fields.repeat === undefined ? EDIT_SCOPES : ['following', 'all'];
}

/** Builds one operation that saves `fields`: those that differ from `getOccurrenceDetails`. */
export function buildScopedUpdate(target: EditTarget, fields: Partial<EventDetails>): Change[] {
  const edit = createSeriesEdit(target, fields);
  if (!edit) return buildOccurrenceUpdate(target.occurrence, fields);
  return appendRepairs(edit.series, buildSeriesUpdate(edit, target.scope), target.timeZone);
}

/** Builds one operation that deletes the occurrences in scope. */
export function buildScopedDeletion(target: EditTarget): Change[] {
  const edit = createSeriesEdit(target, {});
  if (!edit) return buildOccurrenceDeletion(target.occurrence);
  const { series, originalDate, timeZone } = edit;
  if (coversWholeSeries(edit, target.scope)) {
    return appendRepairs(series, [buildEventDeletion(series)], timeZone);
  }
  // A cutoff record, unlike an end date, cannot be overwritten by another phone's later edit.
  const id = getSplitId(series.id, originalDate);
  const fields = { seriesId: series.id, originalDate };
  const cutoff: Change = { resource: 'skippedOccurrence', id, action: 'restore', fields };
  return appendRepairs(series, [cutoff], timeZone);
}
