import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

/** A message that has no reply yet. It keeps its id when resent, so it is stored only once. */
export interface UnansweredMessage {
  id: string;
  text: string;
  request: AbortController;
  /** Why no reply came. Undefined while waiting. */
  failure?: string;
}

/** The query cache holds the messages, so they outlive the screen but not the session. */
export function useUnansweredMessages(deviceId: string) {
  const queryClient = useQueryClient();
  const queryKey = ['unansweredMessages', deviceId];
  const { data: unansweredMessages = [] } = useQuery<UnansweredMessage[]>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });

  function replaceUnanswered(id: string, ...replacement: UnansweredMessage[]): void {
    queryClient.setQueryData<UnansweredMessage[]>(queryKey, (messages = []) => [
      ...messages.filter((message) => message.id !== id),
      ...replacement,
    ]);
  }

  return { unansweredMessages, replaceUnanswered };
}
