import { parseTimeOfDay } from '@alcove/shared/calendar/timeZones';
import { useTranslation } from 'react-i18next';
import { DateTimeButton } from '../../components/DateTimeButton';
import { FormGroup } from '../../components/FormGroup';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { formatTime } from '../../locales/formatting';
import type { SettingsGroupProps } from './settingsGroupProps';

const DEFAULT_SCHEDULE = { sleepFrom: '22:00', sleepTo: '07:00' };
const NO_SCHEDULE = { sleepFrom: null, sleepTo: null };

export function SleepGroup({ settings, isReadOnly, onChange }: SettingsGroupProps) {
  const { t } = useTranslation('settings');
  const { sleepFrom, sleepTo } = settings;
  const isScheduled = sleepFrom !== null && sleepTo !== null;
  const isEmptyInterval = isScheduled && sleepFrom === sleepTo;

  function renderTimeRow(field: keyof typeof DEFAULT_SCHEDULE, value: string) {
    const label = t(`sleep.${field}`);
    if (isReadOnly) return <Row label={label} value={formatTime(parseTimeOfDay(value))} />;
    const button = (
      <DateTimeButton
        mode="time"
        label={label}
        value={value}
        isInvalid={isEmptyInterval}
        onChange={(time) => onChange({ [field]: time })}
      />
    );
    return <Row label={label} trailing={button} />;
  }

  return (
    <FormGroup
      label={t('groups.sleep')}
      hint={t(isEmptyInterval ? 'sleep.sameTime' : 'sleep.hint')}
    >
      <SwitchRow
        label={t('sleep.schedule')}
        value={isScheduled}
        disabled={isReadOnly}
        onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_SCHEDULE : NO_SCHEDULE)}
      />
      {isScheduled && renderTimeRow('sleepFrom', sleepFrom)}
      {isScheduled && renderTimeRow('sleepTo', sleepTo)}
    </FormGroup>
  );
}
