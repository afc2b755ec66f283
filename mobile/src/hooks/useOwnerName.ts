import { useRecords } from '@alcove/shared/react/syncHooks';

export function useOwnerName(): string {
  return useRecords('member').find(({ role }) => role === 'owner')?.displayName ?? '';
}
