import { getWeekday } from '@alcove/shared/calendar/dates';
import { getCoveredDates } from '@alcove/shared/calendar/eventTimes';
import {
  addPeriods,
  canExceedMonthLength,
  listRepeatWeekdays,
} from '@alcove/shared/calendar/repeats';
import { MAX_REPEAT_INTERVAL, repeatSchema, type Repeat } from '@alcove/shared/contract/events';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeButton } from '../../components/DateTimeButton';
import { FormGroup } from '../../components/FormGroup';
import { SelectRow } from '../../components/SelectRow';
import { StepperRow } from '../../components/StepperRow';
import { SwitchRow } from '../../components/SwitchRow';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { DateRow } from './DateRow';
import type { EventFieldProps } from './eventFormSchema';

const FREQUENCIES = repeatSchema.shape.frequency.options;
const DEFAULT_PERIOD_COUNT = 6;

export function RepeatSection({ control }: EventFieldProps) {
  const { t } = useTranslation('events');
  const { timeZone } = useHousehold();
  const {
    field: { value: repeat, onChange },
    formState: { errors },
  } = useController({ control, name: 'repeat' });
  const startDate = getCoveredDates(useWatch({ control, name: 'time' }), timeZone).firstDate;
  const errorMessage = errors.repeat?.until?.message;
  const updateRepeat = (fields: Partial<Repeat>) => onChange({ ...repeat, ...fields });

  function setFrequency(frequency: Repeat['frequency'] | null) {
    if (frequency === repeat?.frequency) return;
    onChange(frequency && { frequency, interval: 1, weekdays: [], until: repeat?.until ?? null });
  }

  function setWeekdays(weekdays: number[]) {
    // An empty list follows the start when it moves to another weekday.
    const followsStart = weekdays.every((weekday) => weekday === getWeekday(startDate));
    updateRepeat({ weekdays: followsStart ? [] : weekdays });
  }

  const hasShortMonths = repeat && canExceedMonthLength(repeat, startDate);
  return (
    <FormGroup hint={hasShortMonths ? t('repeat.shortMonths') : undefined}>
      <SelectRow
        label={t('repeat.label')}
        options={[null, ...FREQUENCIES].map((value) => ({
          value,
          label: t(`repeat.${value ?? 'never'}`),
        }))}
        value={repeat?.frequency ?? null}
        onChange={setFrequency}
      />
      {repeat && (
        <StepperRow
          label={t(`repeat.every.${repeat.frequency}`, { count: repeat.interval })}
          value={repeat.interval}
          minimum={1}
          maximum={MAX_REPEAT_INTERVAL}
          decrementLabel={t('repeat.moreOften')}
          incrementLabel={t('repeat.lessOften')}
          onChange={(interval) => updateRepeat({ interval })}
        />
      )}
      {repeat?.frequency === 'weekly' && (
        <WeekdayPicker value={listRepeatWeekdays(repeat, startDate)} onChange={setWeekdays} />
      )}
      {repeat && (
        <SwitchRow
          label={t('repeat.hasEnd')}
          value={repeat.until !== null}
          onChange={(hasEnd) =>
            updateRepeat({
              until: hasEnd ? addPeriods(repeat, startDate, DEFAULT_PERIOD_COUNT) : null,
            })
          }
        />
      )}
      {repeat?.until ? (
        <DateRow label={t('repeat.until')} errorMessage={errorMessage}>
          <DateTimeButton
            mode="date"
            label={t('repeat.until')}
            value={repeat.until}
            isInvalid={errorMessage !== undefined}
            onChange={(until) => updateRepeat({ until })}
          />
        </DateRow>
      ) : null}
    </FormGroup>
  );
}
