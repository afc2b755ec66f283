import { useRecord, useSyncClient } from '@alcove/shared/react/syncHooks';

export function useIsOwner(): boolean {
  return useRecord('member', useSyncClient().actorId)?.role === 'owner';
}
