import type { Change } from '../contract/changes';
import type { EventDetails } from '../contract/events';
import type { Occurrence } from './occurrences';

/** Builds the changes that edit this occurrence alone, leaving the rest of its series as it is. */
export function buildOccurrenceUpdate(
  { id, event, time, series }: Occurrence,
  fields: Partial<Omit<EventDetails, 'repeat'>>,
): Change[] {
  const update: Change = { resource: 'event', id, action: 'update', fields };
  if (!series || !event.repeat) return [update];

  // Copying and updating are separate changes, so two phones' edits of one occurrence merge.
  const { title, location, categoryId, memberIds } = event;
  const identity = { seriesId: series.id, originalDate: series.originalDate };
  const copiedFields = { title, time, location, categoryId, memberIds, repeat: null, ...identity };
  return [{ resource: 'event', id, action: 'restore', fields: copiedFields }, update];
}

/** Builds the changes that delete this occurrence alone. */
export function buildOccurrenceDeletion({ id, series }: Occurrence): Change[] {
  if (!series) return [{ resource: 'event', id, action: 'delete' }];
  const fields = { seriesId: series.id, originalDate: series.originalDate };
  return [{ resource: 'skippedOccurrence', id, action: 'restore', fields }];
}
