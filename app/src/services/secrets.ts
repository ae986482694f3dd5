import * as SecureStore from 'expo-secure-store';
import { reportCrash } from './crashReports';

// Readable while the phone is locked, for uploads and messages in the background; never copied to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Some Android keystores throw on every use. The app must still start there, and a sign-in last until it closes. */
function withKeystore<Result>(access: () => Result): Result | null {
  try {
    return access();
  } catch (error) {
    reportCrash(error as Error);
    return null;
  }
}

export const readSecret = (name: string): string | null => withKeystore(() => SecureStore.getItem(name, options));

export const writeSecret = (name: string, value: string): void =>
  void withKeystore(() => SecureStore.setItem(name, value, options));
