import { listProposals } from '@alcove/shared/assistant/replies';
import type { AssistantMessage } from '@alcove/shared/contract/assistant';
import { useRecord } from '@alcove/shared/react/syncHooks';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSessionStore } from '../../store/sessionStore';
import { spacing } from '../../theme';
import { ReplyBubble, ReplyLine, RequestBubble } from './Bubble';
import { DateSeparator } from './DateSeparator';
import { ProposalCard } from './ProposalCard';

interface MessageRowProps {
  message: AssistantMessage;
  previousCreatedAt: string | undefined;
  deviceId: string;
  onDecide: () => void;
}

export const MessageRow = memo(function MessageRow({
  message: { authorId, text, reply, createdAt },
  previousCreatedAt,
  ...cardProps
}: MessageRowProps) {
  const isOwn = useSessionStore(({ session }) => session?.user.id === authorId);
  const member = useRecord('member', authorId);
  const device = useRecord('device', authorId);
  const proposals = listProposals(reply);
  // The first lines only read the cards aloud.
  const lines = reply.text.split('\n').slice(proposals.length);

  return (
    <View style={styles.row}>
      <DateSeparator createdAt={createdAt} previousCreatedAt={previousCreatedAt} />
      <RequestBubble
        text={text}
        authorName={isOwn ? undefined : (member?.displayName ?? device?.name)}
      />
      {proposals.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} {...cardProps} />
      ))}
      {lines.length > 0 && (
        <ReplyBubble>
          {lines.map((line, index) => (
            <ReplyLine key={index} text={line} />
          ))}
        </ReplyBubble>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { gap: spacing.sm } });
