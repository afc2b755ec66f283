import { StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { colors, sizes, spacing } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A screen's main action. Give the content `sizes.floatingClearance` of bottom padding. */
export function FloatingButton({ icon = 'add', ...props }: FloatingButtonProps) {
  const bottom = useBottomInset() + spacing.md;
  return (
    <IconButton
      icon={icon}
      iconSize={sizes.largeIcon}
      color="onAccent"
      style={[styles.button, { bottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.md,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
});
