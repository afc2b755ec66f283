import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface StepperRowProps {
  /** States the current value, as in "Every 2 weeks". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
}

export function StepperRow({
  label,
  value,
  minimum,
  maximum,
  decrementLabel,
  incrementLabel,
  onChange,
}: StepperRowProps) {
  const buttons = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={decrementLabel}
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        icon="add"
        label={incrementLabel}
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
  return <Row aria-live="polite" label={label} trailing={buttons} />;
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
});
