import { requestSignInCodeEndpoint } from '@alcove/shared/contract/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { SignInField } from './SignInField';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(requestSignInCodeEndpoint.body),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    mutationFn: (body: { email: string }) => api.call(requestSignInCodeEndpoint, { body }),
    onSuccess: (_, { email }) => onCodeSent(email),
    onError: (error) => form.setError('email', { message: describeError(error) }),
  });
  const submitForm = form.handleSubmit((values) => codeRequest.mutate(values));

  return (
    <>
      <SignInField
        control={form.control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="primaryOnAccent"
        label={t('signIn')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
      <Text variant="hint" color="secondaryOnAccent" centered>
        {t('emailHint')}
      </Text>
    </>
  );
}
