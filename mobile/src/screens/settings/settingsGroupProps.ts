import type { DeviceSettings } from '@alcove/shared/contract/devices';
import type { RecordOf } from '@alcove/shared/contract/resources';

export interface SettingsGroupProps {
  device: RecordOf<'device'>;
  /** The requested settings, which the device may not have applied yet. */
  settings: DeviceSettings;
  isReadOnly: boolean;
  onChange: (fields: Partial<DeviceSettings>) => Promise<unknown>;
}
