import type { Plan } from '@alcove/shared/contract/billing';
import { isSubscriptionActive, type Subscription } from '@alcove/shared/contract/tiers';
import { useCurrentMinuteMs } from '@alcove/shared/react/clockHooks';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describeError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useOwnerName } from '../../hooks/useOwnerName';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { formatPrice } from './formatPrice';
import { useBilling } from './useBilling';

interface PurchaseActionsProps {
  plan: Plan;
  subscription: Subscription | null;
}

export function PurchaseActions({ plan, subscription }: PurchaseActionsProps) {
  const { t } = useTranslation(['billing', 'common']);
  const billing = useBilling();
  const client = useSyncClient();
  const isOwner = useIsOwner();
  const ownerName = useOwnerName();
  const nowMs = useCurrentMinuteMs();
  const { tier, period, trialDayCount } = plan;

  const activation = useMutation({
    async mutationFn(action: 'purchase' | 'restore') {
      const result = await (action === 'purchase'
        ? billing.purchase(tier, period)
        : billing.restore());
      if (!result || !isSubscriptionActive(result, nowMs)) return 'notFound';
      // The screen beneath must have the new tier before this one closes.
      await client.synchronize();
      const message = t('activated', { tier: t(`common:tiers.${result.tier}`) });
      showToast({ icon: 'checkmark-circle', message });
      return 'activated';
    },
  });
  useCloseScreenWhen(activation.data === 'activated');

  if (!isOwner) {
    return <Banner tone="warning" icon="people" message={t('askOwner', { name: ownerName })} />;
  }

  const price = t(`priceWithPeriod.${period}`, { price: formatPrice(plan) });
  const isCurrentPlan =
    subscription?.tier === tier &&
    subscription.period === period &&
    isSubscriptionActive(subscription, nowMs);
  const purchaseLabel =
    trialDayCount > 0
      ? t('startTrial', { tier: t(`common:tiers.${tier}`), count: trialDayCount })
      : t('subscribe', { price });
  const pendingAction = activation.isPending ? activation.variables : undefined;

  return (
    <View style={styles.actions}>
      {activation.error && (
        <Banner tone="warning" icon="alert-circle" message={describeError(activation.error)} />
      )}
      {activation.data === 'notFound' && <Banner message={t('nothingToRestore')} />}
      <Button
        label={isCurrentPlan ? t('alreadySubscribed') : purchaseLabel}
        disabled={isCurrentPlan}
        isLoading={pendingAction === 'purchase'}
        onPress={() => activation.mutate('purchase')}
      />
      <Text variant="hint" color="secondary" centered>
        {trialDayCount > 0 ? t('trialTerms', { price }) : t('terms')}
      </Text>
      <Button
        variant="link"
        label={t('restore')}
        isLoading={pendingAction === 'restore'}
        onPress={() => activation.mutate('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
