import { SLIDESHOW_SECONDS } from '@alcove/shared/contract/limits';
import { useTranslation } from 'react-i18next';
import { FormGroup } from '../../components/FormGroup';
import { SelectRow } from '../../components/SelectRow';
import type { SettingsGroupProps } from './settingsGroupProps';
import { SliderRow } from './SliderRow';

const INTERVALS_SECONDS = [SLIDESHOW_SECONDS.min, 10, 15, 30, 60, 120, SLIDESHOW_SECONDS.max];
const SECONDS_PER_MINUTE = 60;
const TEMPERATURE_UNITS = ['C', 'F'] as const;

export function DisplayGroup({ device, settings, isReadOnly, onChange }: SettingsGroupProps) {
  const { t } = useTranslation('settings');
  const intervals = [...new Set([...INTERVALS_SECONDS, settings.slideshowSec])];
  const formatInterval = (seconds: number) =>
    seconds % SECONDS_PER_MINUTE === 0
      ? t('minutes', { count: seconds / SECONDS_PER_MINUTE })
      : t('seconds', { count: seconds });

  return (
    <FormGroup label={t('groups.display')}>
      <SliderRow
        label={t('fields.brightness')}
        value={settings.brightness}
        disabled={isReadOnly}
        onChange={(brightness) => onChange({ brightness })}
      />
      {device.type === 'frame' && (
        <SelectRow
          label={t('fields.slideshowSec')}
          options={intervals.map((value) => ({ value, label: formatInterval(value) }))}
          value={settings.slideshowSec}
          disabled={isReadOnly}
          onChange={(slideshowSec) => onChange({ slideshowSec })}
        />
      )}
      <SelectRow
        label={t('fields.tempUnit')}
        options={TEMPERATURE_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={settings.tempUnit}
        disabled={isReadOnly}
        onChange={(tempUnit) => onChange({ tempUnit })}
      />
    </FormGroup>
  );
}
