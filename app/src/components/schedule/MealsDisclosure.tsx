import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { describeMeals } from '../../i18n/scheduleText';
import { palette } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { MealSplit } from './MealSplit';

/** The meal split, folded to one line so that it never stands in the way of an answer. */
export function MealsDisclosure(split: ComponentProps<typeof MealSplit>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  if (split.choices.length === 0) return null;
  return (
    <View className="gap-2 border-t border-line pt-2">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <Icon name="restaurant-outline" />
        <View className="flex-1">
          <Txt variant="label">{t('rsvp.meals')}</Txt>
          <Txt variant="secondary">{describeMeals(split.meals, split.choices, language) || t('rsvp.mealsHint')}</Txt>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color={palette.muted} />
      </Pressable>
      {open && <MealSplit {...split} />}
    </View>
  );
}
