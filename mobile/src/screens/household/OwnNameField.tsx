import type { FieldsOf } from '@alcove/shared/contract/resources';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormGroup } from '../../components/FormGroup';
import { TextField } from '../../components/TextField';

/** The `displayName` field of the enclosing `FormProvider`. */
export function OwnNameField() {
  const { t } = useTranslation('household');
  const { control } = useFormContext<FieldsOf<'member'>>();
  return (
    <FormGroup hint={t('yourNameHint')}>
      <TextField
        control={control}
        name="displayName"
        label={t('yourName')}
        autoCapitalize="words"
        autoComplete="given-name"
      />
    </FormGroup>
  );
}
