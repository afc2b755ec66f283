import { useSyncClient, useSyncStatus } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';

/** Shown until this phone has pulled the household for the first time. */
export function FirstLoadScreen() {
  const { t } = useTranslation();
  const client = useSyncClient();
  const isOffline = useSyncStatus((status) => status.isOffline);

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('sync.firstLoadTitle')}
        message={t('sync.firstLoadMessage')}
      >
        <Button label={t('tryAgain')} onPress={() => client.connect()} />
      </EmptyState>
    );
  }
  return (
    <SafeAreaView>
      <ListSkeleton />
    </SafeAreaView>
  );
}
