import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwakeUntil } from '../src/services/native/keepAwakeUntil';

jest.mock('expo-keep-awake');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('the screen stays on during a transfer', async () => {
  void keepAwakeUntil(new Promise(() => undefined));
  await jest.runAllTimersAsync();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('the screen may lock after a failed transfer', async () => {
  await expect(keepAwakeUntil(Promise.reject(new Error('offline')))).rejects.toThrow('offline');
  await jest.runAllTimersAsync();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('a transfer succeeds when the screen cannot be kept on', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('no activity'));
  expect(await keepAwakeUntil(Promise.resolve('sent'))).toBe('sent');
});
