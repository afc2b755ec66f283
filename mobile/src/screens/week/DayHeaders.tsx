import { fromWeekIndex, listDates } from '@alcove/shared/calendar/dates';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatDate } from '../../locales/formatting';
import { colors, spacing } from '../../theme';
import { GridTouchable } from './GridTouchable';
import type { WeekPager } from './useWeekPager';
import { useWeekGrid } from './weekLayoutHooks';
import { WeekPages } from './WeekPages';

const HEADER_HEIGHT = 50;
const DISC_SIZE = 28;

interface DayHeadersProps {
  pager: WeekPager;
  onWidenColumn: (column: number | null) => void;
}

const DayHeadersPage = memo(function DayHeadersPage({
  weekIndex,
  onWidenColumn,
}: Omit<DayHeadersProps, 'pager'> & { weekIndex: number }) {
  const { t } = useTranslation('week');
  const { columns } = useWeekGrid(weekIndex);
  const today = useToday();
  const otherWeekdayStyle = columns.widenedColumn === null ? 'weekdayShort' : 'weekdayNarrow';

  return listDates(fromWeekIndex(weekIndex)).map((date, column) => {
    const isToday = date === today;
    const isWidened = column === columns.widenedColumn;
    const fullDate = formatDate(date, 'long');
    return (
      <GridTouchable
        key={date}
        aria-label={isToday ? `${fullDate}, ${t('today')}` : fullDate}
        aria-expanded={isWidened}
        accessibilityHint={t('widenHint')}
        onPress={() => onWidenColumn(isWidened ? null : column)}
        style={[styles.day, columns.getFrame(column)]}
      >
        <Text variant="footnote" color={isToday ? 'accent' : 'secondary'} scaling="fixed">
          {formatDate(date, isWidened ? 'weekdayLong' : otherWeekdayStyle)}
        </Text>
        <View style={[styles.disc, isWidened && styles.widenedDisc, isToday && styles.todayDisc]}>
          <Text variant="calloutStrong" color={isToday ? 'onAccent' : 'text'} scaling="fixed">
            {formatDate(date, 'day')}
          </Text>
        </View>
      </GridTouchable>
    );
  });
});

export function DayHeaders({ pager, onWidenColumn }: DayHeadersProps) {
  return (
    <View style={styles.headers}>
      <WeekPages
        pager={pager}
        renderWeek={(weekIndex) => (
          <DayHeadersPage weekIndex={weekIndex} onWidenColumn={onWidenColumn} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headers: { height: HEADER_HEIGHT },
  day: { position: 'absolute', height: HEADER_HEIGHT, alignItems: 'center', gap: spacing.xxs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    overflow: 'hidden',
  },
  widenedDisc: { backgroundColor: colors.raised },
  todayDisc: { backgroundColor: colors.accent },
});
