import { getPendingSettings, type DeviceSettings } from '@alcove/shared/contract/devices';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { usePresenceLabel } from '../devices/usePresenceLabel';
import type { SettingsGroupProps } from './settingsGroupProps';

/** Shows the device's presence and names the settings that it has yet to apply. */
export function DeviceStatusRow({
  device,
  settings,
}: Pick<SettingsGroupProps, 'device' | 'settings'>) {
  const { t } = useTranslation('settings');
  const presence = usePresenceLabel(device);
  const pendingSettings = getPendingSettings(device.settings, settings);
  if (!pendingSettings) {
    const icon = <Icon name="checkmark-circle" color="success" />;
    return <Row role="status" label={presence} detail={t('upToDate')} trailing={icon} />;
  }

  const fields = Object.keys(pendingSettings) as (keyof DeviceSettings)[];
  const names = [...new Set(fields.map((field) => t(`fields.${field}`)))].join(', ');
  const icon = <Icon name="time" color="accent" />;
  return <Row role="status" label={presence} detail={t('waiting', { names })} trailing={icon} />;
}
