import { SyncClient, type SyncClientOptions } from '@alcove/shared/sync/SyncClient';
import { randomUUID } from 'node:crypto';
import { WebSocket as NodeWebSocket } from 'ws';
import type { Actor } from './actor';
import { createMemoryCopyStorage, createMemoryKeyValueStorage } from './memoryStorage';

/** Returns a loaded, not yet connected, sync client that stores its data in memory. */
export async function loadNodeSyncClient(
  { api, householdId, id }: Actor,
  overrides: Partial<SyncClientOptions> = {},
): Promise<SyncClient> {
  const client = new SyncClient({
    api,
    householdId,
    actorId: id,
    copyStorage: createMemoryCopyStorage(),
    queueStorage: createMemoryKeyValueStorage(),
    createId: () => randomUUID(),
    createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
    onRejected: console.error,
    onAccessLost: console.error,
    onUnexpectedError: console.error,
    ...overrides,
  });
  await client.load();
  return client;
}
