import { createChoreAction, createEventAction } from '@alcove/shared/assistant/actions';
import {
  PROPOSAL_ID_PREFIX,
  proposedActionSchema,
  type ProposedAction,
} from '@alcove/shared/contract/assistant';
import type { RecordOf } from '@alcove/shared/contract/resources';
import type { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import { and, eq, inArray } from 'drizzle-orm';
import { assistantMessages, assistantProposals } from '../../../models/assistant';
import { readRecords } from '../../records/readRecords';
import type { RecordTrigger } from '../../records/RecordWriter';

/** An editor opened from a card saves under the card's id, which confirms the card as edited. */
function createTrigger<R extends 'event' | 'chore'>(
  resource: R,
  createAction: (record: RecordOf<R>, records: RecordIndex) => ProposedAction,
): RecordTrigger<R> {
  return {
    resource,
    async run(transitions, { transaction, householdId }) {
      for (const { id, before, after } of transitions) {
        if (before || !after || !id.startsWith(PROPOSAL_ID_PREFIX)) continue;
        const records = await readRecords(transaction, householdId, [
          'member',
          'category',
          'device',
        ]);
        const deviceIds = records.list('device').map((device) => device.id);
        await transaction
          .update(assistantProposals)
          .set({
            status: 'confirmed',
            action: proposedActionSchema.parse(createAction(after, records)),
            undoChanges: [{ resource, id, action: 'delete' }],
          })
          .from(assistantMessages)
          .where(
            and(
              eq(assistantProposals.id, id),
              eq(assistantMessages.sequence, assistantProposals.messageSequence),
              inArray(assistantMessages.deviceId, deviceIds),
            ),
          );
      }
    },
  };
}

export const EDITED_PROPOSAL_TRIGGERS = [
  createTrigger('event', createEventAction),
  createTrigger('chore', createChoreAction),
];
