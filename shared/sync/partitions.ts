import { DAY_MS, toEpochDay, type DateRange } from '../calendar/dates';
import type { FieldValues } from '../contract/changes';
import type { EventTime } from '../contract/events';
import type { DataOf, ResourceName } from '../contract/resources';

// Events are grouped by when they occur, in memory and in storage, so that opening a week reads a
// few partitions however many events the household has. An event belongs to the smallest
// partition size that is at least its span, and to the partition of that size in which it starts.
const PARTITION_SIZES_IN_DAYS = [7, 56, 448, 3584];

/** Endless yearly series, such as birthdays, of up to this length are grouped by month instead. */
const MAX_ANNUAL_DURATION_DAYS = 7;

/** Holds the other endless series and all records other than events. Every range includes it. */
const UNBOUNDED_PARTITION = 'unbounded';

/** Partitions use UTC dates, which differ from local dates by at most one day. */
const TIME_ZONE_MARGIN_DAYS = 1;
const DAYS_PER_LEAP_YEAR = 366;

function getDurationInDays({ start, end }: EventTime): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

function getAnnualPartition(instantMs: number): string {
  return `annual:${new Date(instantMs).getUTCMonth()}`;
}

function listAnnualPartitions(firstDay: number, lastDay: number): Set<string> {
  // The extra day at each end allows for 29 February.
  const earliestStartDay = firstDay - MAX_ANNUAL_DURATION_DAYS - 1;
  const length = Math.min(lastDay + 1 - earliestStartDay, DAYS_PER_LEAP_YEAR) + 1;
  return new Set(
    Array.from({ length }, (_, offset) => getAnnualPartition((earliestStartDay + offset) * DAY_MS)),
  );
}

function getSpanInDays({ time, repeat }: DataOf<'event'>): number {
  const startMs = Date.parse(time.start);
  const durationDays = getDurationInDays(time);
  if (!repeat) return durationDays;
  if (!repeat.until) return Infinity;
  return toEpochDay(repeat.until) + 1 + TIME_ZONE_MARGIN_DAYS - startMs / DAY_MS + durationDays;
}

export function getPartition(resource: ResourceName, data: FieldValues): string {
  if (resource !== 'event') return UNBOUNDED_PARTITION;
  const event = data as DataOf<'event'>;
  const spanDays = getSpanInDays(event);
  const size = PARTITION_SIZES_IN_DAYS.find((candidate) => candidate >= spanDays);
  const startMs = Date.parse(event.time.start);
  if (size !== undefined) return `${size}:${Math.floor(startMs / DAY_MS / size)}`;
  const isAnnual =
    event.repeat?.frequency === 'yearly' &&
    getDurationInDays(event.time) <= MAX_ANNUAL_DURATION_DAYS;
  return isAnnual ? getAnnualPartition(startMs) : UNBOUNDED_PARTITION;
}

/** Lists every partition that can hold an event with an occurrence in `range`. */
export function listPartitions({ firstDate, lastDate }: DateRange): string[] {
  const firstDay = toEpochDay(firstDate) - TIME_ZONE_MARGIN_DAYS;
  const lastDay = toEpochDay(lastDate) + TIME_ZONE_MARGIN_DAYS;
  const boundedPartitions = PARTITION_SIZES_IN_DAYS.flatMap((size) => {
    // An event can extend from the previous partition into this one, but no further.
    const firstIndex = Math.floor(firstDay / size) - 1;
    const length = Math.floor(lastDay / size) - firstIndex + 1;
    return Array.from({ length }, (_, offset) => `${size}:${firstIndex + offset}`);
  });
  return [UNBOUNDED_PARTITION, ...listAnnualPartitions(firstDay, lastDay), ...boundedPartitions];
}

/** A cheap test in UTC, which spares the time zone lookups for most events of a partition. */
export function mayOccurInRange(
  event: DataOf<'event'>,
  { firstDate, lastDate }: DateRange,
): boolean {
  const startDay = Date.parse(event.time.start) / DAY_MS;
  return (
    startDay < toEpochDay(lastDate) + 1 + TIME_ZONE_MARGIN_DAYS &&
    startDay + getSpanInDays(event) >= toEpochDay(firstDate) - TIME_ZONE_MARGIN_DAYS
  );
}
