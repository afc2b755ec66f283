import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import {
  createInviteEndpoint,
  INVITE_LIFETIME_DAYS,
  listInvitesEndpoint,
  revokeInvitesEndpoint,
} from '@alcove/shared/contract/invites';
import { useHousehold, useSyncStatus } from '@alcove/shared/react/syncHooks';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiProvider';
import { showError } from '../../api/showError';
import { FormGroup } from '../../components/FormGroup';
import { formatDate } from '../../locales/formatting';
import { useServices } from '../../services/services';
import { ActionRow } from './ActionRow';
import { useConfirmedAction } from './useConfirmedAction';

export function InviteGroup() {
  const { t } = useTranslation('household', { keyPrefix: 'invites' });
  const api = useApi();
  const { shareLink } = useServices();
  const { timeZone } = useHousehold();
  const isQueueEmpty = useSyncStatus((status) => status.pendingCount === 0);
  const { data: invites = [], refetch } = useQuery({
    queryKey: ['invites'],
    queryFn: () => api.call(listInvitesEndpoint),
    // Removing a member revokes the invites, so they reload once queued changes have been sent.
    enabled: isQueueEmpty,
  });
  const sharing = useMutation({
    async mutationFn() {
      const { url } = await api.call(createInviteEndpoint);
      await Promise.all([shareLink(url), refetch()]);
    },
    onError: showError,
  });
  const revocation = useConfirmedAction(
    () => api.call(revokeInvitesEndpoint).then(() => refetch()),
    {
      title: t('revokeTitle'),
      message: t('revokeMessage'),
      confirmLabel: t('revokeConfirm'),
    },
  );
  const [newestInvite] = invites;
  const formatExpiry = (expiresAt: string) =>
    formatDate(toLocalDateTime(Date.parse(expiresAt), timeZone).date, 'monthDay');

  return (
    <FormGroup hint={t('hint', { count: INVITE_LIFETIME_DAYS })}>
      <ActionRow
        icon="share-outline"
        label={t('share')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      {newestInvite && (
        <ActionRow
          icon="unlink-outline"
          label={t('revoke')}
          detail={t('active', {
            count: invites.length,
            date: formatExpiry(newestInvite.expiresAt),
          })}
          isDestructive
          {...revocation}
        />
      )}
    </FormGroup>
  );
}
