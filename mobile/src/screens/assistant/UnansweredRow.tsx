import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { colors, spacing } from '../../theme';
import { ReplyBubble, RequestBubble } from './Bubble';
import type { MessageSender } from './useMessageSender';
import type { UnansweredMessage } from './useUnansweredMessages';

export function UnansweredRow({
  message,
  sender,
}: {
  message: UnansweredMessage;
  sender: MessageSender;
}) {
  const { t } = useTranslation('assistant');
  return (
    <View style={styles.row}>
      <RequestBubble text={message.text} />
      {message.failure ? (
        <View style={styles.failure}>
          <Banner
            tone="danger"
            message={message.failure}
            action={{ label: t('resend'), onPress: () => sender.resendMessage(message) }}
            style={styles.banner}
          />
          <IconButton
            icon="close"
            color="secondary"
            label={t('discard')}
            onPress={() => sender.discardMessage(message)}
          />
        </View>
      ) : (
        <ReplyBubble>
          <ActivityIndicator aria-label={t('thinking')} color={colors.secondary} />
        </ReplyBubble>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  failure: { flexDirection: 'row', alignItems: 'center' },
  banner: { flex: 1 },
});
