import { categoryResource } from '@alcove/shared/contract/categories';
import { nameRule } from '@alcove/shared/contract/primitives';
import type { FieldsOf, RecordOf } from '@alcove/shared/contract/resources';
import { useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { StackScreenProps } from '../../navigation/types';
import { findUnusedColor } from './categoryColors';
import { ColorPicker } from './ColorPicker';
import { countCategoryEvents } from './eventCounts';

export function CategoryEditorScreen({ route }: StackScreenProps<'CategoryEditor'>) {
  const { t } = useTranslation(['categories', 'common']);
  const { copy } = useSyncClient();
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
  const { confirmDeletion } = useRecordEditor('category', {
    title: t(category ? 'edit' : 'new'),
    form,
    record: category,
    newId: draftId,
  });

  function hasAvailableName({ name }: FieldsOf<'category'>): boolean {
    const hasSameName = (other: RecordOf<'category'>) =>
      other.name.toLowerCase() === name.toLowerCase();
    return (category !== undefined && hasSameName(category)) || !categories.some(hasSameName);
  }

  function deleteCategory({ id, name }: RecordOf<'category'>) {
    return confirmDeletion({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage', { count: countCategoryEvents(copy.list('event'), id) }),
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
