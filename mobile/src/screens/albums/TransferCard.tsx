import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';

interface TransferCardProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel?: () => void;
}

export function TransferCard({ label, progress, onCancel }: TransferCardProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <View style={styles.status}>
        <Text variant="callout">{label}</Text>
        <ProgressBar label={label} progress={progress} />
      </View>
      {onCancel && <Button variant="link" label={t('cancel')} onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  status: { flex: 1, gap: spacing.sm, padding: spacing.inset },
});
