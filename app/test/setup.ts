import { startTranslations } from '../src/i18n';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://wedding.example';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual<typeof import('node:crypto')>('crypto').randomUUID }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    ...jest.requireActual<object>('expo-secure-store'),
    getItem: jest.fn((key: string) => keychain.get(key) ?? null),
    setItem: jest.fn((key: string, value: string) => void keychain.set(key, value)),
  };
});

beforeAll(() => startTranslations());
