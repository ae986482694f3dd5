import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { withoutSecrets } from '../utils/withoutSecrets';

function startCrashlytics(): (error: Error) => void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a build without Firebase must never load it
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const crashlytics = getCrashlytics();
  // Crashlytics has just taken over uncaught errors, which it would send as they are.
  const sendUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendUncaught(withoutSecrets(error), isFatal));
  return (error) => recordError(crashlytics, withoutSecrets(error));
}

/** Does nothing in a build without Firebase's service files. */
export const reportCrash: (error: Error) => void = Constants.expoConfig?.extra?.hasFirebase
  ? startCrashlytics()
  : () => undefined;
