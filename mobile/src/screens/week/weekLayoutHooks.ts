import { layOutBars, type Bar } from '@alcove/shared/calendar/barLayout';
import { layOutBlocks, type Block } from '@alcove/shared/calendar/blockLayout';
import { fromWeekIndex, listDates } from '@alcove/shared/calendar/dates';
import { getDayWeights } from '@alcove/shared/calendar/dayWeights';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { useOccurrences, useToday } from '@alcove/shared/react/calendarHooks';
import { useHolidays } from '@alcove/shared/react/holidayHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useMemo } from 'react';
import { useServices } from '../../services/services';
import { createDayColumns, GRID_BOUNDS, type DayColumns } from './gridGeometry';
import { useWeekContext } from './weekContext';

export function useFilteredOccurrences(weekIndex: number): Occurrence[] {
  const memberId = useWeekContext().filteredMember?.id;
  const occurrences = useOccurrences(fromWeekIndex(weekIndex));
  return useMemo(
    () => occurrences.filter(({ event }) => !memberId || event.memberIds.includes(memberId)),
    [occurrences, memberId],
  );
}

export function useWeekGrid(weekIndex: number): { blocks: Block[]; columns: DayColumns } {
  const { timeZone } = useHousehold();
  const { pageWidth, widenedColumn } = useWeekContext();
  const today = useToday();
  const occurrences = useFilteredOccurrences(weekIndex);
  return useMemo(() => {
    const week = fromWeekIndex(weekIndex);
    const blocks = layOutBlocks(occurrences, week, timeZone, GRID_BOUNDS);
    const dayWeights = getDayWeights(listDates(week), blocks, today);
    return { blocks, columns: createDayColumns(pageWidth, dayWeights, widenedColumn) };
  }, [occurrences, weekIndex, timeZone, today, pageWidth, widenedColumn]);
}

export function useWeekBars(weekIndex: number): Bar[] {
  const { timeZone } = useHousehold();
  const week = fromWeekIndex(weekIndex);
  const holidays = useHolidays(week, useServices().keyValueStorage);
  return layOutBars(useFilteredOccurrences(weekIndex), holidays, week, timeZone);
}
