import { getLocales } from 'expo-localization';

/** Two-letter codes, the favourite first. */
export const phoneLanguages = (): (string | null)[] => getLocales().map(({ languageCode }) => languageCode);
