import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { NativeDateTimePicker } from '../src/services/native/NativeDateTimePicker';

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker({ onChange = jest.fn(), onClose = jest.fn() } = {}) {
  return (
    <NativeDateTimePicker mode="time" label="Starts" value="09:00" {...{ onChange, onClose }} />
  );
}

beforeEach(() => jest.clearAllMocks());

test('rendering again does not reopen the dialog, which would reset its selection', () => {
  render(createPicker());
  screen.rerender(createPicker());
  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the latest onChange receives wall-clock text', () => {
  const onChange = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({ onChange }));

  openDialog.mock.lastCall[0].onValueChange({}, new Date('2027-03-14T02:30Z'));

  expect(onChange).toHaveBeenCalledWith('02:30');
});

test('dismissing the dialog closes the picker', () => {
  const onClose = jest.fn();
  render(createPicker({ onClose }));
  openDialog.mock.lastCall[0].onDismiss();
  expect(onClose).toHaveBeenCalled();
});
