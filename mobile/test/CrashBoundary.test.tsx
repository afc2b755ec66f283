import { fireEvent, render, screen } from '@testing-library/react-native';
import '../src/locales/i18n';
import { CrashBoundary } from '../src/components/CrashBoundary';
import { Text } from '../src/components/Text';
import { ServicesContext } from '../src/services/services';

test('a rendering error is reported, and Try again mounts the screen again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = { recordError: jest.fn() };
  const error = new Error('render failed');
  const Content = jest.fn(() => {
    throw error;
  });
  render(
    <ServicesContext value={{ crashReporter }}>
      <CrashBoundary>
        <Content />
      </CrashBoundary>
    </ServicesContext>,
  );
  expect(crashReporter.recordError).toHaveBeenCalledWith(error);

  Content.mockImplementation(() => <Text>Devices</Text>);
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Devices')).toBeOnTheScreen();
});
