import { useSyncClient, useSyncStatus } from '@alcove/shared/react/syncHooks';
import type { QueueEntry } from '@alcove/shared/sync/OperationQueue';
import { useTranslation } from 'react-i18next';
import { describeOperation } from '../../api/describeOperation';
import { showError } from '../../api/showError';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormGroup } from '../../components/FormGroup';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useConfirm } from '../../hooks/useConfirm';

function UnsentChangeRow({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const confirm = useConfirm();
  const label = describeOperation(entry.operation, client.copy);

  async function discardEntry() {
    const options = {
      title: t('discard.title'),
      message: label,
      confirmLabel: t('discard.confirm'),
    };
    if (await confirm(options)) await client.discardEntry(entry).catch(showError);
  }

  const actions = (
    <>
      <Button
        variant="link"
        label={t('retry')}
        onPress={() => client.retryEntry(entry).catch(showError)}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('discard.confirm')}
        onPress={discardEntry}
      />
    </>
  );
  return <Row label={label} trailing={actions} />;
}

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const failedEntries = useSyncStatus((status) => status.failedEntries);

  if (failedEntries.length === 0)
    return <EmptyState icon="checkmark-done" title={t('sync.allSent')} />;
  return (
    <Screen>
      <FormGroup hint={t('sync.unsentHint')}>
        {failedEntries.map((entry) => (
          <UnsentChangeRow key={entry.sequence} entry={entry} />
        ))}
      </FormGroup>
    </Screen>
  );
}
