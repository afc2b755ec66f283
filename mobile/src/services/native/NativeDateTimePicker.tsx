import PlatformPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../theme';
import type { DateTimePickerProps } from '../services';

// Values are wall-clock text in the household's zone. The picker runs in UTC, so that the phone's
// own zone and its clock changes cannot shift them.
function toPickerOptions({ mode, value }: DateTimePickerProps) {
  const instant = mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`;
  return { mode, value: new Date(instant), timeZoneName: 'UTC' };
}

function fromPickerDate(date: Date, mode: DateTimePickerProps['mode']): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

/** Opens the dialog once. The library's component would reset the selection on every render. */
function AndroidPicker(props: DateTimePickerProps) {
  const [options] = useState(() => toPickerOptions(props));
  const closePicker = useEffectEvent(props.onClose);
  const changeValue = useEffectEvent(props.onChange);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      onDismiss: () => closePicker(),
      onValueChange: (_event, date) => {
        closePicker();
        changeValue(fromPickerDate(date, options.mode));
      },
    });
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options]);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { mode, label, onChange, onClose } = props;
  return (
    <Sheet title={label} onClose={onClose}>
      <PlatformPicker
        {...toPickerOptions(props)}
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

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
  button: { marginHorizontal: spacing.md },
});
