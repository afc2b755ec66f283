import { useSyncStatus } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { showError } from '../../api/showError';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { spacing } from '../../theme';
import { describeFailure } from '../../uploads/describeFailure';
import type { Upload } from '../../uploads/upload';
import { useUploadQueue, useUploads } from '../../uploads/UploadProvider';
import { TransferCard } from './TransferCard';

/** The album's unsent photos: one card for those in progress, and a row for each failure. */
export function UploadStatus({ albumId }: { albumId: string }) {
  const { t } = useTranslation(['albums', 'common']);
  const queue = useUploadQueue();
  const uploads = useUploads(albumId);
  const isOffline = useSyncStatus((status) => status.isOffline);
  const activeUploads = uploads.filter(({ failure }) => !failure);
  const failedUploads = uploads.filter(({ failure }) => failure);

  function runAction(action: 'retry' | 'cancel', targets: Upload[]) {
    Promise.all(targets.map(({ id }) => queue[action](id))).catch(showError);
  }

  return (
    <>
      {activeUploads[0] && (
        <TransferCard
          label={t(isOffline ? 'uploads.waiting' : 'uploads.sending', {
            count: activeUploads.length,
          })}
          progress={activeUploads[0].progress}
          onCancel={() => runAction('cancel', activeUploads)}
        />
      )}
      {failedUploads.length > 0 && (
        <ScrollView style={styles.failures} contentContainerStyle={styles.failuresContent}>
          <FormGroup label={t('uploads.failed', { count: failedUploads.length })}>
            {failedUploads.length > 1 && (
              <Button
                variant="link"
                label={t('uploads.retryAll')}
                onPress={() => runAction('retry', failedUploads)}
              />
            )}
            {failedUploads.map((upload) => (
              <View key={upload.id} role="group" aria-label={upload.name}>
                <Row
                  label={upload.name}
                  detail={upload.failure ? describeFailure(upload.failure) : undefined}
                  leading={<Icon name="alert-circle" color="danger" />}
                />
                <View style={styles.actions}>
                  <Button
                    variant="link"
                    label={t('uploads.remove')}
                    onPress={() => runAction('cancel', [upload])}
                  />
                  <Button
                    variant="link"
                    label={t('common:retry')}
                    onPress={() => runAction('retry', [upload])}
                  />
                </View>
              </View>
            ))}
          </FormGroup>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failures: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  failuresContent: { padding: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', marginTop: -spacing.sm },
});
