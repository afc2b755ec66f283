import type { PlanChoice } from '@alcove/shared/contract/billing';
import { FEATURE_TIERS } from '@alcove/shared/contract/tiers';
import { useSyncStatus } from '@alcove/shared/react/syncHooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { BenefitList } from './BenefitList';
import { CurrentPlan } from './CurrentPlan';
import { PlanPicker } from './PlanPicker';
import { PurchaseActions } from './PurchaseActions';
import { useBilling } from './useBilling';

export function PaywallScreen({ route }: StackScreenProps<'Paywall'>) {
  const { t } = useTranslation(['billing', 'common']);
  const { feature } = route.params;
  const billing = useBilling();
  const entitlement = useSyncStatus((status) => status.entitlement);
  const [choice, setChoice] = useState<PlanChoice>({
    tier: feature ? FEATURE_TIERS[feature] : (entitlement.subscription?.tier ?? 'premium'),
    period: entitlement.subscription?.period ?? 'year',
  });
  const { data, error, refetch } = useQuery({
    queryKey: ['billing', entitlement],
    queryFn: () => Promise.all([billing.getPlans(), billing.current()]),
    placeholderData: keepPreviousData,
  });

  if (!data) {
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ListSkeleton />;
  }
  const [plans, subscription] = data;
  const plan = plans.find(({ tier, period }) => tier === choice.tier && period === choice.period);

  return (
    <Screen>
      <View style={styles.header}>
        {feature && (
          <Text variant="groupLabel" color="accent" centered>
            {t('common:includedWith', { tier: t(`common:tiers.${FEATURE_TIERS[feature]}`) })}
          </Text>
        )}
        <Text role="heading" variant="display" scaling="fixed" centered>
          {feature ? t(`common:features.${feature}.name`) : t('heading')}
        </Text>
        <Text variant="callout" color="secondary" centered>
          {feature ? t(`common:features.${feature}.description`) : t('tagline')}
        </Text>
      </View>
      <PlanPicker plans={plans} value={choice} onChange={setChoice} />
      <BenefitList tier={choice.tier} />
      {plan && <PurchaseActions plan={plan} subscription={subscription} />}
      <CurrentPlan subscription={subscription} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs } });
