import { MAX_REPEAT_INTERVAL, type Repeat } from '@alcove/shared/contract/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { colors, radii, spacing } from '../../theme';

interface IntervalRowProps {
  repeat: Repeat;
  onChange: (interval: number) => void;
}

export function IntervalRow({ repeat: { frequency, interval }, onChange }: IntervalRowProps) {
  const { t } = useTranslation('events');
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('repeat.moreOften')}
        disabled={interval <= 1}
        onPress={() => onChange(interval - 1)}
      />
      <IconButton
        icon="add"
        label={t('repeat.lessOften')}
        disabled={interval >= MAX_REPEAT_INTERVAL}
        onPress={() => onChange(interval + 1)}
      />
    </View>
  );
  const label = t(`repeat.every.${frequency}`, { count: interval });
  return <Row aria-live="polite" label={label} trailing={stepper} />;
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
