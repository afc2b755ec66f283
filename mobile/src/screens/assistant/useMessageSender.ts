import { listProposals } from '@alcove/shared/assistant/replies';
import { parseSpokenDecision } from '@alcove/shared/assistant/spokenDecision';
import { sendMessageEndpoint } from '@alcove/shared/contract/assistant';
import { useSyncClient } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { openPaywallForError, useApi } from '../../api/ApiProvider';
import { describeError } from '../../api/describeError';
import { localeSettings } from '../../locales/formatting';
import { useSessionStore } from '../../store/sessionStore';
import { dismissToast } from '../../store/toastStore';
import { useHistoryCache } from './useHistory';
import { useProposalDecision } from './useProposalDecision';
import { useUnansweredMessages, type UnansweredMessage } from './useUnansweredMessages';

/** Longer than the server ever waits for a language model. */
const REPLY_TIMEOUT_MS = 65_000;

export interface SpokenResponse {
  text: string;
  expectsAnswer?: boolean;
}

export type MessageSender = ReturnType<typeof useMessageSender>;

export function useMessageSender(deviceId: string) {
  const { t } = useTranslation(['assistant', 'proposals']);
  const api = useApi();
  const { createId } = useSyncClient();
  const userId = useSessionStore(({ session }) => session?.user.id);
  const history = useHistoryCache(deviceId);
  const { mutateAsync: decideProposal } = useProposalDecision(deviceId);
  const { unansweredMessages, replaceUnanswered } = useUnansweredMessages(deviceId);

  async function sendMessage(text: string, id = createId()): Promise<SpokenResponse> {
    // A toast would cover the buttons of the reply's card.
    dismissToast();
    const request = new AbortController();
    replaceUnanswered(id, { id, text, request });
    try {
      const { closedProposals, ...message } = await api.call(sendMessageEndpoint, {
        body: { id, deviceId, text, ...localeSettings },
        signal: request.signal,
        timeoutMs: REPLY_TIMEOUT_MS,
      });
      history.addMessage(message);
      closedProposals.forEach(history.updateProposal);
      replaceUnanswered(id);
      return {
        text: message.reply.text,
        expectsAnswer: ['proposal', 'clarify'].includes(message.reply.kind),
      };
    } catch (error) {
      const failure = request.signal.aborted ? t('stopped') : describeError(error);
      replaceUnanswered(id, { id, text, request, failure });
      openPaywallForError(error);
      return { text: failure };
    }
  }

  /** "Yes" or "cancel" decides the open cards of the user's latest message. Other text is sent. */
  async function submitText(text: string): Promise<SpokenResponse> {
    const decision = parseSpokenDecision(text);
    const latest = history.getLatestMessage();
    const openProposals = latest
      ? listProposals(latest.reply).filter(({ status }) => status === 'open')
      : [];
    if (!decision || latest?.authorId !== userId || openProposals.length === 0)
      return sendMessage(text);
    try {
      const proposals = await Promise.all(
        openProposals.map(({ id }) => decideProposal({ id, decision })),
      );
      const outcomes = proposals.flatMap(({ status }) =>
        status === 'open' ? [] : t(`proposals:${status}`),
      );
      return { text: [...new Set(outcomes)].join('. ') };
    } catch (error) {
      return { text: describeError(error) };
    }
  }

  return {
    unansweredMessages,
    isWaiting: unansweredMessages.some(({ failure }) => !failure),
    submitText,
    resendMessage: ({ text, id }: UnansweredMessage) => void sendMessage(text, id),
    discardMessage: ({ id }: UnansweredMessage) => replaceUnanswered(id),
    stopWaiting: () => unansweredMessages.forEach(({ request }) => request.abort()),
  };
}
