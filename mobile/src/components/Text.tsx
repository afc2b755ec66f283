import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, maxFontScale, typography, type ColorName } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
  scaling?: keyof typeof maxFontScale;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  scaling = 'flowing',
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale[scaling]}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
