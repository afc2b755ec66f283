import { useEffect, useRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { Text } from './Text';
import { TextInput, type TextInputHandle, type TextInputProps } from './TextInput';

const MAX_LINE_COUNT = 5;

interface ComposerInputProps extends TextInputProps {
  value: string;
  ref?: RefObject<TextInputHandle | null>;
}

/** A rounded input that grows with its text. Return submits and leaves the keyboard open. */
export function ComposerInput({ ref, ...props }: ComposerInputProps) {
  const ownRef = useRef<TextInputHandle>(null);
  const inputRef = ref ?? ownRef;
  const isEmpty = props.value === '';

  // iOS can leave sent text in a multiline input, so it is also cleared natively.
  useEffect(() => {
    if (isEmpty) inputRef.current?.clear();
  }, [inputRef, isEmpty]);

  return (
    <View style={styles.field}>
      {/* The hidden copy sets the height, which must also follow dictated text. */}
      <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={[styles.text, styles.hidden]}>
        {`${props.value} `}
      </Text>
      <TextInput
        ref={inputRef}
        multiline
        submitBehavior="submit"
        style={[StyleSheet.absoluteFill, styles.text]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderRadius: sizes.touchTarget / 2, backgroundColor: colors.raised },
  text: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm + spacing.xs,
    paddingBottom: spacing.sm + spacing.xs,
    textAlignVertical: 'top',
  },
  hidden: { opacity: 0 },
});
