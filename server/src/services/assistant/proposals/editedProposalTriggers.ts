import { createChoreAction, createEventAction } from '@alcove/shared/assistant/actions';
import { createItemsAction, getProposalId } from '@alcove/shared/assistant/proposedItems';
import {
  PROPOSAL_ID_PREFIX,
  proposedActionSchema,
  type ProposedAction,
} from '@alcove/shared/contract/assistant';
import type { Change } from '@alcove/shared/contract/changes';
import type { RecordOf } from '@alcove/shared/contract/resources';
import type { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import { and, eq, inArray } from 'drizzle-orm';
import { assistantMessages, assistantProposals } from '../../../models/assistant';
import { readRecords } from '../../records/readRecords';
import type { RecordTrigger, RecordWriter } from '../../records/RecordWriter';
import { publishHistoryChange } from '../history';

type EditableResource = 'event' | 'chore' | 'listItem';
type ActionFactory<R extends EditableResource> = (
  record: RecordOf<R>,
  records: RecordIndex,
  writer: RecordWriter,
) => ProposedAction | Promise<ProposedAction | undefined>;

async function confirmProposal(
  { transaction, householdId }: RecordWriter,
  deviceIds: string[],
  { id, ...fields }: Pick<typeof assistantProposals.$inferSelect, 'id' | 'action' | 'undoChanges'>,
): Promise<void> {
  const [message] = await transaction
    .update(assistantProposals)
    .set({ status: 'confirmed', ...fields })
    .from(assistantMessages)
    .where(
      and(
        eq(assistantProposals.id, id),
        eq(assistantMessages.sequence, assistantProposals.messageSequence),
        inArray(assistantMessages.deviceId, deviceIds),
      ),
    )
    .returning({ deviceId: assistantMessages.deviceId });
  if (message) await publishHistoryChange(transaction, householdId, message.deviceId);
}

/** An editor opened from a card saves under the card's id, which confirms the card as edited. */
function createTrigger<R extends EditableResource>(
  resource: R,
  createAction: ActionFactory<R>,
): RecordTrigger<R> {
  return {
    resource,
    async run(transitions, writer) {
      const creations = transitions.filter(
        ({ id, before, after }) => !before && after && id.startsWith(PROPOSAL_ID_PREFIX),
      );
      // One operation saves one card.
      const [first] = creations;
      if (!first?.after) return;
      const records = await readRecords(writer.transaction, writer.householdId, [
        'member',
        'category',
        'device',
        'list',
      ]);
      const { data: action } = proposedActionSchema.safeParse(
        await createAction(first.after, records, writer),
      );
      if (!action) return;
      const deviceIds = records.list('device').map(({ id }) => id);
      await confirmProposal(writer, deviceIds, {
        id: getProposalId(first.id),
        action,
        undoChanges: creations.map(({ id }): Change => ({ resource, id, action: 'delete' })),
      });
    },
  };
}

const readItemsAction: ActionFactory<'listItem'> = async ({ id, listId }, records, writer) => {
  const list = records.get('list', listId);
  const listedItems = await writer.list('listItem', { field: 'listId', values: [listId] });
  return list && createItemsAction(getProposalId(id), list, listedItems);
};

export const EDITED_PROPOSAL_TRIGGERS = [
  createTrigger('event', createEventAction),
  createTrigger('chore', createChoreAction),
  createTrigger('listItem', readItemsAction),
];
