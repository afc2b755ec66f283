import type { StyleProp, TextStyle } from 'react-native';
import type { ColorName } from '../theme';
import { Text } from './Text';

interface ErrorTextProps {
  message: string | null | undefined;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

export function ErrorText({ message, color = 'danger', style }: ErrorTextProps) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="hint" color={color} style={style}>
      {message}
    </Text>
  );
}
