import { getWeekday } from '@alcove/shared/calendar/dates';
import { useLocalNow } from '@alcove/shared/react/calendarHooks';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii } from '../../theme';
import { toGridY } from './gridGeometry';
import { useWeekContext } from './weekContext';

const DOT_SIZE = 8;

export function NowLine() {
  const { date, minutes } = useLocalNow();
  const { left, width } = useWeekContext().columns.getFrame(getWeekday(date) - 1);
  return (
    <View testID="now-line" style={[styles.row, { top: toGridY(minutes) - DOT_SIZE / 2 }]}>
      <View style={styles.weekLine} />
      <View style={[styles.todayLine, { left, width }]} />
      <View style={[styles.dot, { left: Math.max(left - DOT_SIZE / 2, 0) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: DOT_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  weekLine: {
    height: StyleSheet.hairlineWidth,
    opacity: opacities.disabled,
    backgroundColor: colors.accent,
  },
  todayLine: { position: 'absolute', height: 2, backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
