import type { DeviceType } from '@alcove/shared/contract/roles';
import type { KeyValueStorage } from '@alcove/shared/sync/storage';

const STORAGE_KEY = 'registration/v1';

export interface Registration {
  deviceId: string;
  secret: string;
  type: DeviceType;
  /** Null until the wall is paired. */
  householdId: string | null;
}

export async function readRegistration(storage: KeyValueStorage): Promise<Registration | null> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as Registration | null;
}

export function writeRegistration(
  storage: KeyValueStorage,
  registration: Registration | null,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(registration));
}
