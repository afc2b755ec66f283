import { findOccurrence } from '@alcove/shared/calendar/occurrences';
import { getOccurrenceDetails } from '@alcove/shared/calendar/series';
import { createDefaultTime } from '@alcove/shared/calendar/timeEdits';
import { useHousehold, useSyncClient, useSyncStatus } from '@alcove/shared/react/syncHooks';
import type { HouseholdCopy } from '@alcove/shared/sync/HouseholdCopy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import type { RootStackParamList, StackScreenProps } from '../../navigation/types';
import { EventForm, type EventFormProps } from './EventForm';
import { OutsideEventDetails } from './OutsideEventDetails';

const BLANK_DETAILS = { title: '', location: null, categoryId: null, memberIds: [], repeat: null };

function readFormProps(
  params: RootStackParamList['EventEditor'],
  copy: HouseholdCopy,
  timeZone: string,
): EventFormProps | undefined {
  if ('draft' in params) {
    const time = createDefaultTime(Date.now(), timeZone);
    return { initialDetails: { ...BLANK_DETAILS, time, ...params.draft }, draftId: params.draftId };
  }
  const occurrence = findOccurrence(copy, params.occurrenceId, params.date, timeZone);
  if (!occurrence) return undefined;
  return {
    initialDetails: getOccurrenceDetails(copy, occurrence, timeZone),
    occurrence,
    proposedFields: params.proposedFields,
  };
}

function EventEditor({ route, navigation }: StackScreenProps<'EventEditor'>) {
  const { t } = useTranslation(['events', 'common']);
  const { copy } = useSyncClient();
  const { timeZone } = useHousehold();
  const [formProps] = useState(() => readFormProps(route.params, copy, timeZone));

  if (!formProps) {
    return (
      <EmptyState icon="calendar-outline" title={t('missingTitle')} message={t('missingMessage')}>
        <Button label={t('common:back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  const { occurrence } = formProps;
  if (occurrence?.event.external) return <OutsideEventDetails occurrence={occurrence} />;
  return <EventForm {...formProps} />;
}

export function EventEditorScreen(props: StackScreenProps<'EventEditor'>) {
  const { copy } = useSyncClient();
  const { timeZone } = useHousehold();
  const isCacheLoaded = useSyncStatus((status) => status.isCacheLoaded);
  const [hasEndDate] = useState(() =>
    Boolean(readFormProps(props.route.params, copy, timeZone)?.initialDetails.repeat?.until),
  );
  // A series whose later segment has not loaded seems to end, and saving that end would delete it.
  return hasEndDate && !isCacheLoaded ? <ListSkeleton /> : <EventEditor {...props} />;
}
