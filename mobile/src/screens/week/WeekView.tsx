import { fromWeekIndex, MINUTES_PER_HOUR, toWeekIndex } from '@alcove/shared/calendar/dates';
import { createSlotTime } from '@alcove/shared/calendar/dragTimes';
import { toLocalDateTime, type LocalDateTime } from '@alcove/shared/calendar/timeZones';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useHousehold, useRecord } from '@alcove/shared/react/syncHooks';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FloatingButton } from '../../components/FloatingButton';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { colors, spacing } from '../../theme';
import { ReconnectBanner } from '../calendarSync/ReconnectBanner';
import { useCalendarRefresh } from '../calendarSync/useCalendarRefresh';
import { useOccurrenceActions } from '../events/useOccurrenceActions';
import { AllDayStrip } from './AllDayStrip';
import { DayHeaders } from './DayHeaders';
import { GUTTER_WIDTH } from './gridGeometry';
import { MemberFilter } from './MemberFilter';
import { TimeGrid } from './TimeGrid';
import { TodayButton } from './TodayButton';
import { useGridScroll } from './useGridScroll';
import { useWeekHeaderButtons } from './useWeekHeaderButtons';
import { useWeekPager } from './useWeekPager';
import { WeekContext, type WeekContextValue } from './weekContext';
import { WeekToolbar } from './WeekToolbar';

interface WeekViewProps {
  /** The device whose temperature unit applies. */
  deviceId?: string;
  /** The week and the time of day to open at. The default is now. */
  initialPosition?: LocalDateTime;
  highlightedOccurrenceId?: string;
}

function getLocalNow(timeZone: string): LocalDateTime {
  return toLocalDateTime(Date.now(), timeZone);
}

export function WeekView({ deviceId, initialPosition, highlightedOccurrenceId }: WeekViewProps) {
  const { t } = useTranslation('week');
  const navigation = useNavigation();
  const { timeZone } = useHousehold();
  const today = useToday();
  const tempUnit = useTemperatureUnit(deviceId);
  const pageWidth = useWindowDimensions().width - GUTTER_WIDTH;
  const [initial] = useState(() => initialPosition ?? getLocalNow(timeZone));
  const [widenedColumn, setWidenedColumn] = useState<number | null>(null);
  const [filteredMemberId, setFilteredMemberId] = useState<string>();
  const filteredMember = useRecord('member', filteredMemberId);
  const pager = useWeekPager(toWeekIndex(initial.date), pageWidth);
  const scroll = useGridScroll(initial.minutes);
  const { isRefreshing, refreshCalendars } = useCalendarRefresh();
  const { updateOccurrence, scopeSheet } = useOccurrenceActions();
  useWeekHeaderButtons(deviceId);

  const isCurrentWeek = pager.weekIndex === toWeekIndex(today);
  const defaultDate = isCurrentWeek ? today : fromWeekIndex(pager.weekIndex).firstDate;
  const context = useMemo<WeekContextValue>(
    () => ({
      pageWidth,
      widenedColumn,
      tempUnit,
      filteredMember,
      highlightedOccurrenceId,
      openOccurrence: ({ id, firstDate }) =>
        navigation.navigate('EventEditor', { occurrenceId: id, date: firstDate }),
      // The new event is for the filtered member, because the filter would otherwise hide it.
      createEvent: (time) =>
        navigation.navigate('EventEditor', {
          draft: { time, memberIds: filteredMember ? [filteredMember.id] : [] },
        }),
    }),
    [pageWidth, widenedColumn, tempUnit, filteredMember, highlightedOccurrenceId, navigation],
  );

  function createEventAtNextHour() {
    const minutes = Math.ceil(getLocalNow(timeZone).minutes / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
    context.createEvent(createSlotTime({ date: defaultDate, minutes }, timeZone));
  }

  function showToday() {
    pager.showWeek(toWeekIndex(today));
    scroll.controls.scrollToMinutes(getLocalNow(timeZone).minutes);
  }

  return (
    <WeekContext value={context}>
      <ReconnectBanner style={styles.banner} />
      <WeekToolbar pager={pager} defaultDate={defaultDate}>
        <MemberFilter onChange={setFilteredMemberId} />
      </WeekToolbar>
      <GestureDetector gesture={pager.swipeGesture}>
        <View collapsable={false} style={styles.weeks}>
          <DayHeaders pager={pager} onWidenColumn={setWidenedColumn} />
          <AllDayStrip pager={pager} />
          <TimeGrid
            pager={pager}
            scroll={scroll}
            onReschedule={(occurrence, time) => updateOccurrence(occurrence, { time })}
            refreshControl={
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refreshCalendars}
                tintColor={colors.secondary}
              />
            }
          />
        </View>
      </GestureDetector>
      {!isCurrentWeek && <TodayButton onPress={showToday} />}
      <FloatingButton label={t('newEvent')} onPress={createEventAtNextHour} />
      {scopeSheet}
    </WeekContext>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.sm },
  weeks: { flex: 1 },
});
