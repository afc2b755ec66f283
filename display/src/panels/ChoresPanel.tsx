import { listChoresOnDate } from '@alcove/shared/chores/choreChart';
import { buildChoreCheckChange } from '@alcove/shared/chores/choreChecks';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useChoreChart } from '@alcove/shared/react/choreHooks';
import { useHasFeature } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { CheckRow } from './CheckRow';
import { Panel } from './Panel';
import styles from './panels.module.css';

/** Returns the members who have chores today, or none when the plan does not include chores. */
export function useTodaysChores() {
  const today = useToday();
  const chart = useChoreChart(today);
  if (!useHasFeature('chores')) return [];
  return chart
    .map((entry) => ({ ...entry, chores: listChoresOnDate(entry.rows, today) }))
    .filter(({ chores }) => chores.length > 0);
}

export function ChoresPanel({ entries }: { entries: ReturnType<typeof useTodaysChores> }) {
  const { t } = useTranslation('panels');
  const today = useToday();
  const dueChores = entries.flatMap(({ chores }) => chores).filter(({ isDone }) => !isDone);
  return (
    <Panel title={t('chores')} remainingCount={dueChores.length}>
      {entries.map(({ member, earnedPoints, chores }) => (
        <div key={member.id} role="group" aria-label={member.displayName}>
          <div className={styles.member}>
            <h3>{member.displayName}</h3>
            <span>{t('weeklyPoints', { count: earnedPoints })}</span>
          </div>
          {chores.map(({ chore, isDone }) => (
            <CheckRow
              key={chore.id}
              label={chore.title}
              isChecked={isDone}
              toggleChange={buildChoreCheckChange(chore, today, !isDone)}
            />
          ))}
        </div>
      ))}
    </Panel>
  );
}
