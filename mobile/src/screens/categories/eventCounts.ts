import { getSeriesId, type CalendarEvent } from '@alcove/shared/calendar/occurrences';

/** A series counts once, however many records it has. */
export function countCategoryEvents(events: readonly CalendarEvent[], categoryId: string): number {
  return new Set(events.filter((event) => event.categoryId === categoryId).map(getSeriesId)).size;
}
