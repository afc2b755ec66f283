import {
  deleteHouseholdEndpoint,
  leaveHouseholdEndpoint,
} from '@alcove/shared/contract/households';
import { useHousehold, useSyncClient } from '@alcove/shared/react/syncHooks';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import { useTranslation } from 'react-i18next';
import { FormGroup } from '../../components/FormGroup';
import { ActionRow } from './ActionRow';
import { useConfirmedAction } from './useConfirmedAction';
import { useIsHouseholdShared } from './useIsHouseholdShared';

async function endMembership(
  client: SyncClient,
  endpoint: typeof leaveHouseholdEndpoint | typeof deleteHouseholdEndpoint,
): Promise<void> {
  await client.api.call(endpoint, { params: { id: client.householdId } });
  // The server now refuses the pull, which makes the phone erase its copy.
  await client.synchronize();
}

export function LeaveHouseholdGroup() {
  const { t } = useTranslation('household', { keyPrefix: 'leave' });
  const client = useSyncClient();
  const { name } = useHousehold();
  const action = useConfirmedAction(() => endMembership(client, leaveHouseholdEndpoint), {
    title: t('title', { name }),
    message: t('message'),
    confirmLabel: t('confirm'),
  });
  return (
    <FormGroup>
      <ActionRow icon="walk-outline" label={t('label')} isDestructive {...action} />
    </FormGroup>
  );
}

export function DeleteHouseholdGroup() {
  const { t } = useTranslation('household');
  const client = useSyncClient();
  const { name } = useHousehold();
  const isShared = useIsHouseholdShared();
  const action = useConfirmedAction(() => endMembership(client, deleteHouseholdEndpoint), {
    title: t('deleteHousehold.title', { name }),
    message: t('deleteHousehold.message'),
  });
  return (
    <FormGroup hint={isShared ? t('leave.ownerHint') : undefined}>
      <ActionRow
        icon="trash-outline"
        label={t('deleteHousehold.label')}
        isDestructive
        {...action}
      />
    </FormGroup>
  );
}
