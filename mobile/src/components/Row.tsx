import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { sizes, spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends AccessibilityProps {
  label: string;
  labelColor?: ColorName;
  detail?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One line of a `FormGroup` or a list: label left, value right, or below when it does not fit. */
export function Row({ label, labelColor, detail, value, leading, trailing, ...props }: RowProps) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && trailing === undefined;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text color={labelColor}>{label}</Text>
          {detail ? (
            <Text variant="hint" color="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="secondary" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {hasChevron ? (
        <Icon name="chevron-forward" color="secondary" size={sizes.smallIcon} />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xs,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  labels: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
  value: { maxWidth: '100%' },
});
