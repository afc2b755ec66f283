import { useRecords } from '@alcove/shared/react/syncHooks';

/** True when a user other than the owner belongs to the household. Children do not count. */
export function useIsHouseholdShared(): boolean {
  return useRecords('member').some(({ role }) => role === 'member');
}
