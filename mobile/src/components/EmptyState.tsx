import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ARCH = { width: 88, height: 104, iconSize: 36 };
const MAX_TEXT_WIDTH = 320;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show: empty, locked or failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.arch}>
        <Icon name={icon} color="accent" size={ARCH.iconSize} />
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text variant="callout" color="secondary" centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  arch: {
    width: ARCH.width,
    height: ARCH.height,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radii.sm,
    borderTopLeftRadius: ARCH.width / 2,
    borderTopRightRadius: ARCH.width / 2,
    backgroundColor: colors.accentWash,
  },
  message: { maxWidth: MAX_TEXT_WIDTH },
  actions: { minWidth: '60%', maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});
