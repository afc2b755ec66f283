import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { CalendarError } from './CalendarError';
import type { ExternalEvent } from './externalEvents';
import {
  assertEventCount,
  createDigest,
  type Expansion,
  type ExternalSeries,
  type SyncWindow,
} from './externalSeries';

/** Increment it when expansion changes, so that unchanged series are expanded again. */
const EXPANSION_VERSION = 1;
const MAX_BLOCKING_MS = 10;

export interface ChangedSeries {
  key: string;
  digest: string;
  events: ExternalEvent[];
  skippedCount: number;
}

export interface CalendarPull {
  calendarId: string;
  seriesList: readonly ExternalSeries[];
  window: SyncWindow;
  signal: AbortSignal;
}

function expandOrSkip(series: ExternalSeries): Expansion {
  try {
    return series.expand();
  } catch {
    return { occurrences: [], skippedCount: 1 };
  }
}

/** Expands the series whose digests are not stored, and lists the stored digests that are gone. */
export async function diffSeries(pull: CalendarPull, storedDigests: readonly string[]) {
  const { calendarId, seriesList, window, signal } = pull;
  const context = [EXPANSION_VERSION, window.startMs, window.endMs, window.timeZone].join();
  const staleDigests = new Set(storedDigests);
  const countsByName = new Map<string, number>();
  const changedSeries: ChangedSeries[] = [];
  let eventCount = 0;
  let resumedAtMs = performance.now();

  for (const series of seriesList) {
    if (performance.now() - resumedAtMs > MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      if (signal.aborted) throw new CalendarError('calendar_too_large', 'expansion timed out');
      resumedAtMs = performance.now();
    }
    const ordinal = countsByName.get(series.name) ?? 0;
    countsByName.set(series.name, ordinal + 1);
    const identity = `${calendarId} ${ordinal} ${series.name}`;
    const digest = createDigest(`${context} ${identity}\n${series.content}`);
    if (staleDigests.delete(digest)) continue;

    const key = createDigest(identity);
    const { occurrences, skippedCount } = expandOrSkip(series);
    eventCount += occurrences.length;
    assertEventCount(eventCount);
    const events = occurrences.map((event) => ({ ...event, id: createDigest(key + event.key) }));
    changedSeries.push({ key, digest, events, skippedCount });
  }
  return { changedSeries, eventCount, staleDigests: [...staleDigests] };
}
