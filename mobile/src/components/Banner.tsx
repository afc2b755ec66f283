import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { backgroundColor: colors.raised, iconColor: 'secondary' },
  warning: { backgroundColor: colors.accentWash, iconColor: 'accent' },
  danger: { backgroundColor: colors.dangerWash, iconColor: 'danger' },
} as const;

export interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, icon, tone = 'neutral', action, style }: BannerProps) {
  const { backgroundColor, iconColor } = TONES[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor }, style]}>
      {icon && <Icon name={icon} color={iconColor} />}
      <Text variant="callout" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.inset,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.rim,
  },
  message: { flex: 1, paddingVertical: spacing.sm + spacing.xxs },
  action: { maxWidth: '45%', marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
});
