import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { languages, type Language } from '@wedding/contract/choices';
import { phoneLanguages } from '../services/phoneLanguages';
import { showLanguage } from '../services/startPlatform';
import { firstText } from './firstText';

const storageKey = 'language';
const isLanguage = (code: unknown): code is Language => languages.some((language) => language === code);

void i18next.use(initReactI18next).init({
  lng: phoneLanguages().find(isLanguage) ?? 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});
i18next.on('languageChanged', showLanguage);

export function addText(text: Record<Language, object[]>): void {
  for (const language of languages) {
    for (const file of text[language]) i18next.addResourceBundle(language, 'translation', file, true);
  }
}
addText(firstText);

/** The language follows the phone until the user picks one. */
export async function startTranslations(): Promise<void> {
  const picked = await AsyncStorage.getItem(storageKey);
  await i18next.changeLanguage(isLanguage(picked) ? picked : i18next.language);
}

export async function pickLanguage(language: Language): Promise<void> {
  await Promise.all([i18next.changeLanguage(language), AsyncStorage.setItem(storageKey, language)]);
}

export const useLanguage = (): Language => useTranslation().i18n.language as Language;
