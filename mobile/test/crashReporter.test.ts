import { ApiError } from '@alcove/shared/contract/errors';
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { inspect } from 'node:util';
import { createCrashReporter } from '../src/services/native/crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
  setUserId: jest.fn().mockRejectedValue(new Error('unreachable')),
}));

const enablePromiseRejectionTracker = jest.fn();
globalThis.HermesInternal = { enablePromiseRejectionTracker };

const getReportedError = () => jest.mocked(recordError).mock.calls[0][1];

afterEach(() => jest.clearAllMocks());

test('a build without Firebase files never starts Crashlytics', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  createCrashReporter().setUserId('user');
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test.each([
  ['TypeError', new TypeError('cannot parse "Dentist"\n  at Dentist (3pm)')],
  ['Error', new Error('failed', { cause: 'Dentist' })],
  ['ApiError not_found', new ApiError(404, 'not_found', 'Dentist', { title: 'Dentist' })],
  ['thrown string', 'Dentist'],
])("reports %s without the user's text", (expectedMessage, error) => {
  createCrashReporter().recordError(error);

  expect(getReportedError().message).toBe(expectedMessage);
  expect(inspect(getReportedError(), { showHidden: true })).not.toContain('Dentist');
});

test('keeps the stack frames', () => {
  const createParserError = () => new Error('failed');
  createCrashReporter().recordError(createParserError());
  expect(getReportedError().stack).toContain('createParserError');
});

test("redacts an uncaught error before the library's handler receives it", () => {
  const libraryHandler = jest.fn();
  ErrorUtils.setGlobalHandler(libraryHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('Dentist'), true);

  expect(libraryHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});

test('reports an unhandled rejection', () => {
  createCrashReporter();
  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, new SyntaxError('Dentist'));
  expect(getReportedError().message).toBe('SyntaxError');
});

test('sets the user id at sign-in and clears it at sign-out', () => {
  const reporter = createCrashReporter();
  reporter.setUserId('user');
  reporter.setUserId(null);
  expect(jest.mocked(setUserId).mock.calls.map(([, userId]) => userId)).toEqual(['user', '']);
});
