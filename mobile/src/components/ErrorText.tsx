import { useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, type TextStyle } from 'react-native';
import type { ColorName } from '../theme';
import { Text } from './Text';

interface ErrorTextProps {
  message: string | null | undefined;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

export function ErrorText({ message, color = 'danger', style }: ErrorTextProps) {
  // On a phone, the alert role announces nothing.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="hint" color={color} style={style}>
      {message}
    </Text>
  );
}
