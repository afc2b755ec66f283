import { attachProposals, listProposals } from '@alcove/shared/assistant/replies';
import {
  clearMessagesEndpoint,
  listMessagesEndpoint,
  type AssistantMessage,
  type Proposal,
} from '@alcove/shared/contract/assistant';
import type { ResponseBody } from '@alcove/shared/contract/endpoint';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../api/ApiProvider';
import { showError } from '../../api/showError';

type HistoryData = InfiniteData<ResponseBody<typeof listMessagesEndpoint>>;

function getQueryKey(deviceId: string) {
  return ['assistantHistory', deviceId];
}

/** A load that is under way may have been answered before the latest change, so it is restarted. */
function reloadHistory(queryClient: QueryClient, deviceId: string): void {
  const queryKey = getQueryKey(deviceId);
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

/** Returns the device's messages, newest first. They reload on focus and whenever they change. */
export function useHistory(deviceId: string) {
  const api = useApi();
  const syncClient = useSyncClient();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      syncClient.subscribeToMessages((message) => {
        const hasChanged = message.type === 'assistantHistory' && message.deviceId === deviceId;
        // `ready` follows a reconnection, during which a change may have been missed.
        if (hasChanged || message.type === 'ready') reloadHistory(queryClient, deviceId);
      }),
    [syncClient, queryClient, deviceId],
  );

  return useInfiniteQuery({
    queryKey: getQueryKey(deviceId),
    queryFn: ({ pageParam, signal }) =>
      api.call(listMessagesEndpoint, { query: { deviceId, cursor: pageParam }, signal }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ messages }) => messages),
    subscribed: useIsFocused(),
  });
}

export function useClearHistory(deviceId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.call(clearMessagesEndpoint, { query: { deviceId } }),
    onSuccess: () => queryClient.resetQueries({ queryKey: getQueryKey(deviceId) }),
    onError: showError,
  });
}

/** Writes the server's responses into the loaded history, so that they show without a reload. */
export function useHistoryCache(deviceId: string) {
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(deviceId);

  function updatePages(
    updateMessages: (messages: AssistantMessage[], pageIndex: number) => AssistantMessage[],
  ): void {
    const data = queryClient.setQueryData<HistoryData>(
      queryKey,
      (previous) =>
        previous && {
          ...previous,
          pages: previous.pages.map((page, index) => ({
            ...page,
            messages: updateMessages(page.messages, index),
          })),
        },
    );
    if (!data || queryClient.isFetching({ queryKey }) > 0) reloadHistory(queryClient, deviceId);
  }

  function addMessage(message: AssistantMessage): void {
    updatePages((messages, pageIndex) => [
      ...(pageIndex === 0 ? [message] : []),
      ...messages.filter(({ id }) => id !== message.id),
    ]);
  }

  function updateProposal(updated: Proposal): void {
    updatePages((messages) =>
      messages.map(({ reply, ...message }) => {
        const proposals = listProposals(reply).map((proposal) =>
          proposal.id === updated.id ? updated : proposal,
        );
        return { ...message, reply: attachProposals(reply, proposals) };
      }),
    );
  }

  const getLatestMessage = () =>
    queryClient.getQueryData<HistoryData>(queryKey)?.pages[0]?.messages[0];
  return { addMessage, updateProposal, getLatestMessage };
}
