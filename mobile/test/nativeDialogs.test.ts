import { Alert } from 'react-native';
import { nativeDialogs } from '../src/services/native/nativeDialogs';

function showDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const answer = nativeDialogs.confirm({
    title: 'Remove?',
    confirmLabel: 'Remove',
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ['Remove', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  const { answer, buttons } = showDialog();
  buttons.find(({ text }) => text === label).onPress();
  expect(await answer).toBe(expected);
});

test('dismissing the dialog on Android resolves to false', async () => {
  const { answer, options } = showDialog();
  options.onDismiss();
  expect(await answer).toBe(false);
});
