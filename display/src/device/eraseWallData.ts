import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import type { QueryClient } from '@tanstack/react-query';
import { eraseMediaDatabase } from '../frame/cache/mediaDatabase';
import type { WallServices } from '../services';
import { eraseItemHistory } from '../voice/itemHistory';

/** Erases everything that a removed wall holds of its household. */
export async function eraseWallData(
  client: SyncClient,
  queryClient: QueryClient,
  { storageName, keyValueStorage }: WallServices,
): Promise<void> {
  queryClient.clear();
  await client.eraseLocalData({ keepQueue: false });
  await eraseItemHistory(keyValueStorage);
  await eraseMediaDatabase(storageName);
}
