import { DAY_MS } from '@alcove/shared/calendar/dates';
import {
  createEventTime,
  type Expansion,
  type ExternalOccurrence,
  type SyncWindow,
} from '../externalSeries';
import type { FeedZones } from './FeedZones';
import { listInstances, parseInstanceStart, type Instance } from './instances';
import {
  getInstantMs,
  getLengthMs,
  parseEvent,
  type FeedEvent,
  type ZonedTime,
} from './parseEvent';
import { StepBudget } from './StepBudget';

/** Enough for an hourly rule over the whole window, or some thousands of overrides. */
const MAX_STEP_COUNT = 250_000;

/** A VEVENT that replaces the instance at `originalStart`. */
interface Override extends FeedEvent {
  originalStart: ZonedTime;
  originalMs: number;
  /** RANGE=THISANDFUTURE: the change also applies to the later instances. */
  isRange: boolean;
}

/** Keeps the highest SEQUENCE. Different events that tie are all kept: some feeds reuse one UID. */
function selectMasters(events: readonly FeedEvent[]): FeedEvent[] {
  const revisions = events.filter(({ recurrenceId }) => !recurrenceId);
  const maxSequence = revisions.reduce((max, { sequence }) => Math.max(max, sequence), -Infinity);
  const entries = revisions
    .filter(({ sequence }) => sequence === maxSequence)
    .map((event) => [`${event.start.wallMs} ${event.details.title}`, event] as const);
  return [...new Map(entries).values()];
}

/** Returns the override with the highest SEQUENCE of each instance, in the instances' order. */
function selectOverrides(
  events: readonly FeedEvent[],
  master: FeedEvent | undefined,
  zones: FeedZones,
): Map<number, Override> {
  const overrides = events.flatMap((event) => {
    if (!event.recurrenceId) return [];
    const originalStart = parseInstanceStart(event.recurrenceId, (master ?? event).start, zones);
    const isRange = /;RANGE=THISANDFUTURE/i.test(event.recurrenceId.parameters);
    return { ...event, originalStart, originalMs: getInstantMs(originalStart), isRange };
  });
  overrides.sort(
    (first, second) => first.originalMs - second.originalMs || first.sequence - second.sequence,
  );
  return new Map(overrides.map((override) => [override.originalMs, override]));
}

/** Some clients leave an earlier revision of the series behind, with its rule and a RECURRENCE-ID. */
function isEarlierRevision(override: Override, master: FeedEvent): boolean {
  return override.sequence < master.sequence && override.properties.get('RRULE') !== undefined;
}

/** Moves `instance` as far as `override` moved its own, and gives it the override's details. */
function applyRangeOverride(override: Override, instance: Instance): FeedEvent {
  const { start, originalStart, originalMs } = override;
  const { wallMs, zone } = instance.start;
  return {
    ...override,
    start:
      zone === originalStart.zone
        ? { ...start, wallMs: start.wallMs + wallMs - originalStart.wallMs }
        : { ...instance.start, wallMs: wallMs + getInstantMs(start) - originalMs },
  };
}

/** Returns no occurrence for an event that is cancelled or outside `window`. */
function toOccurrences(key: string, event: FeedEvent, window: SyncWindow): ExternalOccurrence[] {
  const { start, duration, details, isCancelled } = event;
  const bounds = [
    getInstantMs(start),
    start.zone(start.wallMs + duration.dayCount * DAY_MS) + duration.exactMs,
  ];
  // Some exporters swap the start and the end.
  const [startMs, endMs] = [Math.min(...bounds), Math.max(...bounds)];
  if (isCancelled || startMs >= window.endMs || endMs < window.startMs) return [];
  return [{ ...details, key, time: createEventTime(start.isDate, startMs, endMs) }];
}

/** Widens `window` to every wall-clock start whose instance could reach into it. */
function getSearchRange(window: SyncWindow, master: FeedEvent, ranges: readonly Override[]) {
  const shifts = [0, ...ranges.map(({ start, originalMs }) => getInstantMs(start) - originalMs)];
  const lengths = [master, ...ranges].map(({ duration }) => getLengthMs(duration));
  return {
    startMs: window.startMs - Math.max(...shifts) - Math.max(0, ...lengths) - DAY_MS,
    endMs: window.endMs - Math.min(...shifts) + DAY_MS,
  };
}

/** Merges the VEVENTs of one UID into the occurrences that overlap `window`. */
export function expandSeries(
  components: readonly string[],
  zones: FeedZones,
  window: SyncWindow,
): Expansion {
  const budget = new StepBudget(MAX_STEP_COUNT);
  const events = components.flatMap((component) => {
    // Outside the `try`, so that an exhausted budget fails the series.
    budget.spendSteps(1);
    try {
      return parseEvent(component, zones, budget);
    } catch {
      return [];
    }
  });
  const masters = selectMasters(events);
  const overrides = selectOverrides(events, masters[0], zones);
  const ranges = [...overrides.values()].filter(({ isRange }) => isRange);

  const regularOccurrences = masters.flatMap((master, index) => {
    const instances = listInstances(master, getSearchRange(window, master, ranges), zones, budget);
    budget.spendSteps(instances.size * ranges.length + overrides.size);
    for (const [originalMs, override] of overrides) {
      if (!instances.has(originalMs) && isEarlierRevision(override, master)) {
        overrides.delete(originalMs);
      }
    }
    for (const property of master.properties.listItems('EXDATE')) {
      const excludedMs = getInstantMs(parseInstanceStart(property, master.start, zones));
      instances.delete(excludedMs);
      overrides.delete(excludedMs);
    }
    return [...instances].flatMap(([instantMs, instance]) => {
      if (overrides.has(instantMs)) return [];
      const range = ranges.findLast(({ originalMs }) => originalMs < instantMs);
      const event = range ? applyRangeOverride(range, instance) : { ...master, ...instance };
      return toOccurrences(`${index} ${instantMs}`, event, window);
    });
  });
  const changedOccurrences = [...overrides].flatMap(([originalMs, override]) =>
    toOccurrences(`0 ${originalMs}`, override, window),
  );
  return {
    occurrences: [...regularOccurrences, ...changedOccurrences],
    skippedCount: components.length - events.length,
  };
}
