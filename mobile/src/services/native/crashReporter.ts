import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services';
import { redactError } from './redactError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }): void;
};

const DISABLED_REPORTER: CrashReporter = {
  recordError: console.error,
  setUserId: () => undefined,
};

/** Also starts reporting uncaught errors and unhandled rejections. */
export function createCrashReporter(): CrashReporter {
  // A build without Firebase's configuration files has no Firebase app.
  if (getApps().length === 0) return DISABLED_REPORTER;
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return DISABLED_REPORTER;

  const reporter: CrashReporter = {
    recordError: (error) => recordError(crashlytics, redactError(error)),
    setUserId: (userId) => void setUserId(crashlytics, userId ?? '').catch(() => undefined),
  };

  // `getCrashlytics` has installed the library's handler, which would upload the message.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
  // The library only tracks the `promise` package, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => reporter.recordError(error),
  });
  return reporter;
}
