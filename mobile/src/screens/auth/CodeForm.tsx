import { createSessionEndpoint, requestSignInCodeEndpoint } from '@alcove/shared/contract/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { setSession } from '../../store/sessionStore';
import { spacing, typography } from '../../theme';
import { SignInField } from './SignInField';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(createSessionEndpoint.body),
    defaultValues: { email, code: '' },
  });
  const onError = (error: unknown) => form.setError('code', { message: describeError(error) });
  const signIn = useMutation({
    mutationFn: (code: string) => api.call(createSessionEndpoint, { body: { email, code } }),
    onSuccess: setSession,
    onError,
  });
  const resend = useMutation({
    mutationFn: () => api.call(requestSignInCodeEndpoint, { body: { email } }),
    onSuccess: () => form.reset(),
    onError,
  });
  const submitForm = form.handleSubmit(({ code }) => signIn.mutate(code));

  return (
    <>
      <SignInField
        control={form.control}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
        style={styles.code}
      />
      <Button
        variant="primaryOnAccent"
        label={t('continue')}
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      {resend.isSuccess && (
        <Text role="status" variant="hint" color="onAccent" centered>
          {t('resent')}
        </Text>
      )}
      <View>
        <Button
          variant="linkOnAccent"
          label={t('resend')}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="linkOnAccent" label={t('changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, letterSpacing: spacing.sm, textAlign: 'center' },
});
