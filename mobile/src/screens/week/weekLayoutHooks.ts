import { layOutBars, type Bar } from '@alcove/shared/calendar/barLayout';
import { layOutBlocks, type Block } from '@alcove/shared/calendar/blockLayout';
import { fromWeekIndex } from '@alcove/shared/calendar/dates';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { useOccurrences } from '@alcove/shared/react/calendarHooks';
import { useHolidays } from '@alcove/shared/react/holidayHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useMemo } from 'react';
import { useServices } from '../../services/services';
import { GRID_BOUNDS } from './gridGeometry';
import { useWeekContext } from './weekContext';

export function useFilteredOccurrences(weekIndex: number): Occurrence[] {
  const memberId = useWeekContext().filteredMember?.id;
  const occurrences = useOccurrences(fromWeekIndex(weekIndex));
  return useMemo(
    () => occurrences.filter(({ event }) => !memberId || event.memberIds.includes(memberId)),
    [occurrences, memberId],
  );
}

export function useWeekBlocks(weekIndex: number): Block[] {
  const { timeZone } = useHousehold();
  const occurrences = useFilteredOccurrences(weekIndex);
  return useMemo(
    () => layOutBlocks(occurrences, fromWeekIndex(weekIndex), timeZone, GRID_BOUNDS),
    [occurrences, weekIndex, timeZone],
  );
}

export function useWeekBars(weekIndex: number): Bar[] {
  const { timeZone } = useHousehold();
  const week = fromWeekIndex(weekIndex);
  const holidays = useHolidays(week, useServices().keyValueStorage);
  return layOutBars(useFilteredOccurrences(weekIndex), holidays, week, timeZone);
}
