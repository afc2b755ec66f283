import type { RecordOf } from '@alcove/shared/contract/resources';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme';
import { usePresenceLabel } from './usePresenceLabel';

const TYPE_ICONS = { frame: 'image-outline', calendar: 'calendar-outline' } as const;

interface DeviceCardProps {
  device: RecordOf<'device'>;
  onPress: () => void;
}

export function DeviceCard({ device, onPress }: DeviceCardProps) {
  const { t } = useTranslation('devices');
  const presence = usePresenceLabel(device);
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <IconTile name={TYPE_ICONS[device.type]} />
      <View style={styles.labels}>
        <Text variant="heading">{device.name}</Text>
        <View style={styles.status}>
          <View style={[styles.dot, device.online && styles.onlineDot]} />
          <Text variant="hint" color="secondary" style={styles.summary}>
            {t('summary', { type: t(`types.${device.type}`), presence })}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" color="secondary" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inset,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  labels: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  onlineDot: { backgroundColor: colors.success },
});
