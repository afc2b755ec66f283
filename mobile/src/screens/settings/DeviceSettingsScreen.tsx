import type { RecordOf } from '@alcove/shared/contract/resources';
import { useRecord, useSyncClient } from '@alcove/shared/react/syncHooks';
import { buildUpdateChanges } from '@alcove/shared/sync/updates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useOwnerName } from '../../hooks/useOwnerName';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import type { DeviceTabProps } from '../../navigation/types';
import { CalendarSyncRow } from '../calendarSync/CalendarSyncRow';
import { DeviceStatusRow } from './DeviceStatusRow';
import { DisplayGroup } from './DisplayGroup';
import type { SettingsGroupProps } from './settingsGroupProps';
import { SleepGroup } from './SleepGroup';
import { SoundGroup } from './SoundGroup';

export function DeviceSettingsScreen({ route }: DeviceTabProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { deviceId } = route.params;
  const navigation = useNavigation();
  const { copy } = useSyncClient();
  const device = useRecord('device', deviceId);
  const settings = useRecord('deviceSettings', deviceId);
  const isOwner = useIsOwner();
  const ownerName = useOwnerName();
  const submitChanges = useSubmitChanges();
  const confirm = useConfirm();
  if (!device || !settings) return null;

  async function removeDevice({ id, name, type }: RecordOf<'device'>) {
    const videoCount = copy.list('video').filter((video) => video.deviceId === id).length;
    const isConfirmed = await confirm({
      title: t('remove.title', { name }),
      message: type === 'frame' ? t('remove.frame', { count: videoCount }) : t('remove.calendar'),
      confirmLabel: t('remove.confirm'),
    });
    if (isConfirmed) await submitChanges([{ resource: 'device', id, action: 'delete' }]);
  }

  const renameDevice = () => navigation.navigate('DeviceNameEditor', { deviceId });
  const groupProps: SettingsGroupProps = {
    device,
    settings,
    isReadOnly: !isOwner,
    onChange: (fields) => submitChanges(buildUpdateChanges('deviceSettings', settings, fields)),
  };

  return (
    <Screen>
      {!isOwner && <Banner icon="lock-closed" message={t('readOnly', { name: ownerName })} />}
      <FormGroup>
        <Row
          label={t('common:name')}
          value={device.name}
          onPress={isOwner ? renameDevice : undefined}
        />
        <DeviceStatusRow device={device} settings={settings} />
      </FormGroup>
      {device.type === 'calendar' && (
        <FormGroup>
          <CalendarSyncRow />
        </FormGroup>
      )}
      <DisplayGroup {...groupProps} />
      <SleepGroup {...groupProps} />
      {device.type === 'frame' && <SoundGroup {...groupProps} />}
      {isOwner && (
        <Button
          variant="destructive"
          label={t('remove.label')}
          onPress={() => removeDevice(device)}
        />
      )}
    </Screen>
  );
}
