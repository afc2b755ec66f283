import { createHouseholdEndpoint, householdResource } from '@alcove/shared/contract/households';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/Screen';
import { setSessionUser, useSessionStore } from '../../store/sessionStore';
import { HouseholdFields } from './HouseholdFields';
import { OwnNameField } from './OwnNameField';

/** Returns null when the phone's region is not a country, such as 419 (Latin America). */
function guessCountry(): string | null {
  return householdResource.fields.shape.country.catch(null).parse(getLocales()[0].regionCode);
}

export function CreateHouseholdScreen() {
  const { t } = useTranslation('household');
  const api = useApi();
  const displayName = useSessionStore((state) => state.session?.user.displayName ?? '');
  const form = useForm({
    resolver: zodResolver(createHouseholdEndpoint.body),
    defaultValues: {
      displayName,
      name: '',
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
      country: guessCountry(),
    },
  });
  const creation = useMutation({
    mutationFn: (body: z.output<typeof createHouseholdEndpoint.body>) =>
      api.call(createHouseholdEndpoint, { body }),
    onSuccess: setSessionUser,
  });

  return (
    <Screen>
      <FormProvider {...form}>
        <OwnNameField />
        <HouseholdFields />
      </FormProvider>
      <ErrorText message={creation.error && describeError(creation.error)} />
      <Button
        label={t('create.submit')}
        isLoading={creation.isPending}
        onPress={form.handleSubmit((values) => creation.mutate(values))}
      />
    </Screen>
  );
}
