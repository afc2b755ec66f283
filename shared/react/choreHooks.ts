import { useMemo } from 'react';
import type { LocalDate } from '../calendar/dates';
import { buildChoreChart, type MemberChores } from '../chores/choreChart';
import { useRecords } from './syncHooks';

/** Returns the chore chart of the week that contains `date`. */
export function useChoreChart(date: LocalDate): MemberChores[] {
  const members = useRecords('member');
  const chores = useRecords('chore');
  const checks = useRecords('choreCheck');
  return useMemo(
    () => buildChoreChart({ members, chores, checks }, date),
    [members, chores, checks, date],
  );
}
