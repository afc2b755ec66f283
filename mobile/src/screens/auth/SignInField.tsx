import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import type { TextFieldProps } from '../../components/TextField';
import { TextInput } from '../../components/TextInput';
import { colors, radii, sizes, spacing } from '../../theme';

/** A form input for the accent-coloured sign-in page. */
export function SignInField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="hintStrong" color="onAccent">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors.secondaryOnAccent}
        selectionColor={colors.secondaryOnAccent}
        style={[styles.input, style]}
        {...inputProps}
      />
      <ErrorText message={fieldState.error?.message} color="dangerOnAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.inset,
    borderRadius: radii.md,
    color: colors.onAccent,
    backgroundColor: colors.fieldOnAccent,
  },
});
