import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { eventTypes, type EventType } from '@wedding/contract/choices';
import { limits } from '@wedding/contract/limits';
import type { EventDraft } from '../../utils/eventDraft';
import { usualHindiName } from '../../utils/hindiEventNames';
import { Field } from '../forms/Field';
import { FormText } from '../forms/FormControls';
import { ChipChoice } from '../ui/Chips';
import { FormSection } from './FormSection';

const asEdit = { shouldDirty: true, shouldValidate: true };

export function EventNameSection() {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<EventDraft>();
  const type = useWatch({ control, name: 'type' });
  const suggestion = (of: EventType) => (of === 'other' ? '' : t(`eventTypes.${of}`, { lng: 'en' }));

  // A suggestion replaces only an earlier suggestion, never the host's own words.
  function rename(name: string) {
    const before = getValues();
    if (!before.nameHindi || before.nameHindi === usualHindiName(before.name))
      setValue('nameHindi', usualHindiName(name), asEdit);
    setValue('name', name, asEdit);
  }

  function pickType(picked: EventType) {
    const name = getValues('name');
    setValue('type', picked, asEdit);
    if (!name || name === suggestion(type)) rename(suggestion(picked));
  }

  return (
    <FormSection title={t('eventForm.what')}>
      <Field label={t('eventForm.type')}>
        <ChipChoice
          label={t('eventForm.type')}
          choices={eventTypes.map((value) => ({ value, label: t(`eventTypes.${value}`) }))}
          value={type}
          onChange={pickType}
        />
      </Field>
      <FormText control={control} name="name" limit={limits.name} label={t('eventForm.name')} onChangeText={rename} />
      <FormText control={control} name="nameHindi" limit={limits.name} label={t('eventForm.nameHindi')} />
    </FormSection>
  );
}
