import i18next from 'i18next';
import { defaultMealChoices, type Language } from '@wedding/contract/choices';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { MealChoice, Wedding } from '@wedding/contract/schemas/weddings';

/** The host's Hindi spelling, where there is one and Hindi is wanted. */
const spelled = (name: string, hindi: string, language: Language) => (language === 'hi' && hindi) || name;

type Couple = Pick<Wedding, 'partnerA' | 'partnerB' | 'partnerAHindi' | 'partnerBHindi'>;

/** "Meera & Kabir", or "मीरा संग कबीर" when both names have a Hindi spelling. */
export function coupleNames({ partnerA, partnerB, partnerAHindi, partnerBHindi }: Couple, language: Language): string {
  return language === 'hi' && partnerAHindi && partnerBHindi
    ? i18next.t('common.couple', { a: partnerAHindi, b: partnerBHindi, lng: language })
    : i18next.t('common.couple', { a: partnerA, b: partnerB, lng: 'en' });
}

export const cityName = ({ city, cityHindi }: Pick<Wedding, 'city' | 'cityHindi'>, language: Language): string =>
  spelled(city, cityHindi, language);

export const eventName = ({ name, nameHindi }: Pick<WeddingEvent, 'name' | 'nameHindi'>, language: Language): string =>
  spelled(name, nameHindi, language);

export function mealName({ id, name }: MealChoice, language: Language): string {
  const known = defaultMealChoices.find((choice) => choice.id === id && choice.name === name);
  return known ? i18next.t(`meals.${known.id}`, { lng: language }) : name;
}
