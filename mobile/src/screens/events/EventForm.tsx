import { toWeekIndex } from '@alcove/shared/calendar/dates';
import { getCoveredDates } from '@alcove/shared/calendar/eventTimes';
import type { Occurrence } from '@alcove/shared/calendar/occurrences';
import { getChangedFields } from '@alcove/shared/contract/changedFields';
import type { EventDetails } from '@alcove/shared/contract/events';
import { useHousehold, useSyncClient } from '@alcove/shared/react/syncHooks';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useConfirm } from '../../hooks/useConfirm';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import { formatDate } from '../../locales/formatting';
import { dismissToast, dismissToastByMessage, showToast } from '../../store/toastStore';
import { CategorySection } from './CategorySection';
import { createEventFormSchema } from './eventFormSchema';
import { LocationSection } from './LocationSection';
import { MemberSection } from './MemberSection';
import { SUGGESTIONS_HEIGHT } from './PlaceSuggestions';
import { RepeatSection } from './RepeatSection';
import { TimeSection } from './TimeSection';
import { useOccurrenceActions } from './useOccurrenceActions';

export interface EventFormProps {
  initialDetails: EventDetails;
  /** Undefined for a new event. */
  occurrence?: Occurrence;
  /** The id to create a new event with. */
  draftId?: string;
  /** Unsaved changes to `initialDetails` that the form opens with. */
  proposedFields?: Partial<EventDetails>;
}

export function EventForm({ initialDetails, occurrence, draftId, proposedFields }: EventFormProps) {
  const { t } = useTranslation('events');
  const { copy, createId } = useSyncClient();
  const { timeZone } = useHousehold();
  const submitChanges = useSubmitChanges();
  const confirm = useConfirm();
  const { updateOccurrence, deleteOccurrence, scopeSheet } = useOccurrenceActions();
  const { control, formState, handleSubmit } = useForm<EventDetails>({
    resolver: zodResolver(createEventFormSchema(initialDetails, timeZone)),
    defaultValues: { ...initialDetails, ...proposedFields },
    mode: 'onChange',
  });
  const closeEditor = useEditorScreen({
    title: t(occurrence ? 'edit' : 'new'),
    isDirty: formState.isDirty,
    // The invalid field can be scrolled out of view.
    onSave: handleSubmit(saveEvent, () => showToast({ tone: 'danger', message: t('invalid') })),
  });

  useEffect(() => () => dismissToastByMessage(t('invalid')), [t]);

  function createEvent(fields: EventDetails) {
    const id = draftId ?? createId();
    const date = getCoveredDates(fields.time, timeZone).firstDate;
    const initialDate = getCoveredDates(initialDetails.time, timeZone).firstDate;
    // An event in another week is not visible after saving.
    const undoMessage =
      toWeekIndex(date) === toWeekIndex(initialDate)
        ? undefined
        : t('added', { name: fields.title, date: formatDate(date, 'short') });
    return submitChanges([{ resource: 'event', id, action: 'create', fields }], { undoMessage });
  }

  /** An update of an event that was deleted meanwhile would be lost without a message. */
  async function updateEvent(target: Occurrence, details: EventDetails) {
    if (copy.has('event', target.event.id) && !copy.has('skippedOccurrence', target.id)) {
      return updateOccurrence(target, getChangedFields(initialDetails, details));
    }
    const isConfirmed = await confirm({
      title: t('deletedElsewhere.title'),
      message: t('deletedElsewhere.message'),
      confirmLabel: t('deletedElsewhere.confirm'),
    });
    return isConfirmed && createEvent(target.series ? { ...details, repeat: null } : details);
  }

  async function saveEvent(details: EventDetails) {
    dismissToast();
    if (await (occurrence ? updateEvent(occurrence, details) : createEvent(details))) closeEditor();
  }

  async function deleteEvent(target: Occurrence) {
    if (await deleteOccurrence(target)) closeEditor();
  }

  return (
    <Screen bottomOffset={SUGGESTIONS_HEIGHT}>
      <FormGroup>
        <TextField
          control={control}
          name="title"
          label={t('title')}
          placeholder={t('titlePlaceholder')}
          autoFocus={initialDetails.title === ''}
          returnKeyType="done"
        />
      </FormGroup>
      <LocationSection control={control} />
      <TimeSection control={control} />
      <RepeatSection control={control} />
      <CategorySection control={control} />
      <MemberSection control={control} />
      {occurrence && (
        <Button variant="destructive" label={t('delete')} onPress={() => deleteEvent(occurrence)} />
      )}
      {scopeSheet}
    </Screen>
  );
}
