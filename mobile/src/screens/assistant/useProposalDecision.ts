import { PROPOSAL_ENDPOINTS, type ProposalDecision } from '@alcove/shared/contract/assistant';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/ApiProvider';
import { showError } from '../../api/showError';
import { useHistoryCache } from './useHistory';

export function useProposalDecision(deviceId: string) {
  const api = useApi();
  const syncClient = useSyncClient();
  const { updateProposal } = useHistoryCache(deviceId);
  return useMutation({
    mutationFn: ({ id, decision }: { id: string; decision: ProposalDecision }) =>
      api.call(PROPOSAL_ENDPOINTS[decision], { params: { id } }),
    async onSuccess(proposal) {
      // The records are pulled first, so that View never opens a screen that lacks them.
      await syncClient.synchronize();
      updateProposal(proposal);
    },
    onError: showError,
  });
}
