import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

interface FormGroupProps {
  label?: string;
  hint?: string;
  children: ReactNode;
}

/** A bordered card whose rows are separated by hairlines. */
export function FormGroup({ label, hint, children }: FormGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label ? (
        <Text
          role="heading"
          variant="groupLabel"
          color="secondary"
          style={[styles.inset, styles.label]}
        >
          {label}
        </Text>
      ) : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {hint ? (
        <Text variant="hint" color="secondary" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.inset },
  label: { marginTop: spacing.sm },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: spacing.inset,
    backgroundColor: colors.border,
  },
});
