import {
  createDefaultTime,
  getBoundary,
  setBoundary,
  toAllDayTime,
  toTimedTime,
  type TimeBoundary,
} from '@alcove/shared/calendar/timeEdits';
import { parseTimeOfDay, toTimeOfDay } from '@alcove/shared/calendar/timeZones';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeButton } from '../../components/DateTimeButton';
import { FormGroup } from '../../components/FormGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useTimeZoneNote } from '../household/useTimeZoneNote';
import { DateRow } from './DateRow';
import type { EventFieldProps } from './eventFormSchema';

export function TimeSection({ control }: EventFieldProps) {
  const { t } = useTranslation('events');
  const { timeZone } = useHousehold();
  const timeZoneNote = useTimeZoneNote();
  const {
    field: { value: time, onChange },
    formState: { errors },
  } = useController({ control, name: 'time', rules: { deps: 'repeat' } });
  const [lastTimedTime, setLastTimedTime] = useState(() => createDefaultTime(Date.now(), timeZone));

  function setAllDay(isAllDay: boolean) {
    if (isAllDay) setLastTimedTime(time);
    onChange(isAllDay ? toAllDayTime(time, timeZone) : toTimedTime(time, lastTimedTime, timeZone));
  }

  function renderBoundary(boundary: TimeBoundary) {
    const { date, minutes } = getBoundary(time, boundary, timeZone);
    const errorMessage = errors.time?.[boundary]?.message;
    return (
      <DateRow label={t(`${boundary}.label`)} errorMessage={errorMessage}>
        <DateTimeButton
          mode="date"
          label={t(`${boundary}.date`)}
          value={date}
          isInvalid={errorMessage !== undefined}
          onChange={(value) => onChange(setBoundary(time, boundary, { date: value }, timeZone))}
        />
        {!time.allDay && (
          <DateTimeButton
            mode="time"
            label={t(`${boundary}.time`)}
            value={toTimeOfDay(minutes)}
            isInvalid={errorMessage !== undefined}
            onChange={(value) =>
              onChange(setBoundary(time, boundary, { minutes: parseTimeOfDay(value) }, timeZone))
            }
          />
        )}
      </DateRow>
    );
  }

  return (
    <FormGroup hint={time.allDay ? undefined : timeZoneNote}>
      <SwitchRow label={t('allDay')} value={time.allDay} onChange={setAllDay} />
      {renderBoundary('start')}
      {renderBoundary('end')}
    </FormGroup>
  );
}
