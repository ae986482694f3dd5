import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { eventTypes, type EventType, type Language } from '@wedding/contract/choices';
import { limits } from '@wedding/contract/limits';
import type { EventDraft } from '../../utils/eventDraft';
import { Field } from '../forms/Field';
import { FormText } from '../forms/FormControls';
import { ChipChoice } from '../ui/Chips';
import { FormSection } from './FormSection';

const asEdit = { shouldDirty: true, shouldValidate: true };

export function EventNameSection() {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<EventDraft>();
  const type = useWatch({ control, name: 'type' });
  const suggestion = (of: EventType, lng: Language) => (of === 'other' ? '' : t(`eventTypes.${of}`, { lng }));

  /** A suggestion replaces only an earlier suggestion, never the host's own words. */
  function pickType(picked: EventType) {
    const { name, nameHindi } = getValues();
    setValue('type', picked, asEdit);
    if (name && name !== suggestion(type, 'en')) return;
    setValue('name', suggestion(picked, 'en'), asEdit);
    if (!nameHindi || nameHindi === suggestion(type, 'hi')) setValue('nameHindi', suggestion(picked, 'hi'), asEdit);
  }

  /** A suggested Hindi name would no longer say the same as the new name. */
  function rename(name: string) {
    if (getValues('name') === suggestion(type, 'en') && getValues('nameHindi') === suggestion(type, 'hi'))
      setValue('nameHindi', '', asEdit);
    setValue('name', name, asEdit);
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
