import { fromWeekIndex, listDates } from '@alcove/shared/calendar/dates';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { EventBlock } from './EventBlock';
import { NowLine } from './NowLine';
import { useWeekGrid } from './weekLayoutHooks';

interface GridPageProps {
  weekIndex: number;
  draggedOccurrenceId?: string;
}

export const GridPage = memo(function GridPage({ weekIndex, draggedOccurrenceId }: GridPageProps) {
  const { blocks, columns } = useWeekGrid(weekIndex);
  const today = useToday();
  const dates = listDates(fromWeekIndex(weekIndex));
  return (
    <>
      {dates.map((date, column) => (
        <View
          key={date}
          style={[styles.column, columns.getFrame(column), date === today && styles.today]}
        />
      ))}
      {blocks.map((block) => (
        <EventBlock
          key={`${block.occurrence.id} ${block.date}`}
          block={block}
          columns={columns}
          isDragged={block.occurrence.id === draggedOccurrenceId}
        />
      ))}
      {dates.includes(today) && <NowLine columns={columns} />}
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
