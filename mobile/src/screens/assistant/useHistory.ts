import {
  clearMessagesEndpoint,
  listMessagesEndpoint,
  type AssistantMessage,
  type Proposal,
} from '@alcove/shared/contract/assistant';
import type { ResponseBody } from '@alcove/shared/contract/endpoint';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useApi } from '../../api/ApiProvider';
import { showError } from '../../api/showError';

type HistoryData = InfiniteData<ResponseBody<typeof listMessagesEndpoint>>;

function getQueryKey(deviceId: string) {
  return ['assistantHistory', deviceId];
}

/** Returns the device's messages, newest first. They reload whenever the screen regains focus. */
export function useHistory(deviceId: string) {
  const api = useApi();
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
    // A load that is under way may have been answered before this change, so it is restarted.
    if (!data || queryClient.isFetching({ queryKey }) > 0) {
      void queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    }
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
        const proposals = reply.proposals.map((proposal) =>
          proposal.id === updated.id ? updated : proposal,
        );
        return { ...message, reply: { ...reply, proposals } };
      }),
    );
  }

  const getLatestMessage = () =>
    queryClient.getQueryData<HistoryData>(queryKey)?.pages[0]?.messages[0];
  return { addMessage, updateProposal, getLatestMessage };
}
