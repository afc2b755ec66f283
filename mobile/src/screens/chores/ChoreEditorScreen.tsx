import { getWeekday } from '@alcove/shared/calendar/dates';
import type { Chore } from '@alcove/shared/chores/choreChart';
import type { Change } from '@alcove/shared/contract/changes';
import { choreResource } from '@alcove/shared/contract/chores';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { buildUpdateChanges } from '@alcove/shared/sync/updates';
import { sortByText } from '@alcove/shared/text/names';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { FormGroup } from '../../components/FormGroup';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { useConfirm } from '../../hooks/useConfirm';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { PointsStepper } from './PointsStepper';

export function ChoreEditorScreen({ route: { params } }: StackScreenProps<'ChoreEditor'>) {
  const { t } = useTranslation('chores');
  const { actorId, copy, createId } = useSyncClient();
  const members = sortByText(useRecords('member'), ({ displayName }) => displayName);
  const today = useToday();
  const submitChanges = useSubmitChanges();
  const confirm = useConfirm();
  const creation = 'draft' in params ? params : undefined;
  const [chore] = useState(() =>
    'choreId' in params ? copy.get('chore', params.choreId) : undefined,
  );
  const defaults = { title: '', assigneeId: actorId, days: [getWeekday(today)], points: 1 };
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(choreResource.fields),
    defaultValues: chore ?? { ...defaults, ...creation?.draft },
  });
  const assignee = useController({ control, name: 'assigneeId' });
  const days = useController({ control, name: 'days' });
  const points = useController({ control, name: 'points' });
  const closeEditor = useEditorScreen({
    title: t(chore ? 'edit' : 'new'),
    isDirty: formState.isDirty,
    onSave: handleSubmit(saveChore),
  });

  async function saveChore(fields: FieldsOf<'chore'>) {
    const changes: Change[] = chore
      ? buildUpdateChanges('chore', chore, fields)
      : [{ resource: 'chore', id: creation?.draftId ?? createId(), action: 'create', fields }];
    if (await submitChanges(changes)) closeEditor();
  }

  async function deleteChore({ id, title }: Chore) {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { title }),
      message: t('deleteMessage'),
    });
    if (isConfirmed && (await submitChanges([{ resource: 'chore', id, action: 'delete' }])))
      closeEditor();
  }

  return (
    <Screen>
      <FormGroup>
        <TextField
          control={control}
          name="title"
          label={t('title')}
          placeholder={t('titlePlaceholder')}
          autoFocus={!formState.defaultValues?.title}
        />
      </FormGroup>
      <FormGroup label={t('assignee')} hint={t('assigneeHint')}>
        <View role="radiogroup" aria-label={t('assignee')} style={styles.members}>
          {members.map(({ id, displayName }) => (
            <Chip
              key={id}
              role="radio"
              label={displayName}
              isSelected={id === assignee.field.value}
              onPress={() => assignee.field.onChange(id)}
            />
          ))}
        </View>
      </FormGroup>
      <FormGroup label={t('days')}>
        <View>
          <WeekdayPicker value={days.field.value} onChange={days.field.onChange} />
          <ErrorText message={days.fieldState.error?.message} style={styles.error} />
        </View>
      </FormGroup>
      <FormGroup hint={t('pointsHint')}>
        <Row
          label={t('points')}
          trailing={<PointsStepper value={points.field.value} onChange={points.field.onChange} />}
        />
      </FormGroup>
      {chore && (
        <Button variant="destructive" label={t('delete')} onPress={() => deleteChore(chore)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  members: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.inset },
  error: { paddingHorizontal: spacing.inset, paddingBottom: spacing.sm },
});
