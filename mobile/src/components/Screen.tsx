import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { sizes, spacing } from '../theme';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  hasFloatingButton?: boolean;
  /** The space to keep between the focused field and the keyboard. */
  bottomOffset?: number;
}

/** A padded, scrolling page that keeps the focused field above the keyboard. */
export function Screen({ hasFloatingButton, ...props }: ScreenProps) {
  const paddingBottom =
    useBottomInset() + (hasFloatingButton ? sizes.floatingClearance : spacing.xl);
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.floatingClearance}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
});
