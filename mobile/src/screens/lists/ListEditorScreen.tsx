import type { Change } from '@alcove/shared/contract/changes';
import { LIST_KINDS, listResource } from '@alcove/shared/contract/lists';
import type { FieldsOf, RecordOf } from '@alcove/shared/contract/resources';
import { getSortedItems } from '@alcove/shared/lists/positions';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { buildUpdateChanges } from '@alcove/shared/sync/updates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useConfirm } from '../../hooks/useConfirm';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import type { StackScreenProps } from '../../navigation/types';

export function ListEditorScreen({ route }: StackScreenProps<'ListEditor'>) {
  const { t } = useTranslation(['lists', 'common']);
  const { copy, createId } = useSyncClient();
  const submitChanges = useSubmitChanges();
  const confirm = useConfirm();
  const { listId } = route.params;
  const [list] = useState(() => (listId ? copy.get('list', listId) : undefined));
  const form = useForm({
    resolver: zodResolver(listResource.fields),
    defaultValues: { name: list?.name ?? '', kind: list?.kind ?? 'shopping' },
  });
  const closeEditor = useEditorScreen({
    title: t(list ? 'edit' : 'new'),
    isDirty: form.formState.isDirty,
    onSave: form.handleSubmit(saveList),
  });

  async function saveList(fields: FieldsOf<'list'>) {
    const changes: Change[] = list
      ? buildUpdateChanges('list', list, fields)
      : [{ resource: 'list', id: createId(), action: 'create', fields }];
    if (await submitChanges(changes)) closeEditor();
  }

  async function deleteList({ id, name }: RecordOf<'list'>) {
    const count = getSortedItems(copy.list('listItem'), id).length;
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage', { count }),
    });
    if (isConfirmed && (await submitChanges([{ resource: 'list', id, action: 'delete' }])))
      closeEditor();
  }

  return (
    <Screen>
      <FormGroup>
        <TextField
          control={form.control}
          name="name"
          label={t('common:name')}
          placeholder={t('namePlaceholder')}
          autoFocus={!list}
        />
      </FormGroup>
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label={t('kind')}
            options={LIST_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {list && (
        <Button variant="destructive" label={t('delete')} onPress={() => deleteList(list)} />
      )}
    </Screen>
  );
}
