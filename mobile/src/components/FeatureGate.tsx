import { FEATURE_TIERS, type Feature } from '@alcove/shared/contract/tiers';
import { useHasFeature } from '@alcove/shared/react/syncHooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openPaywall } from '../navigation/navigationRef';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FeatureGateProps {
  feature: Feature;
  /** Existing content stays reachable after a plan expires, so that it can be deleted. */
  hasContent?: boolean;
  children: ReactNode;
}

export function FeatureGate({ feature, hasContent, children }: FeatureGateProps) {
  const { t } = useTranslation();
  const isIncluded = useHasFeature(feature);
  if (isIncluded || hasContent) return children;
  const title = t('includedWith', { tier: t(`tiers.${FEATURE_TIERS[feature]}`) });
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={title}
      message={t(`features.${feature}.description`)}
    >
      <Button label={t('seePlans')} onPress={() => openPaywall(feature)} />
    </EmptyState>
  );
}
