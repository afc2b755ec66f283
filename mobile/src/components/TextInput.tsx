import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { colors, maxFontScale, sizes, typography } from '../theme';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

export function TextInput({ style, ...props }: TextInputProps) {
  return (
    <NativeTextInput
      autoCapitalize="sentences"
      keyboardAppearance="dark"
      maxFontSizeMultiplier={maxFontScale.flowing}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    color: colors.text,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
