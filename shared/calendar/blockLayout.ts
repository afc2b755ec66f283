import type { EventTime } from '../contract/events';
import {
  countDaysBetween,
  isDateInRange,
  listDates,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type DateRange,
  type LocalDate,
} from './dates';
import type { Occurrence } from './occurrences';
import { toLocalDateTime } from './timeZones';

/** Wall-clock minutes from 00:00. Every day is drawn as 24 hours, whatever its real length. */
export interface MinuteSpan {
  startMinutes: number;
  endMinutes: number;
}

/** The part of each day that a grid shows, and the length at which shorter blocks are drawn. */
export interface GridBounds extends MinuteSpan {
  minBlockMinutes: number;
}

/** One day's part of a timed occurrence. Its span is the one drawn, within `GridBounds`. */
interface Segment extends MinuteSpan {
  occurrence: Occurrence;
  date: LocalDate;
}

/** `left` and `width` are fractions of the day's width. */
export interface Block extends Segment {
  left: number;
  width: number;
}

/** Counts from 00:00 on `date`, so an earlier start is negative and a later end exceeds a day. */
export function getMinuteSpan(time: EventTime, date: LocalDate, timeZone: string): MinuteSpan {
  const toMinutes = (instantMs: number) => {
    const local = toLocalDateTime(instantMs, timeZone);
    return countDaysBetween(date, local.date) * MINUTES_PER_DAY + local.minutes;
  };
  const startMs = Date.parse(time.start);
  const endMs = Date.parse(time.end);
  const startMinutes = toMinutes(startMs);
  const endMinutes = toMinutes(endMs);
  if (endMinutes > startMinutes) return { startMinutes, endMinutes };
  // In a repeated hour the end can read earlier than the start, so the real duration is used.
  return { startMinutes, endMinutes: startMinutes + (endMs - startMs) / MINUTE_MS };
}

/** All-day occurrences, and timed ones of a day or longer, are bars instead of blocks. */
export function isDrawnAsBar({ time, firstDate }: Occurrence, timeZone: string): boolean {
  if (time.allDay) return true;
  const { startMinutes, endMinutes } = getMinuteSpan(time, firstDate, timeZone);
  return endMinutes - startMinutes >= MINUTES_PER_DAY;
}

export function fitSpanToGrid(span: MinuteSpan, bounds: GridBounds): MinuteSpan {
  const latestStart = bounds.endMinutes - bounds.minBlockMinutes;
  const startMinutes = Math.min(Math.max(span.startMinutes, bounds.startMinutes), latestStart);
  const endMinutes = Math.max(span.endMinutes, startMinutes + bounds.minBlockMinutes);
  return { startMinutes, endMinutes: Math.min(endMinutes, bounds.endMinutes) };
}

function areOverlapping(first: MinuteSpan, second: MinuteSpan): boolean {
  return first.startMinutes < second.endMinutes && second.startMinutes < first.endMinutes;
}

/** Groups segments that overlap directly or through others. `segments` must be sorted by start. */
function groupIntoClusters(segments: Segment[]): Segment[][] {
  const clusters: Segment[][] = [];
  let clusterEndMinutes = -Infinity;
  for (const segment of segments) {
    if (segment.startMinutes >= clusterEndMinutes) clusters.push([]);
    clusters.at(-1)?.push(segment);
    clusterEndMinutes = Math.max(clusterEndMinutes, segment.endMinutes);
  }
  return clusters;
}

/** Puts each segment in the first free lane, then widens it over the free lanes to its right. */
function layOutCluster(cluster: Segment[]): Block[] {
  const lanes: Segment[][] = [];
  const isLaneFree = (lane: Segment[], segment: Segment) =>
    !lane.some((other) => areOverlapping(other, segment));
  for (const segment of cluster) {
    const freeLane = lanes.find((lane) => isLaneFree(lane, segment));
    if (freeLane) freeLane.push(segment);
    else lanes.push([segment]);
  }
  return lanes.flatMap((segments, laneIndex) =>
    segments.map((segment) => {
      const blockingIndex = lanes.findIndex(
        (lane, index) => index > laneIndex && !isLaneFree(lane, segment),
      );
      const laneSpan = (blockingIndex < 0 ? lanes.length : blockingIndex) - laneIndex;
      return { ...segment, left: laneIndex / lanes.length, width: laneSpan / lanes.length };
    }),
  );
}

/** Returns the blocks of each date in `range`, by start. No block covers another. */
export function layOutBlocks(
  occurrences: readonly Occurrence[],
  range: DateRange,
  timeZone: string,
  bounds: GridBounds,
): Block[] {
  const timedOccurrences = occurrences.filter((occurrence) => !isDrawnAsBar(occurrence, timeZone));
  const compareSpans = (first: MinuteSpan, second: MinuteSpan) =>
    first.startMinutes - second.startMinutes || second.endMinutes - first.endMinutes;

  return listDates(range).flatMap((date) => {
    const segments = timedOccurrences
      .filter((occurrence) => isDateInRange(date, occurrence))
      .map((occurrence) => {
        const span = getMinuteSpan(occurrence.time, date, timeZone);
        return { occurrence, date, ...fitSpanToGrid(span, bounds) };
      });
    return groupIntoClusters(segments.sort(compareSpans)).flatMap(layOutCluster).sort(compareSpans);
  });
}

/**
 * Extends `minimumSpan` to the whole hours that hold every block. Of an overnight occurrence only
 * the first hour counts, so that one sleepover does not add the whole night to the grid.
 */
export function findBusyHours(
  occurrences: readonly Occurrence[],
  timeZone: string,
  minimumSpan: MinuteSpan,
): MinuteSpan {
  let { startMinutes, endMinutes } = minimumSpan;
  for (const occurrence of occurrences) {
    if (isDrawnAsBar(occurrence, timeZone)) continue;
    const span = getMinuteSpan(occurrence.time, occurrence.firstDate, timeZone);
    const isOvernight = span.endMinutes > MINUTES_PER_DAY;
    const firstHourEnd = Math.min(span.startMinutes + MINUTES_PER_HOUR, MINUTES_PER_DAY);
    startMinutes = Math.min(startMinutes, span.startMinutes);
    endMinutes = Math.max(endMinutes, isOvernight ? firstHourEnd : span.endMinutes);
  }
  return {
    startMinutes: Math.floor(startMinutes / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    endMinutes: Math.ceil(endMinutes / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  };
}

/** Lists the start of each hour of a span of whole hours, in minutes. */
export function listHourStarts({ startMinutes, endMinutes }: MinuteSpan): number[] {
  const length = (endMinutes - startMinutes) / MINUTES_PER_HOUR;
  return Array.from({ length }, (_, index) => startMinutes + index * MINUTES_PER_HOUR);
}
