import i18next from 'i18next';
import { defaultMealChoices, type Language } from '@wedding/contract/choices';
import type { MealChoice } from '@wedding/contract/schemas/weddings';

export { cityName, coupleNames, eventName } from '@wedding/contract/rules/names';

export function mealName({ id, name }: MealChoice, language: Language): string {
  const known = defaultMealChoices.find((choice) => choice.id === id && choice.name === name);
  return known ? i18next.t(`meals.${known.id}`, { lng: language }) : name;
}
