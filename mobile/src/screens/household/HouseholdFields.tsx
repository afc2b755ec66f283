import type { FieldsOf } from '@alcove/shared/contract/resources';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '../../components/ErrorText';
import { FormGroup } from '../../components/FormGroup';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import {
  getCountryName,
  getTimeZoneCity,
  listCountryOptions,
  listTimeZoneOptions,
} from './regions';
import { SearchPicker } from './SearchPicker';

/** The name, time zone and country fields of the enclosing `FormProvider`. */
export function HouseholdFields() {
  const { t } = useTranslation(['household', 'common']);
  const { control } = useFormContext<FieldsOf<'household'>>();
  const { field: timeZone, fieldState } = useController({ control, name: 'timeZone' });
  const { field: country } = useController({ control, name: 'country' });
  const [openPicker, setOpenPicker] = useState<'timeZone' | 'country'>();
  const closePicker = () => setOpenPicker(undefined);

  return (
    <>
      <FormGroup hint={t('regionHint')}>
        <TextField
          control={control}
          name="name"
          label={t('householdName')}
          placeholder={t('householdNamePlaceholder')}
          autoCapitalize="words"
        />
        <Row
          label={t('timeZone')}
          value={getTimeZoneCity(timeZone.value)}
          onPress={() => setOpenPicker('timeZone')}
        />
        <Row
          label={t('country')}
          value={country.value ? getCountryName(country.value) : t('common:none')}
          onPress={() => setOpenPicker('country')}
        />
      </FormGroup>
      <ErrorText message={fieldState.error?.message} />
      {openPicker === 'timeZone' && (
        <SearchPicker
          title={t('timeZone')}
          value={timeZone.value}
          listOptions={listTimeZoneOptions}
          onChange={timeZone.onChange}
          onClose={closePicker}
        />
      )}
      {openPicker === 'country' && (
        <SearchPicker
          title={t('country')}
          value={country.value}
          listOptions={listCountryOptions}
          onChange={country.onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
