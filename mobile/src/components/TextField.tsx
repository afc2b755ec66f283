import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

/** A labelled form input for a `FormGroup`, with its validation error beneath it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="hint" color="secondary">
        {label}
      </Text>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={styles.input}
        {...inputProps}
      />
      <ErrorText message={error?.message} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.inset, paddingTop: spacing.sm + spacing.xxs },
  input: { marginTop: -spacing.xs, paddingHorizontal: 0 },
  error: { paddingBottom: spacing.sm },
});
