import { addDays, fromWeekIndex } from '@alcove/shared/calendar/dates';
import { createSlotTime } from '@alcove/shared/calendar/dragTimes';
import { getCoveredDates } from '@alcove/shared/calendar/eventTimes';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import type { EventTime } from '@alcove/shared/contract/events';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useBottomInset } from '../../hooks/useBottomInset';
import { formatDate } from '../../locales/formatting';
import { sizes } from '../../theme';
import { describeHours } from './describeOccurrence';
import { DragPreview } from './DragPreview';
import { GridNotice } from './GridNotice';
import { GridPage } from './GridPage';
import { HourRows } from './HourRows';
import { useBlockDrag } from './useBlockDrag';
import type { GridScroll } from './useGridScroll';
import type { WeekPager } from './useWeekPager';
import { useWeekContext } from './weekContext';
import { useFilteredOccurrences, useWeekGrid } from './weekLayoutHooks';
import { WeekPages } from './WeekPages';

function EmptyWeekNotice({ weekIndex }: { weekIndex: number }) {
  const { t } = useTranslation('week');
  const name = useWeekContext().filteredMember?.displayName;
  if (useFilteredOccurrences(weekIndex).length > 0) return null;
  return <GridNotice message={name ? t('emptyForMember', { name }) : t('empty')} />;
}

/** Spells out the dragged time, because the finger covers the preview. */
function DraggedTimeNotice({ time }: { time: EventTime }) {
  const { timeZone } = useHousehold();
  const weekday = formatDate(getCoveredDates(time, timeZone).firstDate, 'weekdayLong');
  return <GridNotice message={`${weekday}, ${describeHours(time, timeZone)}`} />;
}

interface TimeGridProps extends Pick<ScrollViewProps, 'refreshControl'> {
  pager: WeekPager;
  scroll: GridScroll;
  onReschedule: (occurrence: Occurrence, time: EventTime) => void;
}

export function TimeGrid({ pager, scroll, refreshControl, onReschedule }: TimeGridProps) {
  const { t } = useTranslation('week');
  const { timeZone } = useHousehold();
  const { createEvent } = useWeekContext();
  const { weekIndex } = pager;
  const paddingBottom = useBottomInset() + sizes.floatingClearance;
  const layout = { week: fromWeekIndex(weekIndex), ...useWeekGrid(weekIndex), timeZone };
  const { gesture, grab, time } = useBlockDrag(
    layout,
    scroll.controls,
    ({ occurrence }, droppedTime) =>
      occurrence ? onReschedule(occurrence, droppedTime) : createEvent(droppedTime),
  );

  // The callback reads a ref, so that paging does not render the hour rows again.
  const layoutRef = useRef(layout);
  useLayoutEffect(() => {
    layoutRef.current = layout;
  });
  const createEventInSlot = useCallback(
    (x: number, minutes: number) => {
      const { week, columns } = layoutRef.current;
      const date = addDays(week.firstDate, columns.findColumn(x));
      void selectionAsync();
      createEvent(createSlotTime({ date, minutes }, timeZone));
    },
    [timeZone, createEvent],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <ScrollView
          {...scroll.scrollViewProps}
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingBottom }}
        >
          <View>
            <HourRows onPressSlot={createEventInSlot} />
            <WeekPages
              pager={pager}
              renderWeek={(index) => (
                <GridPage weekIndex={index} draggedOccurrenceId={grab?.occurrence?.id} />
              )}
            />
            {grab && time && (
              <DragPreview
                layout={layout}
                title={grab.occurrence?.event.title ?? t('newEvent')}
                time={time}
                handle={grab.handle}
              />
            )}
          </View>
        </ScrollView>
        {time ? <DraggedTimeNotice time={time} /> : <EmptyWeekNotice weekIndex={weekIndex} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
