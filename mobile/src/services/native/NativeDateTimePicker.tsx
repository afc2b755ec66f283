import PlatformPicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../theme';
import type { DateTimePickerProps } from '../services';

// Values are wall-clock text in the household's zone. The picker runs in UTC, so that the phone's
// own zone and its clock changes cannot shift them.
function toPickerDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function fromPickerDate(date: Date, mode: DateTimePickerProps['mode']): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { mode, label, onChange, onClose } = props;
  const pickerProps = { mode, value: toPickerDate(props), timeZoneName: 'UTC' };

  if (Platform.OS === 'android') {
    return (
      <PlatformPicker
        {...pickerProps}
        onDismiss={onClose}
        onValueChange={(_event, date) => {
          onClose();
          onChange(fromPickerDate(date, mode));
        }}
      />
    );
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <PlatformPicker
        {...pickerProps}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_event, date) => onChange(fromPickerDate(date, mode))}
        style={styles.picker}
      />
      <Button label={t('done')} onPress={onClose} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
  button: { marginHorizontal: spacing.md },
});
