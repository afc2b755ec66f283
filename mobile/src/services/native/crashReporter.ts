import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services';

export function createCrashReporter(): CrashReporter {
  return {
    recordError: (error) => {
      if (error instanceof Error) recordError(getCrashlytics(), error);
    },
    setUserId: (userId) => void setUserId(getCrashlytics(), userId ?? ''),
  };
}
