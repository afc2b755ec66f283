import { householdResource } from '@alcove/shared/contract/households';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { buildUpdateChanges } from '@alcove/shared/sync/updates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import { HouseholdFields } from './HouseholdFields';

export function HouseholdEditorScreen() {
  const { t } = useTranslation('household');
  const [household] = useState(useHousehold());
  const submitChanges = useSubmitChanges();
  const form = useForm({
    resolver: zodResolver(householdResource.fields),
    defaultValues: household,
  });
  const closeEditor = useEditorScreen({
    title: t('edit'),
    isDirty: form.formState.isDirty,
    onSave: form.handleSubmit(saveHousehold),
  });

  async function saveHousehold(fields: FieldsOf<'household'>) {
    if (await submitChanges(buildUpdateChanges('household', household, fields))) closeEditor();
  }

  return (
    <Screen>
      <FormProvider {...form}>
        <HouseholdFields />
      </FormProvider>
    </Screen>
  );
}
