import { getWeekday, getWeekRange, listDates } from '@alcove/shared/calendar/dates';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../locales/formatting';
import { colors, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISC_SIZE = 36;

interface WeekdayPickerProps {
  /** ISO weekdays: 1 is Monday. */
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const dates = listDates(getWeekRange(useToday()));
  return (
    <View style={styles.row}>
      {dates.map((date) => {
        const weekday = getWeekday(date);
        const isSelected = value.includes(weekday);
        const toggled = isSelected
          ? value.filter((day) => day !== weekday)
          : [...value, weekday].sort();
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'weekdayLong')}
            onPress={() => onChange(toggled)}
            style={styles.target}
          >
            <View style={[styles.disc, isSelected && styles.selected]}>
              <Text
                variant="calloutStrong"
                scaling="fixed"
                color={isSelected ? 'onAccent' : 'text'}
              >
                {formatDate(date, 'weekdayNarrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.xs },
  target: { flex: 1, height: sizes.button, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
});
