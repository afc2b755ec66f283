import { fromWeekIndex, listDates } from '@alcove/shared/calendar/dates';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { EventBlock } from './EventBlock';
import { NowLine } from './NowLine';
import { useWeekContext } from './weekContext';
import { useWeekBlocks } from './weekLayoutHooks';

interface GridPageProps {
  weekIndex: number;
  draggedOccurrenceId?: string;
}

export const GridPage = memo(function GridPage({ weekIndex, draggedOccurrenceId }: GridPageProps) {
  const { columns } = useWeekContext();
  const today = useToday();
  const dates = listDates(fromWeekIndex(weekIndex));
  const blocks = useWeekBlocks(weekIndex);
  return (
    <>
      {dates.map((date, column) => (
        <View
          key={date}
          style={[styles.column, columns.getFrame(column), date === today && styles.today]}
        />
      ))}
      {dates.includes(today) && <NowLine />}
      {blocks.map((block) => (
        <EventBlock
          key={`${block.occurrence.id} ${block.date}`}
          block={block}
          isDragged={block.occurrence.id === draggedOccurrenceId}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    height: '100%',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.border,
    pointerEvents: 'none',
  },
  today: { backgroundColor: colors.accentTint },
});
