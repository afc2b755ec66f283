import type { Change } from '@alcove/shared/contract/changes';
import { memberResource } from '@alcove/shared/contract/households';
import type { FieldsOf, RecordOf } from '@alcove/shared/contract/resources';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { buildUpdateChanges } from '@alcove/shared/sync/updates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import type { StackScreenProps } from '../../navigation/types';
import { OwnNameField } from './OwnNameField';
import { useMemberRemoval } from './useMemberRemoval';

/** Edits the user's own name, or adds or edits a child. */
export function MemberEditorScreen({ route }: StackScreenProps<'MemberEditor'>) {
  const { t } = useTranslation('household', { keyPrefix: 'members' });
  const { copy, actorId, createId } = useSyncClient();
  const submitChanges = useSubmitChanges();
  const removeMember = useMemberRemoval();
  const { memberId } = route.params;
  const isSelf = memberId === actorId;
  const [member] = useState(() => (memberId ? copy.get('member', memberId) : undefined));
  const form = useForm({
    resolver: zodResolver(memberResource.fields),
    defaultValues: { displayName: member?.displayName ?? '' },
  });
  const closeEditor = useEditorScreen({
    title: t(member ? 'editName' : 'addChild'),
    isDirty: form.formState.isDirty,
    onSave: form.handleSubmit(saveMember),
  });

  async function saveMember(fields: FieldsOf<'member'>) {
    const changes: Change[] = member
      ? buildUpdateChanges('member', member, fields)
      : [{ resource: 'member', id: createId(), action: 'create', fields }];
    if (await submitChanges(changes)) closeEditor();
  }

  async function removeChild(child: RecordOf<'member'>) {
    if (await removeMember(child)) closeEditor();
  }

  if (isSelf) {
    return (
      <Screen>
        <FormProvider {...form}>
          <OwnNameField />
        </FormProvider>
      </Screen>
    );
  }
  return (
    <Screen>
      <FormGroup hint={t('childHint')}>
        <TextField
          control={form.control}
          name="displayName"
          label={t('childName')}
          autoCapitalize="words"
          autoFocus={!member}
        />
      </FormGroup>
      {member && (
        <Button variant="destructive" label={t('remove')} onPress={() => removeChild(member)} />
      )}
    </Screen>
  );
}
