import { pairDeviceEndpoint } from '@alcove/shared/contract/devices';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen';
import { BluetoothSearch } from './BluetoothSearch';

export function AddDeviceScreen() {
  const { t } = useTranslation('devices', { keyPrefix: 'pairing' });
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(pairDeviceEndpoint.body),
    defaultValues: { code: '', name: '' },
  });
  const pairing = useMutation({
    mutationFn: (body: z.output<typeof pairDeviceEndpoint.body>) =>
      api.call(pairDeviceEndpoint, { body }),
    onError: (error) => form.setError('code', { message: describeError(error) }),
  });
  const submitForm = form.handleSubmit((values) => pairing.mutate(values));
  useCloseScreenWhen(pairing.isSuccess);

  return (
    <Screen>
      <Text role="heading" variant="title">
        {t('heading')}
      </Text>
      <Text variant="callout" color="secondary">
        {t('instructions')}
      </Text>
      <Text selectable variant="bodyStrong" color="accent">{`${api.baseUrl}/wall`}</Text>
      <FormGroup>
        <TextField
          control={form.control}
          name="code"
          label={t('code')}
          placeholder={t('codePlaceholder')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submitForm}
        />
        <TextField
          control={form.control}
          name="name"
          label={t('name')}
          placeholder={t('namePlaceholder')}
          onSubmitEditing={submitForm}
        />
      </FormGroup>
      <Button label={t('submit')} isLoading={pairing.isPending} onPress={submitForm} />
      <BluetoothSearch
        onCodeFound={(code) => form.setValue('code', code, { shouldValidate: true })}
      />
    </Screen>
  );
}
