import type { Change } from '../contract/changes';
import { addDays, type LocalDate } from './dates';
import type { CalendarEvent } from './occurrences';
import { endsBefore, toScheduledDate } from './schedules';
import type { Segment, Series } from './series';

export function buildEventDeletion({ id }: Pick<CalendarEvent, 'id'>): Change {
  return { resource: 'event', id, action: 'delete' };
}

export function buildSkipDeletion({ id }: Series['skips'][number]): Change {
  return { resource: 'skippedOccurrence', id, action: 'delete' };
}

/** Builds the changes that remove the occurrences of `segment` on and after `date`. */
export function buildTruncation(segment: Segment, date: LocalDate): Change[] {
  const { event } = segment;
  if (endsBefore(segment, date)) return [];
  // The root stays even when empty, because the rest of the series refers to it.
  if (date <= segment.firstDate && event.seriesId) return [buildEventDeletion(event)];
  const repeat = { ...event.repeat, until: addDays(date, -1) };
  return [{ resource: 'event', id: event.id, action: 'update', fields: { repeat } }];
}

function buildOverlapRemoval({ segments, cutoffs }: Series): Change[] {
  return segments.flatMap((segment, index) => {
    const laterSegments = segments.slice(index + 1);
    const [boundary] = [
      ...laterSegments.map(({ firstDate }) => firstDate),
      ...laterSegments.map(({ firstOriginalDate }) => toScheduledDate(segment, firstOriginalDate)),
      ...cutoffs.map(({ originalDate }) => toScheduledDate(segment, originalDate)),
    ].sort();
    return boundary ? buildTruncation(segment, boundary) : [];
  });
}

function isPastEnd({ segments, cutoffs }: Series, originalDate: LocalDate): boolean {
  return (
    cutoffs.some((cutoff) => cutoff.originalDate <= originalDate) ||
    segments.every((segment) => endsBefore(segment, toScheduledDate(segment, originalDate)))
  );
}

/**
 * Builds the changes that make `series` consistent: segments do not overlap, nothing follows its
 * end, and no record outlives its root. Phones apply them with each edit, and the server again
 * after merging edits that were made concurrently.
 */
export function buildSeriesRepairs(series: Series): Change[] {
  const parts = series.events.filter(({ id }) => id !== series.id);
  const hasRoot = series.events.some(({ id, repeat }) => id === series.id && repeat);
  if (!hasRoot) return [...parts.map(buildEventDeletion), ...series.skips.map(buildSkipDeletion)];

  const segmentIds = new Set(series.segments.map(({ event }) => event.id));
  const obsoleteParts = [
    ...parts.filter(({ id, repeat }) => repeat && !segmentIds.has(id)),
    ...series.exceptions.filter(({ originalDate }) => isPastEnd(series, originalDate)),
  ];
  return [...buildOverlapRemoval(series), ...obsoleteParts.map(buildEventDeletion)];
}
