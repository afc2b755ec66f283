import { Switch } from 'react-native';
import { colors } from '../theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'leading'> {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...rowProps }: SwitchRowProps) {
  const control = (
    <Switch
      accessibilityLabel={rowProps.label}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={colors.text}
      trackColor={{ false: colors.control, true: colors.accent }}
      // react-native-web reads this prop instead of `thumbColor` while the switch is on.
      {...{ activeThumbColor: colors.text }}
    />
  );
  return <Row {...rowProps} trailing={control} />;
}
