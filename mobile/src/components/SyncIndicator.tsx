import { useSyncStatus } from '@alcove/shared/react/syncHooks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { Banner } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';

export function SyncIndicator() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const failedCount = useSyncStatus((status) => status.failedEntries.length);

  if (failedCount > 0) {
    const action = { label: t('sync.review'), onPress: () => navigation.navigate('UnsentChanges') };
    return (
      <Banner
        tone="danger"
        message={t('sync.failed', { count: failedCount })}
        action={action}
        style={styles.banner}
      />
    );
  }
  if (!isOffline) return null;
  return (
    <View role="status" style={styles.strip}>
      <Icon name="cloud-offline-outline" color="secondary" size={sizes.smallIcon} />
      <Text variant="hint" color="secondary" scaling="fixed">
        {t('sync.offline', { count: pendingCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    backgroundColor: colors.card,
  },
  banner: { marginHorizontal: spacing.md },
});
