import { PROPOSAL_ENDPOINTS, type ProposalDecision } from '@alcove/shared/contract/assistant';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useApi } from '../../api/ApiProvider';
import { showError } from '../../api/showError';
import { useHistoryCache } from './useHistory';

const MUTATION_KEY = ['proposalDecision'];

interface DecisionRequest {
  id: string;
  decision: ProposalDecision;
}

/** Whether a decision on the card `id` is under way, by a button or by a spoken answer. */
export function useIsDeciding(id: string): boolean {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as DecisionRequest).id,
  }).includes(id);
}

export function useProposalDecision(deviceId: string) {
  const api = useApi();
  const syncClient = useSyncClient();
  const { updateProposal } = useHistoryCache(deviceId);
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ id, decision }: DecisionRequest) =>
      api.call(PROPOSAL_ENDPOINTS[decision], { params: { id } }),
    async onSuccess(proposal) {
      // The records are pulled first, so that View never opens a screen that lacks them.
      await syncClient.synchronize();
      updateProposal(proposal);
    },
    onError: showError,
  });
}
