import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, radii, sizes, spacing } from '../../theme';

export function TodayButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('week');
  const bottom = useBottomInset() + spacing.md + (sizes.floatingButton - sizes.button) / 2;
  return (
    <Button
      variant="secondary"
      label={t('today')}
      onPress={onPress}
      style={[styles.capsule, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    left: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.rim,
    borderRadius: radii.round,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
});
