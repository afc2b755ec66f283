import { DEFAULT_LISTS } from '@alcove/shared/assistant/defaultLists';
import { buildItemAdditions } from '@alcove/shared/assistant/proposedItems';
import { MAX_PROPOSED_ITEMS } from '@alcove/shared/contract/assistant';
import { nameRule } from '@alcove/shared/contract/primitives';
import { itemTextsSchema } from '@alcove/shared/lists/itemText';
import { sortLists } from '@alcove/shared/lists/sortLists';
import { useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api/describeError';
import { FormGroup } from '../../components/FormGroup';
import { LabelledInput } from '../../components/LabelledInput';
import { Screen } from '../../components/Screen';
import { SelectRow } from '../../components/SelectRow';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const MIN_LINE_COUNT = 4;

const linesSchema = itemTextsSchema.refine(
  ({ length }) => length > 0 && length <= MAX_PROPOSED_ITEMS,
  nameRule('proposedItemCount'),
);

export function ProposedItemsEditorScreen({ route }: StackScreenProps<'ProposedItemsEditor'>) {
  const { t } = useTranslation('assistant');
  const { proposalId, action } = route.params;
  const { copy } = useSyncClient();
  const submitChanges = useSubmitChanges();
  const lists = useRecords('list');
  const newLists = DEFAULT_LISTS.filter(
    ({ id }) => id === action.listId && !lists.some((list) => list.id === id),
  );
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { listId: action.listId, lines: action.items.join('\n') },
  });
  const closeEditor = useEditorScreen({
    title: t('itemsEditor.title'),
    isDirty: formState.isDirty,
    onSave: handleSubmit(saveItems),
  });

  async function saveItems({ listId, lines }: { listId: string; lines: string }) {
    const { data: items, error } = linesSchema.safeParse(lines);
    if (error) return setError('lines', { message: describeError(error) });
    const addition = { listId, items, isNewList: !copy.has('list', listId) };
    if (await submitChanges(buildItemAdditions(proposalId, addition, copy.list('listItem'))))
      closeEditor();
  }

  return (
    <Screen>
      <FormGroup hint={t('itemsEditor.hint')}>
        <Controller
          control={control}
          name="listId"
          render={({ field }) => (
            <SelectRow
              label={t('itemsEditor.list')}
              options={sortLists([...lists, ...newLists]).map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="lines"
          render={({ field, fieldState }) => (
            <LabelledInput
              multiline
              label={t('itemsEditor.items')}
              numberOfLines={Math.max(MIN_LINE_COUNT, field.value.split('\n').length + 1)}
              textAlignVertical="top"
              errorMessage={fieldState.error?.message}
              value={field.value}
              onChangeText={field.onChange}
              style={styles.lines}
            />
          )}
        />
      </FormGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ lines: { paddingHorizontal: 0, paddingVertical: spacing.sm } });
