import { useHasFeature } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { FormGroup } from '../../components/FormGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { SettingsGroupProps } from './settingsGroupProps';
import { SliderRow } from './SliderRow';

export function SoundGroup({ device, settings, isReadOnly, onChange }: SettingsGroupProps) {
  const { t } = useTranslation('settings');
  const hasAssistant = useHasFeature('assistant');
  return (
    <FormGroup
      label={t('groups.sound')}
      hint={t(hasAssistant ? 'wakeWord.hint' : 'wakeWord.needsPlan')}
    >
      <SliderRow
        label={t('fields.volume')}
        value={settings.volume}
        disabled={isReadOnly}
        onChange={(volume) => onChange({ volume })}
      />
      <SwitchRow
        label={t('fields.wakeWord')}
        detail={device.hasMicrophone ? undefined : t('wakeWord.noMicrophone')}
        value={settings.wakeWord}
        disabled={isReadOnly}
        onChange={(wakeWord) => onChange({ wakeWord })}
      />
    </FormGroup>
  );
}
