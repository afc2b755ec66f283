import isDeepEqual from 'fast-deep-equal';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { BRAND_COLORS } from '../brand';
import type { DateRange, LocalDate } from '../calendar/dates';
import { getEventColors, type EventColors } from '../calendar/eventColors';
import { listOccurrences, type CalendarEvent, type Occurrence } from '../calendar/occurrences';
import { toLocalDateTime, type LocalDateTime } from '../calendar/timeZones';
import type { HouseholdCopy } from '../sync/HouseholdCopy';
import { sortByText } from '../text/names';
import { useClockSelector, useCurrentMinuteMs } from './clockHooks';
import { useHousehold, useRecord, useRecords, useSyncClient } from './syncHooks';

const MAX_SHARED_READERS = 100;

type OccurrenceReader = () => Occurrence[];

const readersByCopy = new WeakMap<HouseholdCopy, Map<string, OccurrenceReader>>();

/** Returns the current date in the household's time zone. */
export function useToday(): LocalDate {
  const { timeZone } = useHousehold();
  return useClockSelector((nowMs) => toLocalDateTime(nowMs, timeZone).date);
}

/** Returns the current date and minute in the household's time zone. */
export function useLocalNow(): LocalDateTime {
  return toLocalDateTime(useCurrentMinuteMs(), useHousehold().timeZone);
}

/** The reader returns the same array until the occurrences inside `range` differ. */
function createOccurrenceReader(copy: HouseholdCopy, range: DateRange, timeZone: string) {
  let cachedVersion = -1;
  let cachedOccurrences: Occurrence[] = [];
  return () => {
    const version = copy.getVersion('event') + copy.getVersion('skippedOccurrence');
    if (version !== cachedVersion) {
      const occurrences = listOccurrences(copy, range, timeZone);
      if (!isDeepEqual(occurrences, cachedOccurrences)) cachedOccurrences = occurrences;
      cachedVersion = version;
    }
    return cachedOccurrences;
  };
}

/** Components that show the same range share one reader, so the range is expanded once. */
function getOccurrenceReader(copy: HouseholdCopy, range: DateRange, timeZone: string) {
  const readers = readersByCopy.get(copy) ?? new Map<string, OccurrenceReader>();
  const key = `${range.firstDate} ${range.lastDate} ${timeZone}`;
  const reader = readers.get(key) ?? createOccurrenceReader(copy, range, timeZone);
  if (readers.size >= MAX_SHARED_READERS) readers.clear();
  readersByCopy.set(copy, readers.set(key, reader));
  return reader;
}

export function useOccurrences({ firstDate, lastDate }: DateRange): Occurrence[] {
  const client = useSyncClient();
  const { copy } = client;
  const { timeZone } = useHousehold();
  useEffect(() => void client.loadRange({ firstDate, lastDate }), [client, firstDate, lastDate]);
  const readOccurrences = useMemo(
    () => getOccurrenceReader(copy, { firstDate, lastDate }, timeZone),
    [copy, firstDate, lastDate, timeZone],
  );
  return useSyncExternalStore(copy.subscribe, readOccurrences);
}

/** An event without a category is neutral. */
export function useEventColors({ categoryId }: CalendarEvent): EventColors {
  return getEventColors(useRecord('category', categoryId)?.color ?? BRAND_COLORS.secondary);
}

/** Returns the members that `event` is for, by name. */
export function useEventMembers({ memberIds }: CalendarEvent) {
  const members = useRecords('member').filter(({ id }) => memberIds.includes(id));
  return sortByText(members, ({ displayName }) => displayName);
}
