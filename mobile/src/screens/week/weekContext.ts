import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import type { DeviceSettings } from '@alcove/shared/contract/devices';
import type { EventTime } from '@alcove/shared/contract/events';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { createContext, use } from 'react';

/** What every page of the week view shares. Paging does not change it. */
export interface WeekContextValue {
  pageWidth: number;
  widenedColumn: number | null;
  tempUnit: DeviceSettings['tempUnit'];
  /** When set, only this member's events are shown. */
  filteredMember?: RecordOf<'member'>;
  highlightedOccurrenceId?: string;
  openOccurrence: (occurrence: Occurrence) => void;
  createEvent: (time: EventTime) => void;
}

export const WeekContext = createContext<WeekContextValue | null>(null);

export function useWeekContext(): WeekContextValue {
  const value = use(WeekContext);
  if (!value) throw new Error('useWeekContext requires a WeekContext provider');
  return value;
}
