import { getMinuteSpan } from '@alcove/shared/calendar/blockLayout';
import { MINUTES_PER_HOUR } from '@alcove/shared/calendar/dates';
import { useOccurrences } from '@alcove/shared/react/calendarHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import type { RootStackParamList, StackScreenProps } from '../../navigation/types';
import { WeekView } from './WeekView';

const DEFAULT_MINUTES = 10 * MINUTES_PER_HOUR;

/** Opens at the given occurrence, or else at the first timed one of `date`. */
function WeekAtDate({
  deviceId,
  date,
  occurrenceId,
}: NonNullable<RootStackParamList['WeekOverview']>) {
  const { timeZone } = useHousehold();
  const timed = useOccurrences({ firstDate: date, lastDate: date }).filter(
    ({ time }) => !time.allDay,
  );
  const target = timed.find(({ id }) => id === occurrenceId) ?? timed[0];
  const minutes = target
    ? getMinuteSpan(target.time, date, timeZone).startMinutes
    : DEFAULT_MINUTES;
  return (
    <WeekView
      deviceId={deviceId}
      initialPosition={{ date, minutes }}
      highlightedOccurrenceId={occurrenceId}
    />
  );
}

export function WeekOverviewScreen({ route: { params } }: StackScreenProps<'WeekOverview'>) {
  return params ? <WeekAtDate {...params} /> : <WeekView />;
}
