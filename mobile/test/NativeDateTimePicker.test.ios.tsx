import PlatformPicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../src/locales/i18n';
import { NativeDateTimePicker } from '../src/services/native/NativeDateTimePicker';

test.each([
  ['date', '2027-03-13', '2027-03-14'],
  ['time', '09:00', '02:30'],
] as const)('the %s picker reports wall-clock text', (mode, value, expected) => {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker
      mode={mode}
      label="Starts"
      value={value}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  fireEvent(
    screen.UNSAFE_getByType(PlatformPicker),
    'valueChange',
    {},
    new Date('2027-03-14T02:30Z'),
  );

  expect(onChange).toHaveBeenCalledWith(expected);
});
