import { FEATURE_TIERS, hasFeature, type Feature, type Tier } from '@alcove/shared/contract/tiers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormGroup } from '../../components/FormGroup';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';

const FEATURES = Object.keys(FEATURE_TIERS) as Feature[];

function Benefit({ feature, isIncluded }: { feature: Feature; isIncluded: boolean }) {
  const { t } = useTranslation(['billing', 'common']);
  const name = t(`common:features.${feature}.name`);
  const tier = t(`common:tiers.${FEATURE_TIERS[feature]}`);
  const label = t(isIncluded ? 'included' : 'notIncluded', { feature: name, tier });
  return (
    <View accessible role="listitem" aria-label={label} style={styles.benefit}>
      <Icon
        name={isIncluded ? 'checkmark-circle' : 'lock-closed-outline'}
        color={isIncluded ? 'accent' : 'secondary'}
        size={sizes.smallIcon}
      />
      <Text variant="callout" color={isIncluded ? 'text' : 'secondary'} style={styles.name}>
        {name}
      </Text>
      {!isIncluded && (
        <Text variant="hint" color="secondary">
          {tier}
        </Text>
      )}
    </View>
  );
}

export function BenefitList({ tier }: { tier: Tier }) {
  return (
    <FormGroup>
      <View role="list" style={styles.list}>
        {FEATURES.map((feature) => (
          <Benefit key={feature} feature={feature} isIncluded={hasFeature(tier, feature)} />
        ))}
      </View>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.inset },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
