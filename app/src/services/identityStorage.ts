import AsyncStorage from '@react-native-async-storage/async-storage';

type Cleaner = (identityPrefix: string) => Promise<void>;
const cleaners: Cleaner[] = [];

/** For what is kept outside AsyncStorage, such as the upload queue's files. */
export const onIdentityForgotten = (cleaner: Cleaner): void => void cleaners.push(cleaner);

/** Wipes every key that starts with the identity. */
export async function forgetIdentity(identityPrefix: string): Promise<void> {
  await Promise.allSettled(cleaners.map((clean) => clean(identityPrefix)));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(identityPrefix)));
}
