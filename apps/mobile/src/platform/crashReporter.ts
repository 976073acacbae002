import type {CrashReporter} from '@counterfoil/client/platform';
import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';

/** Returns a Crashlytics reporter, or one that does nothing in a build without Firebase configuration. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) {
    return {recordError: () => {}, setUserId: () => {}};
  }
  // This call also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return {
    recordError: error => recordError(crashlytics, error),
    setUserId: userId => void setUserId(crashlytics, userId ?? ''),
  };
}
