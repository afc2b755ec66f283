import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';

const BULLET = '•';

/** `authorName` is shown above a message from another member or from the frame. */
export function RequestBubble({ text, authorName }: { text: string; authorName?: string }) {
  return (
    <View style={styles.requestColumn}>
      {authorName ? (
        <Text variant="hint" color="secondary">
          {authorName}
        </Text>
      ) : null}
      <View style={[styles.bubble, styles.request]}>
        <Text selectable variant="callout" color="onAccent">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function ReplyBubble({ children }: { children: ReactNode }) {
  return <View style={[styles.bubble, styles.reply]}>{children}</View>;
}

/** A list entry that wraps stays aligned with its own text. */
export function ReplyLine({ text }: { text: string }) {
  const isListEntry = text.startsWith(BULLET);
  return (
    <View style={styles.line}>
      {isListEntry && (
        <Text aria-hidden variant="callout" color="accent">
          {BULLET}
        </Text>
      )}
      <Text selectable variant="callout" style={styles.lineText}>
        {isListEntry ? text.slice(BULLET.length).trim() : text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  requestColumn: { alignItems: 'flex-end', gap: spacing.xs, marginTop: spacing.md },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.lg,
  },
  line: { flexDirection: 'row', gap: spacing.sm },
  lineText: { flexShrink: 1 },
  request: { borderBottomRightRadius: radii.xs, backgroundColor: colors.accent },
  reply: {
    alignSelf: 'flex-start',
    gap: spacing.xs,
    borderBottomLeftRadius: radii.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
