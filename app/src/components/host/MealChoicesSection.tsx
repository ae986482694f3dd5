import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@wedding/contract/limits';
import type { MealChoice } from '@wedding/contract/schemas/weddings';
import { randomId } from '../../services/randomId';
import { FormText } from '../forms/FormControls';
import { Button } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';
import { FormSection } from './FormSection';

export function MealChoicesSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ mealChoices: MealChoice[] }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'mealChoices' });
  return (
    <FormSection title={t('weddingForm.meals')} hint={t('weddingForm.mealsHint')}>
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row items-start gap-2">
          <View className="flex-1">
            <FormText
              control={control}
              name={`mealChoices.${index}.name`}
              limit={limits.mealName}
              label={t('weddingForm.meal', { number: index + 1 })}
            />
          </View>
          <View className="mt-[1.875rem]">
            <RoundButton
              icon="close"
              label={t('weddingForm.removeMeal', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {fields.length < limits.mealChoices && (
        <Button
          compact
          kind="outline"
          icon="add"
          label={t('weddingForm.addMeal')}
          onPress={() => append({ id: randomId(), name: '' })}
        />
      )}
    </FormSection>
  );
}
