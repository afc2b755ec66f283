import {
  CALENDAR_REQUEST_TIMEOUT_MS,
  connectCalendarEndpoint,
  typedAccountSchema,
  type TypedAccount,
} from '@alcove/shared/contract/calendarConnections';
import { useRecord } from '@alcove/shared/react/syncHooks';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import type { StackScreenProps } from '../../navigation/types';
import { useConnectionMutation } from './useConnectionMutation';

export function CalendarLoginScreen({ route, navigation }: StackScreenProps<'CalendarLogin'>) {
  const { provider, connectionId } = route.params;
  const { t } = useTranslation('calendarSync');
  const api = useApi();
  const username = useRecord('calendarConnection', connectionId)?.accountName ?? '';
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(typedAccountSchema),
    defaultValues: { provider, url: '', username, password: '' },
  });
  const {
    mutate,
    isPending,
    error,
    data: connection,
  } = useConnectionMutation({
    mutationFn: (account: TypedAccount) =>
      api.call(connectCalendarEndpoint, {
        body: { account, connectionId },
        timeoutMs: CALENDAR_REQUEST_TIMEOUT_MS,
      }),
    // The form shows the error in place of a toast.
    onError: undefined,
  });
  const submitForm = handleSubmit((account) => {
    if (!isPending) mutate(account);
  });

  useEditorScreen({
    title: t(`providers.${provider}`),
    isDirty: formState.isDirty && !connection,
    onSave: submitForm,
  });
  useEffect(() => {
    if (connection) navigation.popTo('CalendarConnection', { connectionId: connection.id });
  }, [navigation, connection]);

  const fieldProps = { control, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <Screen>
      {error && <Banner tone="danger" icon="alert-circle" message={describeError(error)} />}
      <FormGroup hint={t(`form.${provider}.hint`)}>
        {provider !== 'apple' && (
          <TextField
            {...fieldProps}
            name="url"
            label={t(`form.${provider}.url`)}
            placeholder={t(`form.${provider}.urlExample`)}
            inputMode="url"
            autoFocus
            onSubmitEditing={() => (provider === 'link' ? submitForm() : setFocus('username'))}
          />
        )}
        {provider !== 'link' && (
          <TextField
            {...fieldProps}
            name="username"
            label={t(`form.${provider}.username`)}
            placeholder={t(`form.${provider}.usernameExample`)}
            inputMode="email"
            autoFocus={provider === 'apple'}
            onSubmitEditing={() => setFocus('password')}
          />
        )}
        {provider !== 'link' && (
          <TextField
            {...fieldProps}
            name="password"
            label={t(`form.${provider}.password`)}
            placeholder={t(`form.${provider}.passwordExample`)}
            secureTextEntry
            onSubmitEditing={() => submitForm()}
          />
        )}
      </FormGroup>
      <Button label={t('form.connect')} isLoading={isPending} onPress={() => submitForm()} />
    </Screen>
  );
}
