import { View } from 'react-native';
import { countMeals } from '@wedding/contract/rules/rsvp';
import type { Meals } from '@wedding/contract/schemas/rsvps';
import type { MealChoice } from '@wedding/contract/schemas/weddings';
import { useLanguage } from '../../i18n';
import { mealName } from '../../i18n/names';
import { Stepper } from '../ui/Stepper';
import { Txt } from '../ui/Txt';

interface Props {
  choices: MealChoice[];
  headcount: number;
  meals: Meals;
  onChange: (meals: Meals) => void;
}

/** Shares a party among the wedding's meal choices. Some people may be left without one. */
export function MealSplit({ choices, headcount, meals, onChange }: Props) {
  const language = useLanguage();
  // A choice that the hosts have removed no longer holds anyone's place.
  const offered = Object.fromEntries(choices.map(({ id }) => [id, meals[id] ?? 0]));
  const undecided = headcount - countMeals(offered);
  const change = (id: string, people: number) =>
    onChange(Object.fromEntries(Object.entries({ ...offered, [id]: people }).filter(([, count]) => count > 0)));

  return (
    <View className="gap-2">
      {choices.map((choice) => {
        const name = mealName(choice, language);
        const people = offered[choice.id] ?? 0;
        return (
          <View key={choice.id} className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Txt className="max-w-full">{name}</Txt>
            <Stepper
              label={name}
              value={people}
              min={0}
              max={people + undecided}
              onChange={(count) => change(choice.id, count)}
            />
          </View>
        );
      })}
    </View>
  );
}
