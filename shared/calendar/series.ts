import type { EventDetails, Repeat } from '../contract/events';
import type { RecordOf } from '../contract/resources';
import { countDaysBetween, type LocalDate } from './dates';
import { getSeriesId, type CalendarEvent, type Occurrence } from './occurrences';
import { endsBefore, readSchedule, toOriginalDate, type Schedule } from './schedules';

type SeriesResource = 'event' | 'skippedOccurrence';

/** The lookup that series edits need. `HouseholdCopy` implements it. */
export interface SeriesSource {
  list<R extends SeriesResource>(resource: R): readonly RecordOf<R>[];
}

/** A stretch of a series that one record generates: its root, or a record made by a split. */
export interface Segment extends Schedule {
  event: CalendarEvent & { repeat: Repeat };
  firstOriginalDate: LocalDate;
}

/** Every record of one series. */
export interface Series {
  id: string;
  /** The root, which has the series' id, and the segments and exceptions that refer to it. */
  events: CalendarEvent[];
  /** In date order, without those that end before they begin. */
  segments: Segment[];
  /** The occurrences that were changed alone. */
  exceptions: (CalendarEvent & { originalDate: LocalDate })[];
  skips: RecordOf<'skippedOccurrence'>[];
  /** The skips that also delete every later occurrence. */
  cutoffs: RecordOf<'skippedOccurrence'>[];
}

/** The id of the segment or cutoff that begins at `originalDate`. Every phone derives the same. */
export function getSplitId(seriesId: string, originalDate: LocalDate): string {
  return `${seriesId}_from_${originalDate}`;
}

function listSegments(events: CalendarEvent[], timeZone: string): Segment[] {
  return events
    .filter((event): event is Segment['event'] => event.repeat !== null)
    .map((event) => {
      const schedule = readSchedule(event, timeZone);
      const firstOriginalDate = toOriginalDate(schedule, schedule.firstDate);
      return { ...schedule, event, firstOriginalDate };
    })
    .filter((segment) => !endsBefore(segment, segment.firstDate))
    .sort(
      (first, second) =>
        countDaysBetween(second.firstOriginalDate, first.firstOriginalDate) ||
        (first.event.id < second.event.id ? -1 : 1),
    );
}

export function readSeries(source: SeriesSource, id: string, timeZone: string): Series {
  const events = source.list('event').filter((event) => getSeriesId(event) === id);
  const skips = source.list('skippedOccurrence').filter(({ seriesId }) => seriesId === id);
  return {
    id,
    events,
    segments: listSegments(events, timeZone),
    exceptions: events.filter((event): event is Series['exceptions'][number] =>
      Boolean(event.seriesId && event.originalDate && !event.repeat),
    ),
    skips,
    cutoffs: skips.filter((skip) => skip.id === getSplitId(id, skip.originalDate)),
  };
}

export function findSegment({ segments }: Series, originalDate: LocalDate): Segment | undefined {
  const begunSegments = segments.filter((segment) => segment.firstOriginalDate <= originalDate);
  return begunSegments.at(-1) ?? segments[0];
}

/** Returns the pattern of `segment` with the end date of the whole series. */
function getSeriesRepeat(series: Series, segment: Segment): Repeat {
  return { ...segment.repeat, until: series.segments.at(-1)?.repeat.until ?? null };
}

/** Returns what the editor shows: the occurrence's own time, and the repeat of its series. */
export function getOccurrenceDetails(
  source: SeriesSource,
  occurrence: Occurrence,
  timeZone: string,
): EventDetails {
  const { title, location, categoryId, memberIds } = occurrence.event;
  const details = { title, time: occurrence.time, location, categoryId, memberIds, repeat: null };
  if (!occurrence.series) return details;
  const series = readSeries(source, occurrence.series.id, timeZone);
  const segment = findSegment(series, occurrence.series.originalDate);
  return segment ? { ...details, repeat: getSeriesRepeat(series, segment) } : details;
}
