import { categoryResource } from '@alcove/shared/contract/categories';
import type { Change } from '@alcove/shared/contract/changes';
import { nameRule } from '@alcove/shared/contract/primitives';
import type { FieldsOf, RecordOf } from '@alcove/shared/contract/resources';
import { useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { buildUpdateChanges } from '@alcove/shared/sync/updates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useConfirm } from '../../hooks/useConfirm';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import type { StackScreenProps } from '../../navigation/types';
import { findUnusedColor } from './categoryColors';
import { ColorPicker } from './ColorPicker';
import { countCategoryEvents } from './eventCounts';

export function CategoryEditorScreen({ route }: StackScreenProps<'CategoryEditor'>) {
  const { t } = useTranslation(['categories', 'common']);
  const { copy, createId } = useSyncClient();
  const submitChanges = useSubmitChanges();
  const confirm = useConfirm();
  const { categoryId, draftId } = route.params;
  const categories = useRecords('category');
  const [category] = useState(() => categories.find(({ id }) => id === categoryId));
  const form = useForm({
    resolver: zodResolver(
      categoryResource.fields.refine(hasAvailableName, nameRule('uniqueCategoryName', ['name'])),
    ),
    defaultValues: {
      name: category?.name ?? '',
      color: category?.color ?? findUnusedColor(categories),
    },
  });
  const closeEditor = useEditorScreen({
    title: t(category ? 'edit' : 'new'),
    isDirty: form.formState.isDirty,
    onSave: form.handleSubmit(saveCategory),
  });

  function hasAvailableName({ name }: FieldsOf<'category'>): boolean {
    const hasSameName = (other: RecordOf<'category'>) =>
      other.name.toLowerCase() === name.toLowerCase();
    return (category !== undefined && hasSameName(category)) || !categories.some(hasSameName);
  }

  async function saveCategory(fields: FieldsOf<'category'>) {
    const changes: Change[] = category
      ? buildUpdateChanges('category', category, fields)
      : [{ resource: 'category', id: draftId ?? createId(), action: 'create', fields }];
    if (await submitChanges(changes)) closeEditor();
  }

  async function deleteCategory({ id, name }: RecordOf<'category'>) {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage', { count: countCategoryEvents(copy.list('event'), id) }),
    });
    if (!isConfirmed) return;
    if (await submitChanges([{ resource: 'category', id, action: 'delete' }])) closeEditor();
  }

  return (
    <Screen>
      <FormGroup>
        <TextField
          control={form.control}
          name="name"
          label={t('common:name')}
          placeholder={t('namePlaceholder')}
          autoFocus={!category}
        />
      </FormGroup>
      <FormGroup label={t('color')}>
        <Controller
          control={form.control}
          name="color"
          render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
        />
      </FormGroup>
      {category && (
        <Button
          variant="destructive"
          label={t('delete')}
          onPress={() => deleteCategory(category)}
        />
      )}
    </Screen>
  );
}
