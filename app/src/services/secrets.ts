import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, for uploads and messages in the background; never copied to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name: string): string | null => SecureStore.getItem(name, options);
export const writeSecret = (name: string, value: string): void => SecureStore.setItem(name, value, options);
