import { useSyncClient, useSyncStatus } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { signOut } from '../../api/signOut';
import { FormGroup } from '../../components/FormGroup';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useServices } from '../../services/services';
import { useSessionStore } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { useUploadQueue } from '../../uploads/UploadProvider';
import { ActionRow } from './ActionRow';
import { deleteAccount } from './deleteAccount';
import { useConfirmedAction } from './useConfirmedAction';
import { useIsHouseholdShared } from './useIsHouseholdShared';

function SignOutRow() {
  const { t } = useTranslation('household', { keyPrefix: 'signOut' });
  const services = useServices();
  const confirm = useConfirm();
  const email = useSessionStore((state) => state.session?.user.email);
  const changeCount = useSyncStatus((status) => status.pendingCount + status.failedEntries.length);
  const uploadCount = useStore(useUploadQueue().store, ({ uploads }) => uploads.length);

  async function confirmSignOut() {
    const warnings = [
      changeCount > 0 && t('changes', { count: changeCount }),
      uploadCount > 0 && t('uploads', { count: uploadCount }),
    ].filter(Boolean);
    const message = [...warnings, t('consequence')].join(' ');
    const question = { title: t('title'), message, confirmLabel: t('label') };
    if (warnings.length === 0 || (await confirm(question))) await signOut(services);
  }

  return (
    <ActionRow icon="log-out-outline" label={t('label')} detail={email} onPress={confirmSignOut} />
  );
}

function DeleteAccountRow() {
  const { t } = useTranslation('household');
  const client = useSyncClient();
  const uploadQueue = useUploadQueue();
  const isOwner = useIsOwner();
  const isShared = useIsHouseholdShared();

  async function deleteAccountAndQueues() {
    await deleteAccount(client.api);
    await Promise.all([client.eraseLocalData({ keepQueue: false }), uploadQueue.eraseLocalData()]);
  }

  const deletion = useConfirmedAction(deleteAccountAndQueues, {
    title: t('deleteAccount.title'),
    message: t(isOwner ? 'deleteAccount.owner' : 'deleteAccount.member'),
  });
  const explainRefusal = () =>
    showToast({ tone: 'warning', icon: 'people', message: t('errors.household_has_members') });

  return (
    <ActionRow
      icon="person-remove-outline"
      label={t('deleteAccount.label')}
      isDestructive
      isLoading={deletion.isLoading}
      onPress={isOwner && isShared ? explainRefusal : deletion.onPress}
    />
  );
}

export function AccountGroup() {
  const { t } = useTranslation('household');
  return (
    <FormGroup label={t('account')}>
      <SignOutRow />
      <DeleteAccountRow />
    </FormGroup>
  );
}
