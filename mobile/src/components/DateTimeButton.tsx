import { parseTimeOfDay } from '@alcove/shared/calendar/timeZones';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { formatDate, formatTime } from '../locales/formatting';
import { useServices, type DateTimePickerProps } from '../services/services';
import { colors, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Fits "10:00 AM", so that the buttons of adjacent rows align. */
const TIME_BUTTON_WIDTH = 92;

interface DateTimeButtonProps extends Omit<DateTimePickerProps, 'onClose'> {
  disabled?: boolean;
  isInvalid?: boolean;
}

/** Shows a date or a time, and opens the platform's picker for it. */
export function DateTimeButton({ disabled, isInvalid, ...pickerProps }: DateTimeButtonProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { mode, label, value } = pickerProps;
  const currentYear = useToday().slice(0, 4);
  const dateStyle = value.startsWith(currentYear) ? 'short' : 'withYear';
  const text = mode === 'date' ? formatDate(value, dateStyle) : formatTime(parseTimeOfDay(value));

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        disabled={disabled}
        onPress={openPicker}
        style={[styles.button, mode === 'time' && styles.time]}
      >
        <Text variant="callout" color={isInvalid ? 'danger' : 'text'} centered>
          {text}
        </Text>
      </Touchable>
      {isOpen && <DateTimePicker {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  time: { minWidth: TIME_BUTTON_WIDTH },
});
