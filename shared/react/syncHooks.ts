import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { RecordOf, ResourceName } from '../contract/resources';
import { getEffectiveTier, hasFeature, type Feature, type Tier } from '../contract/tiers';
import type { SyncClient, SyncStatus } from '../sync/SyncClient';
import { useClockSelector } from './clockHooks';

export const SyncContext = createContext<SyncClient | null>(null);

export function useSyncClient(): SyncClient {
  const client = use(SyncContext);
  if (!client) throw new Error('useSyncClient requires a SyncContext provider');
  return client;
}

export function useSyncStatus<Selection>(selector: (status: SyncStatus) => Selection): Selection {
  return useStore(useSyncClient().status, selector);
}

/** Returns the records of `resource` in no particular order. */
export function useRecords<R extends ResourceName>(resource: R): readonly RecordOf<R>[] {
  const { copy } = useSyncClient();
  return useSyncExternalStore(copy.subscribe, () => copy.list(resource));
}

export function useRecord<R extends ResourceName>(
  resource: R,
  id: string | null | undefined,
): RecordOf<R> | undefined {
  const { copy } = useSyncClient();
  return useSyncExternalStore(copy.subscribe, () => (id ? copy.get(resource, id) : undefined));
}

/** False until the cache or the first pull has supplied the household record. */
export function useIsHouseholdLoaded(): boolean {
  return useRecord('household', useSyncClient().householdId) !== undefined;
}

export function useHousehold(): RecordOf<'household'> {
  const household = useRecord('household', useSyncClient().householdId);
  if (!household) throw new Error('useHousehold requires useIsHouseholdLoaded() to be true');
  return household;
}

export function useTier(): Tier {
  const entitlement = useSyncStatus((status) => status.entitlement);
  return useClockSelector((nowMs) => getEffectiveTier(entitlement, nowMs));
}

export function useHasFeature(feature: Feature): boolean {
  return hasFeature(useTier(), feature);
}
