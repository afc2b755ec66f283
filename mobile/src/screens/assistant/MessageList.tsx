import { EXAMPLE_MESSAGES } from '@alcove/shared/assistant/examples';
import type { AssistantMessage, AssistantReply } from '@alcove/shared/contract/assistant';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { useSessionStore } from '../../store/sessionStore';
import { colors, spacing } from '../../theme';
import { MessageRow } from './MessageRow';
import { UnansweredRow } from './UnansweredRow';
import { useHistory } from './useHistory';
import type { MessageSender } from './useMessageSender';

/** Beyond this distance from the latest message, a button leads back to it. */
const JUMP_THRESHOLD = 300;

interface MessageListProps {
  deviceId: string;
  sender: MessageSender;
  onChoose: (text: string) => void;
  onDecide: () => void;
}

/** Choices that come with cards expire when the cards are decided. */
function listCurrentChoices({ choices, proposedAction }: AssistantReply): string[] {
  return proposedAction?.cards.every(({ status }) => status !== 'open') ? [] : choices;
}

export function MessageList({ deviceId, sender, onChoose, onDecide }: MessageListProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const {
    data: messages = [],
    error,
    isPending,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useHistory(deviceId);
  const userId = useSessionStore(({ session }) => session?.user.id);
  const listRef = useRef<FlatList<AssistantMessage>>(null);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const { isWaiting } = sender;
  // A reload can deliver a reply before its own response does, or although that response was lost.
  const unansweredMessages = sender.unansweredMessages.filter(
    ({ id }) => !messages.some((message) => message.id === id),
  );

  useEffect(() => {
    if (isWaiting) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isWaiting]);

  const renderChoice = (text: string) => (
    <Chip key={text} label={text} style={styles.choice} onPress={() => onChoose(text)} />
  );

  if (messages.length + unansweredMessages.length === 0) {
    if (isPending) return <ListSkeleton />;
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return (
      <EmptyState icon="sparkles-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
        {EXAMPLE_MESSAGES.map(renderChoice)}
      </EmptyState>
    );
  }

  const [latest] = messages;
  const choices =
    latest && latest.authorId === userId && unansweredMessages.length === 0
      ? listCurrentChoices(latest.reply)
      : [];
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        role="log"
        aria-label={t('history')}
        data={messages}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            previousCreatedAt={messages[index + 1]?.createdAt}
            deviceId={deviceId}
            onDecide={onDecide}
          />
        )}
        ListHeaderComponent={
          <View>
            {choices.length > 0 && (
              <View style={styles.choices}>{[...new Set(choices)].map(renderChoice)}</View>
            )}
            {unansweredMessages.map((message) => (
              <UnansweredRow key={message.id} message={message} sender={sender} />
            ))}
          </View>
        }
        ListFooterComponent={
          isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.secondary} />
          ) : null
        }
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        onScroll={({ nativeEvent }) =>
          setIsScrolledAway(nativeEvent.contentOffset.y > JUMP_THRESHOLD)
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledAway && (
        <IconButton
          icon="arrow-down"
          label={t('showLatest')}
          style={styles.jump}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.inset },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  choice: { justifyContent: 'center' },
  jump: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.rim,
    backgroundColor: colors.raised,
  },
});
