import type { Plan, PlanChoice } from '@alcove/shared/contract/billing';
import { BILLING_PERIODS } from '@alcove/shared/contract/tiers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import { formatPrice } from './formatPrice';

interface PlanPickerProps {
  plans: readonly Plan[];
  value: PlanChoice;
  onChange: (value: PlanChoice) => void;
}

export function PlanPicker({ plans, value, onChange }: PlanPickerProps) {
  const { t } = useTranslation(['billing', 'common']);
  const periodPlans = plans.filter(({ period }) => period === value.period);
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label={t('period')}
        options={BILLING_PERIODS.map((period) => ({
          value: period,
          label: t(`periods.${period}`),
        }))}
        value={value.period}
        onChange={(period) => onChange({ ...value, period })}
      />
      <View role="radiogroup" aria-label={t('tier')} style={styles.tiles}>
        {periodPlans.map((plan) => (
          <Touchable
            key={plan.tier}
            role="radio"
            aria-checked={plan.tier === value.tier}
            onPress={() => onChange({ ...value, tier: plan.tier })}
            style={[styles.tile, plan.tier === value.tier && styles.selectedTile]}
          >
            <Text variant="calloutStrong" color="accent" scaling="fixed">
              {t(`common:tiers.${plan.tier}`)}
            </Text>
            <Text variant="heading" scaling="fixed" numberOfLines={1} adjustsFontSizeToFit>
              {formatPrice(plan)}
            </Text>
            <Text variant="hint" color="secondary" scaling="fixed">
              {t(`perPeriod.${plan.period}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.inset,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
