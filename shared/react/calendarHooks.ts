import isDeepEqual from 'fast-deep-equal';
import { useMemo, useSyncExternalStore } from 'react';
import type { DateRange, LocalDate } from '../calendar/dates';
import { getEventColors, type EventColors } from '../calendar/eventColors';
import { listOccurrences, type CalendarEvent, type Occurrence } from '../calendar/occurrences';
import { toLocalDateTime, type LocalDateTime } from '../calendar/timeZones';
import type { HouseholdCopy } from '../sync/HouseholdCopy';
import { sortByText } from '../text/names';
import { useClockSelector, useCurrentMinuteMs } from './clockHooks';
import { useHousehold, useRecord, useRecords, useSyncClient } from './syncHooks';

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

export function useOccurrences({ firstDate, lastDate }: DateRange): Occurrence[] {
  const { copy } = useSyncClient();
  const { timeZone } = useHousehold();
  const readOccurrences = useMemo(
    () => createOccurrenceReader(copy, { firstDate, lastDate }, timeZone),
    [copy, firstDate, lastDate, timeZone],
  );
  return useSyncExternalStore(copy.subscribe, readOccurrences);
}

export function useEventColors({ categoryId }: CalendarEvent): EventColors {
  const color = useRecord('category', categoryId)?.color;
  return useMemo(() => getEventColors(color), [color]);
}

/** Returns the members that `event` is for, by name. */
export function useEventMembers({ memberIds }: CalendarEvent) {
  const members = useRecords('member').filter(({ id }) => memberIds.includes(id));
  return sortByText(members, ({ displayName }) => displayName);
}
