import { LIST_KINDS, listResource } from '@alcove/shared/contract/lists';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { getSortedItems } from '@alcove/shared/lists/positions';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { StackScreenProps } from '../../navigation/types';

export function ListEditorScreen({ route }: StackScreenProps<'ListEditor'>) {
  const { t } = useTranslation(['lists', 'common']);
  const { copy } = useSyncClient();
  const { listId } = route.params;
  const [list] = useState(() => (listId ? copy.get('list', listId) : undefined));
  const form = useForm({
    resolver: zodResolver(listResource.fields),
    defaultValues: { name: list?.name ?? '', kind: list?.kind ?? 'shopping' },
  });
  const { confirmDeletion } = useRecordEditor('list', {
    title: t(list ? 'edit' : 'new'),
    form,
    record: list,
  });

  function deleteList({ id, name }: RecordOf<'list'>) {
    const count = getSortedItems(copy.list('listItem'), id).length;
    return confirmDeletion({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage', { count }),
    });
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
