import { acceptInviteEndpoint, type InvitePreview } from '@alcove/shared/contract/invites';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormGroup } from '../../components/FormGroup';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { setSessionUser, useSessionStore } from '../../store/sessionStore';
import { OwnNameField } from './OwnNameField';

export function JoinForm({ token, invite }: { token: string; invite: InvitePreview }) {
  const { t } = useTranslation('household', { keyPrefix: 'join' });
  const api = useApi();
  const user = useSessionStore((state) => state.session?.user);
  const form = useForm({
    resolver: zodResolver(acceptInviteEndpoint.body),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const acceptance = useMutation({
    mutationFn: (body: FieldsOf<'member'>) =>
      api.call(acceptInviteEndpoint, { params: { token }, body }),
    onSuccess: setSessionUser,
  });

  const householdRow = (
    <Row
      leading={<IconTile name="home-outline" />}
      label={invite.householdName}
      detail={t('invitedBy', { name: invite.ownerName })}
    />
  );
  if (user?.householdId === invite.householdId) {
    return <FormGroup hint={t('alreadyMember')}>{householdRow}</FormGroup>;
  }
  return (
    <FormProvider {...form}>
      <FormGroup hint={user?.role === 'owner' ? t('replacesHousehold') : undefined}>
        {householdRow}
      </FormGroup>
      <OwnNameField />
      <ErrorText message={acceptance.error && describeError(acceptance.error)} />
      <Button
        label={t('submit')}
        isLoading={acceptance.isPending}
        onPress={form.handleSubmit((values) => acceptance.mutate(values))}
      />
    </FormProvider>
  );
}
