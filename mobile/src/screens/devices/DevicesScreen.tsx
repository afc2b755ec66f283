import { useRecords } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useOpenPendingInvite } from '../../hooks/useOpenPendingInvite';
import { useOwnerName } from '../../hooks/useOwnerName';
import type { StackScreenProps } from '../../navigation/types';
import { CalendarShortcuts } from './CalendarShortcuts';
import { DeviceCard } from './DeviceCard';

export function DevicesScreen({ navigation }: StackScreenProps<'Devices'>) {
  const { t } = useTranslation('devices');
  const devices = sortByText(useRecords('device'), ({ name }) => name);
  const isOwner = useIsOwner();
  const memberHint = t('askOwner', { name: useOwnerName() });
  const addDevice = () => navigation.navigate('AddDevice');
  useOpenPendingInvite();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="people-outline"
          label={t('household')}
          onPress={() => navigation.navigate('Household')}
        />
      ),
    });
  }, [navigation, t]);

  if (devices.length === 0) {
    return (
      <EmptyState
        icon="tablet-landscape-outline"
        title={t(isOwner ? 'emptyTitle' : 'memberEmptyTitle')}
        message={isOwner ? t('emptyMessage') : memberHint}
      >
        {isOwner && <Button label={t('add')} onPress={addDevice} />}
        <CalendarShortcuts />
      </EmptyState>
    );
  }
  return (
    <>
      <Screen hasFloatingButton>
        {devices.map((device) => (
          <DeviceCard
            key={device.id}
            device={device}
            onPress={() => navigation.navigate('DeviceHome', { deviceId: device.id })}
          />
        ))}
        {!isOwner && (
          <Text variant="hint" color="secondary" centered>
            {memberHint}
          </Text>
        )}
        {!devices.some(({ type }) => type === 'calendar') && <CalendarShortcuts />}
      </Screen>
      {isOwner && <FloatingButton label={t('add')} onPress={addDevice} />}
    </>
  );
}
