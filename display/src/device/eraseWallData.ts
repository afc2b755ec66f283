import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import type { QueryClient } from '@tanstack/react-query';
import { eraseMediaDatabase } from '../frame/cache/mediaDatabase';

/** Erases everything that a removed wall holds of its household. */
export async function eraseWallData(
  client: SyncClient,
  queryClient: QueryClient,
  storageName: string,
): Promise<void> {
  queryClient.clear();
  await client.eraseLocalData({ keepQueue: false });
  await eraseMediaDatabase(storageName);
}
