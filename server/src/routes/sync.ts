import { getChangesEndpoint, submitOperationEndpoint } from '@alcove/shared/contract/sync';
import type { HouseholdCaller } from '../services/auth/callers';
import { readChangePage } from '../services/records/changeFeed';
import { applyClientChanges } from '../services/records/clientChanges';
import { createHouseholdNotFoundError, writeRecords } from '../services/records/writeRecords';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

/** The path names the household, so a queue made for one household never applies to another. */
function checkHousehold(caller: HouseholdCaller, householdId: string): void {
  if (caller.householdId !== householdId) throw createHouseholdNotFoundError(householdId);
}

export function createSyncRoutes(services: Services): Route[] {
  return [
    defineRoute(submitOperationEndpoint, async ({ caller, params, body }) => {
      checkHousehold(caller, params.id);
      const nowMs = services.clock.now();
      const ageMs = Math.min(Math.max(body.sentAtMs - body.editedAtMs, 0), nowMs);
      const target = { householdId: params.id, operationKey: body.key, actorId: caller.id };
      await writeRecords(services, target, async (writer, isDuplicate) => {
        if (isDuplicate) return;
        await applyClientChanges(writer, caller, body.changes, { editedAtMs: nowMs - ageMs });
      });
    }),
    defineRoute(getChangesEndpoint, ({ caller, params, query: { revision, commitId } }) => {
      checkHousehold(caller, params.id);
      const cursor = revision && commitId ? { revision, commitId } : undefined;
      return readChangePage(services.database, caller, cursor);
    }),
  ];
}
