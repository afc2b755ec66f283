import { findInviteToken, getInviteEndpoint } from '@alcove/shared/contract/invites';
import { classifyFailure } from '@alcove/shared/sync/failures';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { Banner } from '../../components/Banner';
import { ErrorText } from '../../components/ErrorText';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { StackScreenProps } from '../../navigation/types';
import { colors } from '../../theme';
import { JoinForm } from './JoinForm';

export function JoinHouseholdScreen({ route }: StackScreenProps<'JoinHousehold'>) {
  const { t } = useTranslation(['household', 'common']);
  const api = useApi();
  const { control } = useForm({ defaultValues: { link: '' } });
  const link = useWatch({ control, name: 'link' });
  const token = link ? findInviteToken(link) : route.params.token;
  const {
    data: invite,
    error,
    isLoading,
    refetch,
  } = useQuery({
    queryKey: ['invite', token],
    queryFn: token ? () => api.call(getInviteEndpoint, { params: { token } }) : skipToken,
  });
  const isLinkFieldShown = !route.params.token || link !== '' || error !== null;
  const retryAction = { label: t('common:retry'), onPress: () => void refetch() };

  return (
    <Screen>
      {isLinkFieldShown && (
        <FormGroup hint={link ? undefined : t('join.linkHint')}>
          <TextField
            control={control}
            name="link"
            label={t('join.link')}
            placeholder={t('join.linkPlaceholder')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus={!route.params.token}
          />
        </FormGroup>
      )}
      {link !== '' && !token && <ErrorText message={t('join.notALink')} />}
      {isLoading && <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />}
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={describeError(error)}
          action={classifyFailure(error) === 'rejected' ? undefined : retryAction}
        />
      )}
      {token && invite && <JoinForm token={token} invite={invite} />}
    </Screen>
  );
}
