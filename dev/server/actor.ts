import { createApiClient } from '@alcove/shared/api/client';
import type { Change } from '@alcove/shared/contract/changes';
import type { FieldsInputOf, ResourceName } from '@alcove/shared/contract/resources';
import {
  getChangesEndpoint,
  submitOperationEndpoint,
  type ChangePage,
} from '@alcove/shared/contract/sync';
import { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import { randomUUID } from 'node:crypto';

/** A user or a device that reads and writes through the HTTP API. */
export type Actor = ReturnType<typeof createActor>;

export function createActor(
  baseUrl: string,
  identity: { id: string; token: string; householdId: string },
) {
  const api = createApiClient({ baseUrl, token: identity.token });
  const params = { id: identity.householdId };

  function submitChanges(
    changes: Change[],
    { key = String(randomUUID()), ageMs = 0 } = {},
  ): Promise<void> {
    const sentAtMs = Date.now();
    return api.call(submitOperationEndpoint, {
      params,
      body: { key, changes, sentAtMs, editedAtMs: sentAtMs - ageMs },
    });
  }

  /** Returns the new record's id. */
  async function createRecord<R extends ResourceName>(
    resource: R,
    fields: FieldsInputOf<R>,
  ): Promise<string> {
    const id = randomUUID();
    await submitChanges([{ resource, id, action: 'create', fields } as Change]);
    return id;
  }

  async function pullRecords(): Promise<RecordIndex> {
    const pages: ChangePage[] = [];
    do {
      pages.push(await api.call(getChangesEndpoint, { params, query: pages.at(-1)?.cursor ?? {} }));
    } while (pages.at(-1)?.hasMore);
    return new RecordIndex(pages.flatMap(({ records }) => records));
  }

  return { ...identity, api, submitChanges, createRecord, pullRecords };
}
