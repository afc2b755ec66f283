import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme';

/** Lies along the bottom edge of the photo that it follows. */
export function CaptionOverlay({ text, isCompact }: { text?: string; isCompact?: boolean }) {
  if (!text) return null;
  return isCompact ? (
    <Text variant="blockTitle" scaling="fixed" numberOfLines={1} style={styles.overlay}>
      {text}
    </Text>
  ) : (
    <Text variant="bodyStrong" centered style={[styles.overlay, styles.large]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.xs,
    backgroundColor: colors.scrim,
  },
  large: { padding: spacing.inset },
});
