import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import { isSubscriptionActive, type Subscription } from '@alcove/shared/contract/tiers';
import { useCurrentMinuteMs } from '@alcove/shared/react/clockHooks';
import { useHousehold, useTier } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { FormGroup } from '../../components/FormGroup';
import { Row } from '../../components/Row';
import { formatDate } from '../../locales/formatting';

export function CurrentPlan({ subscription }: { subscription: Subscription | null }) {
  const { t } = useTranslation(['billing', 'common']);
  const { timeZone } = useHousehold();
  const effectiveTier = useTier();
  const nowMs = useCurrentMinuteMs();

  function describeSubscription(latest: Subscription) {
    const { tier, period, trial, expiresAt } = latest;
    const date = formatDate(toLocalDateTime(Date.parse(expiresAt), timeZone).date, 'withYear');
    return isSubscriptionActive(latest, nowMs)
      ? t(`current.${trial ? 'trial' : period}`, { date })
      : t('current.expired', { tier: t(`common:tiers.${tier}`), date });
  }

  return (
    <FormGroup>
      <Row
        label={t('current.label')}
        detail={subscription ? describeSubscription(subscription) : undefined}
        value={t(`common:tiers.${effectiveTier}`)}
      />
    </FormGroup>
  );
}
