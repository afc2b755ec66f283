import { MAX_CHORE_POINTS } from '@alcove/shared/contract/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, sizes } from '../../theme';

interface PointsStepperProps {
  value: number;
  onChange: (points: number) => void;
}

export function PointsStepper({ value, onChange }: PointsStepperProps) {
  const { t } = useTranslation('chores');
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('fewerPoints')}
        disabled={value <= 0}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      />
      <Text aria-live="polite" variant="heading" centered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('morePoints')}
        disabled={value >= MAX_CHORE_POINTS}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: { backgroundColor: colors.raised },
  value: { minWidth: sizes.touchTarget },
});
