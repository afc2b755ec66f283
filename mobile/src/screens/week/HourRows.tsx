import { listHourStarts } from '@alcove/shared/calendar/blockLayout';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatShortTime } from '../../locales/formatting';
import { colors, spacing } from '../../theme';
import { GRID_BOUNDS, GUTTER_WIDTH, HOUR_HEIGHT, HOUR_LINE_OFFSET } from './gridGeometry';
import { GridTouchable } from './GridTouchable';

interface HourRowsProps {
  /** `x` is measured from the gutter's right edge. */
  onPressSlot: (x: number, minutes: number) => void;
}

/** The labels and lines behind every page. A press that misses the blocks lands on a row. */
export const HourRows = memo(function HourRows({ onPressSlot }: HourRowsProps) {
  const { t } = useTranslation('week');
  return listHourStarts(GRID_BOUNDS).map((minutes) => (
    <GridTouchable
      key={minutes}
      accessibilityHint={t('slotHint')}
      onPress={({ nativeEvent }) => onPressSlot(nativeEvent.pageX - GUTTER_WIDTH, minutes)}
      style={styles.row}
    >
      <Text variant="footnote" color="secondary" scaling="fixed" style={styles.label}>
        {formatShortTime(minutes)}
      </Text>
      <View style={styles.line} />
    </GridTouchable>
  ));
});

const styles = StyleSheet.create({
  row: { height: HOUR_HEIGHT, flexDirection: 'row' },
  label: { width: GUTTER_WIDTH, paddingTop: 1, paddingRight: spacing.xs, textAlign: 'right' },
  line: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    marginTop: HOUR_LINE_OFFSET,
    backgroundColor: colors.border,
  },
});
