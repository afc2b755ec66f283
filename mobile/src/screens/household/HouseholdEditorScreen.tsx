import { householdResource } from '@alcove/shared/contract/households';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { HouseholdFields } from './HouseholdFields';

export function HouseholdEditorScreen() {
  const { t } = useTranslation('household');
  const [household] = useState(useHousehold());
  const form = useForm({
    resolver: zodResolver(householdResource.fields),
    defaultValues: household,
  });
  useRecordEditor('household', { title: t('edit'), form, record: household });

  return (
    <Screen>
      <FormProvider {...form}>
        <HouseholdFields />
      </FormProvider>
    </Screen>
  );
}
