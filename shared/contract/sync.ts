import { z } from 'zod';
import { changeSchema, type UntypedChange } from './changes';
import { defineEndpoint } from './endpoint';
import { MAX_CHANGES_PER_OPERATION } from './limits';
import { idParamsSchema, idSchema } from './primitives';
import { RESOURCE_NAMES } from './resources';
import { HOUSEHOLD_ROLES } from './roles';
import { entitlementSchema } from './tiers';

/** A group of changes that applies atomically and, because of `key`, at most once. */
const operationSchema = z.object({
  key: idSchema,
  editedAtMs: z.number(),
  changes: z.array(changeSchema).min(1).max(MAX_CHANGES_PER_OPERATION),
});

export interface Operation extends z.infer<typeof operationSchema> {
  changes: UntypedChange[];
}

export const submitOperationEndpoint = defineEndpoint({
  summary: 'Apply a group of changes atomically, at most once per key.',
  method: 'post',
  path: '/households/:id/operations',
  roles: HOUSEHOLD_ROLES,
  params: idParamsSchema,
  // The server uses only `sentAtMs - editedAtMs`, so the client's clock offset cancels out.
  body: operationSchema.extend({ sentAtMs: z.number() }),
});

/** `commitId` lets the server detect a cursor from a history that a restored backup lost. */
const cursorSchema = z.object({ revision: z.int(), commitId: z.uuid() });
export type Cursor = z.infer<typeof cursorSchema>;

const recordSnapshotSchema = z.object({
  resource: z.enum(RESOURCE_NAMES),
  id: idSchema,
  /** Null when the record is deleted. */
  data: z.record(z.string(), z.unknown()).nullable(),
});
export type RecordSnapshot = z.infer<typeof recordSnapshotSchema>;
export type RecordIdentity = Pick<RecordSnapshot, 'resource' | 'id'>;

const changePageSchema = z.object({
  /** True when the page starts from the beginning, so the client must discard its copy. */
  isReset: z.boolean(),
  records: z.array(recordSnapshotSchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
  entitlement: entitlementSchema,
});
export type ChangePage = z.infer<typeof changePageSchema>;

export const getChangesEndpoint = defineEndpoint({
  summary: 'Read one page of the records that changed after a cursor.',
  method: 'get',
  path: '/households/:id/changes',
  roles: HOUSEHOLD_ROLES,
  params: idParamsSchema,
  query: z.object({
    revision: z.coerce.number<number>().int().min(0).optional(),
    commitId: z.uuid().optional(),
  }),
  response: changePageSchema,
});
