import type { Proposal, ProposalDecision } from '@alcove/shared/contract/assistant';
import type { Change } from '@alcove/shared/contract/changes';
import { createForbiddenError, createNotFoundError } from '@alcove/shared/contract/errors';
import { and, eq } from 'drizzle-orm';
import { assistantMessages, assistantProposals } from '../../../models/assistant';
import { devices } from '../../../models/devices';
import type { HouseholdCaller } from '../../auth/callers';
import { applyClientChanges } from '../../records/clientChanges';
import type { RecordWriter } from '../../records/RecordWriter';
import { writeRecords } from '../../records/writeRecords';
import type { Services } from '../../services';
import { publishHistoryChange } from '../history';
import { buildActionChanges } from './actionChanges';

type ProposalRow = typeof assistantProposals.$inferSelect;
type DecisionResult = Pick<ProposalRow, 'status'> & Partial<Pick<ProposalRow, 'undoChanges'>>;

/** A wall cannot create records directly, but its own cards apply with a member's permissions. */
function applyCardChanges(writer: RecordWriter, caller: HouseholdCaller, changes: Change[]) {
  return applyClientChanges(writer, caller, changes, {
    role: caller.role === 'device' ? 'member' : caller.role,
  });
}

async function lockProposal(
  { transaction }: RecordWriter,
  caller: HouseholdCaller,
  id: string,
): Promise<{ proposal: ProposalRow; deviceId: string }> {
  const [row] = await transaction
    .select({
      proposal: assistantProposals,
      authorId: assistantMessages.authorId,
      deviceId: devices.id,
    })
    .from(assistantProposals)
    .innerJoin(
      assistantMessages,
      eq(assistantMessages.sequence, assistantProposals.messageSequence),
    )
    .innerJoin(devices, eq(devices.id, assistantMessages.deviceId))
    .where(and(eq(assistantProposals.id, id), eq(devices.householdId, caller.householdId)))
    .for('update', { of: assistantProposals });
  if (!row) throw createNotFoundError('proposal', id);
  if (caller.role === 'device' && row.authorId !== caller.id) {
    throw createForbiddenError(`device ${caller.id} did not request proposal ${id}`);
  }
  return row;
}

async function applyDecision(
  decision: ProposalDecision,
  proposal: ProposalRow,
  writer: RecordWriter,
  caller: HouseholdCaller,
): Promise<DecisionResult> {
  if (proposal.status !== (decision === 'undo' ? 'confirmed' : 'open'))
    return { status: proposal.status };
  if (decision === 'cancel') return { status: 'cancelled' };
  if (decision === 'undo') {
    await applyCardChanges(writer, caller, proposal.undoChanges);
    return { status: 'undone' };
  }
  const result = await buildActionChanges(proposal, writer);
  if (!result) return { status: 'outdated' };
  await applyCardChanges(writer, caller, result.changes);
  return { status: 'confirmed', undoChanges: result.undoChanges };
}

/** The card's status and its records change in one transaction, so a decision applies once. */
export function decideProposal(
  services: Services,
  caller: HouseholdCaller,
  id: string,
  decision: ProposalDecision,
): Promise<Proposal> {
  return writeRecords(
    services,
    { householdId: caller.householdId, actorId: caller.id },
    async (writer) => {
      const { proposal, deviceId } = await lockProposal(writer, caller, id);
      const result = await applyDecision(decision, proposal, writer, caller);
      await writer.transaction
        .update(assistantProposals)
        .set(result)
        .where(eq(assistantProposals.id, id));
      await publishHistoryChange(writer.transaction, caller.householdId, deviceId);
      return { id, status: result.status, action: proposal.action };
    },
  );
}
