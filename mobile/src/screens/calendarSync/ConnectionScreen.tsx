import { disconnectCalendarEndpoint } from '@alcove/shared/contract/calendarConnections';
import { useRecord, useSyncClient } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOwner } from '../../hooks/useIsOwner';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { CalendarChoices } from './CalendarChoices';
import { ConnectionRow } from './ConnectionRow';
import { useConnectionMutation } from './useConnectionMutation';
import { useConnectionsQuery } from './useConnectionsQuery';
import { useConnectProvider } from './useConnectProvider';

export function ConnectionScreen({ route }: StackScreenProps<'CalendarConnection'>) {
  const { connectionId } = route.params;
  const { t } = useTranslation(['calendarSync', 'common']);
  const api = useApi();
  const confirm = useConfirm();
  const isOwner = useIsOwner();
  const { actorId } = useSyncClient();
  const connection = useRecord('calendarConnection', connectionId);
  const member = useRecord('member', connection?.userId);
  const { data, error, refetch } = useConnectionsQuery();
  const { connectProvider, pendingProvider } = useConnectProvider();
  const disconnection = useConnectionMutation({
    mutationFn: () => api.call(disconnectCalendarEndpoint, { params: { id: connectionId } }),
  });
  useCloseScreenWhen(!connection);
  if (!connection) return null;

  const { provider, accountName, status, errorCode } = connection;
  const isOwn = connection.userId === actorId;
  const isExpired = status === 'expired';
  // A link that stops working may have moved, so it can be replaced after any error.
  const canReconnect = isOwn && (isExpired || (status === 'error' && provider === 'link'));
  const calendars = data?.connections.find(({ id }) => id === connectionId)?.calendars;

  async function disconnectAccount() {
    const isConfirmed = await confirm({
      title: t('connection.disconnectTitle', { name: accountName }),
      message: t('connection.disconnectMessage'),
      confirmLabel: t('connection.disconnect'),
    });
    if (isConfirmed) disconnection.mutate();
  }

  return (
    <Screen>
      <FormGroup label={t(`providers.${provider}`)}>
        <ConnectionRow connection={connection} />
      </FormGroup>
      {errorCode && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t(isExpired ? 'connection.expired' : 'connection.failed', {
            reason: t(`errors.${errorCode}`),
          })}
        />
      )}
      {canReconnect && (
        <Button
          variant={isExpired ? 'primary' : 'secondary'}
          label={t(provider === 'link' ? 'changeLink' : 'reconnect')}
          isLoading={pendingProvider !== undefined}
          onPress={() => connectProvider(provider, connectionId)}
        />
      )}
      <Text variant="hint" color="secondary" style={styles.hint}>
        {isOwn
          ? t('connection.choose')
          : t('connection.connectedBy', { name: member?.displayName })}
      </Text>
      {calendars?.map((calendar) => (
        <CalendarChoices
          key={calendar.id}
          connectionId={connectionId}
          calendar={calendar}
          disabled={!isOwn}
        />
      ))}
      {!calendars && !error && <ListSkeleton />}
      {!calendars && error && (
        <Banner
          icon="cloud-offline-outline"
          message={describeError(error)}
          action={{ label: t('common:retry'), onPress: () => void refetch() }}
        />
      )}
      {(isOwn || isOwner) && (
        <Button
          variant="destructive"
          label={t('connection.disconnect')}
          isLoading={disconnection.isPending}
          onPress={disconnectAccount}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.inset } });
