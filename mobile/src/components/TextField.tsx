import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { LabelledInput } from './LabelledInput';
import type { TextInputProps } from './TextInput';

export interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

/** A `LabelledInput` that is bound to a form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <LabelledInput
      ref={ref}
      errorMessage={error?.message}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
