import { getWeekday } from '@alcove/shared/calendar/dates';
import type { Chore } from '@alcove/shared/chores/choreChart';
import { choreResource } from '@alcove/shared/contract/chores';
import { MAX_CHORE_POINTS } from '@alcove/shared/contract/limits';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ErrorText } from '../../components/ErrorText';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { StepperRow } from '../../components/StepperRow';
import { TextField } from '../../components/TextField';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function ChoreEditorScreen({ route: { params } }: StackScreenProps<'ChoreEditor'>) {
  const { t } = useTranslation('chores');
  const { actorId, copy } = useSyncClient();
  const members = sortByText(useRecords('member'), ({ displayName }) => displayName);
  const today = useToday();
  const creation = 'draft' in params ? params : undefined;
  const [chore] = useState(() =>
    'choreId' in params ? copy.get('chore', params.choreId) : undefined,
  );
  const defaults = { title: '', assigneeId: actorId, days: [getWeekday(today)], points: 1 };
  const form = useForm({
    resolver: zodResolver(choreResource.fields),
    defaultValues: chore ?? { ...defaults, ...creation?.draft },
  });
  const { control, formState } = form;
  const assignee = useController({ control, name: 'assigneeId' });
  const days = useController({ control, name: 'days' });
  const points = useController({ control, name: 'points' });
  const { confirmDeletion } = useRecordEditor('chore', {
    title: t(chore ? 'edit' : 'new'),
    form,
    record: chore,
    newId: creation?.draftId,
  });

  function deleteChore({ title }: Chore) {
    return confirmDeletion({ title: t('deleteTitle', { title }), message: t('deleteMessage') });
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
      <ChipGroup label={t('assignee')} hint={t('assigneeHint')}>
        {members.map(({ id, displayName }) => (
          <Chip
            key={id}
            role="radio"
            label={displayName}
            isSelected={id === assignee.field.value}
            onPress={() => assignee.field.onChange(id)}
          />
        ))}
      </ChipGroup>
      <FormGroup label={t('days')}>
        <View>
          <WeekdayPicker value={days.field.value} onChange={days.field.onChange} />
          <ErrorText message={days.fieldState.error?.message} style={styles.error} />
        </View>
      </FormGroup>
      <FormGroup label={t('points')} hint={t('pointsHint')}>
        <StepperRow
          label={t('pointCount', { count: points.field.value })}
          value={points.field.value}
          minimum={0}
          maximum={MAX_CHORE_POINTS}
          decrementLabel={t('fewerPoints')}
          incrementLabel={t('morePoints')}
          onChange={points.field.onChange}
        />
      </FormGroup>
      {chore && (
        <Button variant="destructive" label={t('delete')} onPress={() => deleteChore(chore)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.inset, paddingBottom: spacing.sm },
});
