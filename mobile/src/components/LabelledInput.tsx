import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface LabelledInputProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

/** An input for a `FormGroup`, with its label above it and its error beneath it. */
export function LabelledInput({ label, errorMessage, ...inputProps }: LabelledInputProps) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="hint" color="secondary">
        {label}
      </Text>
      <TextInput aria-label={label} style={styles.input} {...inputProps} />
      <ErrorText message={errorMessage} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.inset, paddingTop: spacing.sm + spacing.xxs },
  input: { marginTop: -spacing.xs, paddingHorizontal: 0 },
  error: { paddingBottom: spacing.sm },
});
