import { getWeekday } from '@alcove/shared/calendar/dates';
import { useLocalNow } from '@alcove/shared/react/calendarHooks';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii } from '../../theme';
import { toGridY, type DayColumns } from './gridGeometry';

const DOT_SIZE = 9;

export function NowLine({ columns }: { columns: DayColumns }) {
  const { date, minutes } = useLocalNow();
  const { left, width } = columns.getFrame(getWeekday(date) - 1);
  const top = toGridY(minutes);
  return (
    <>
      <View style={[styles.mark, styles.weekLine, { top }]} />
      <View testID="now-line" style={[styles.mark, styles.todayLine, { top, left, width }]} />
      <View style={[styles.mark, styles.dot, { top, left: Math.max(left - DOT_SIZE / 2, 0) }]} />
    </>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', backgroundColor: colors.accent, pointerEvents: 'none' },
  weekLine: { width: '100%', height: StyleSheet.hairlineWidth, opacity: opacities.disabled },
  todayLine: { height: 2, marginTop: -1 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: radii.round,
  },
});
