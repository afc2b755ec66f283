import { addDays, DAYS_PER_WEEK } from '@alcove/shared/calendar/dates';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useChoreChart } from '@alcove/shared/react/choreHooks';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FeatureGate } from '../../components/FeatureGate';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MemberChoresCard } from './MemberChoresCard';

const WEEKS = ['lastWeek', 'thisWeek'] as const;

export function ChoresScreen() {
  const { t } = useTranslation('chores');
  const navigation = useNavigation();
  const today = useToday();
  const [week, setWeek] = useState<(typeof WEEKS)[number]>('thisWeek');
  const chart = useChoreChart(week === 'thisWeek' ? today : addDays(today, -DAYS_PER_WEEK));
  const createChore = () => navigation.navigate('ChoreEditor', { draft: {} });

  if (chart.length === 0) {
    return (
      <FeatureGate feature="chores">
        <EmptyState icon="star-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('new')} onPress={createChore} />
        </EmptyState>
      </FeatureGate>
    );
  }
  return (
    <>
      <Screen hasFloatingButton>
        <SegmentedControl
          label={t('week')}
          options={WEEKS.map((value) => ({ value, label: t(value) }))}
          value={week}
          onChange={setWeek}
        />
        {chart.map((entry) => (
          <MemberChoresCard key={entry.member.id} today={today} {...entry} />
        ))}
      </Screen>
      <FloatingButton label={t('new')} onPress={createChore} />
    </>
  );
}
