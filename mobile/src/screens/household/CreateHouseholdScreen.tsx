import { createHouseholdEndpoint } from '@alcove/shared/contract/households';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { setSessionUser } from '../../store/sessionStore';

export function CreateHouseholdScreen() {
  const { t } = useTranslation('household');
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(createHouseholdEndpoint.body),
    defaultValues: {
      displayName: '',
      name: '',
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
      country: getLocales()[0].regionCode,
    },
  });
  const creation = useMutation({
    mutationFn: (body: z.output<typeof createHouseholdEndpoint.body>) =>
      api.call(createHouseholdEndpoint, { body }),
    onSuccess: setSessionUser,
  });

  return (
    <Screen>
      <FormGroup>
        <TextField
          control={form.control}
          name="displayName"
          label={t('yourName')}
          autoCapitalize="words"
          autoComplete="given-name"
        />
        <TextField
          control={form.control}
          name="name"
          label={t('householdName')}
          autoCapitalize="words"
        />
      </FormGroup>
      <ErrorText message={creation.error && describeError(creation.error)} />
      <Button
        label={t('create')}
        isLoading={creation.isPending}
        onPress={form.handleSubmit((values) => creation.mutate(values))}
      />
    </Screen>
  );
}
