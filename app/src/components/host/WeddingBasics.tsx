import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import type { NewWedding } from '@wedding/contract/schemas/weddings';
import { FormSwitch, FormText } from '../forms/FormControls';
import { FormDate } from '../forms/FormDate';
import { FormTimeZone } from '../forms/FormTimeZone';
import { FieldPair, FormSection } from './FormSection';

// The fields that creating and editing a wedding share. Each stands inside a FormScreen.

export type WeddingBasics = { [Field in keyof NewWedding]-?: NonNullable<NewWedding[Field]> };

export function CoupleSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<WeddingBasics>();
  const name = { control, limit: limits.name, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <FormSection title={t('weddingForm.couple')}>
      <FieldPair>
        <FormText {...name} name="partnerA" label={t('weddingForm.partnerA')} />
        <FormText {...name} name="partnerB" label={t('weddingForm.partnerB')} />
      </FieldPair>
      <FormText
        control={control}
        name="title"
        limit={limits.title}
        label={t('weddingForm.title')}
        hint={t('weddingForm.titleHint')}
      />
    </FormSection>
  );
}

export function DatesSection({ zoneHint, children }: { zoneHint: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<WeddingBasics>();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const shared = { control, marked: { startDate, endDate } };
  return (
    <FormSection title={t('weddingForm.when')}>
      <FormDate
        {...shared}
        name="startDate"
        label={t('weddingForm.startDate')}
        onPicked={(day) => endDate < day && setValue('endDate', day, { shouldDirty: true, shouldValidate: true })}
      />
      <FormDate {...shared} name="endDate" label={t('weddingForm.endDate')} />
      <FormTimeZone control={control} name="timeZone" label={t('weddingForm.timeZone')} hint={zoneHint} />
      {children}
    </FormSection>
  );
}

export function ModerationSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<WeddingBasics>();
  const isOn = useWatch({ control, name: 'moderationOn' });
  return (
    <FormSection title={t('weddingForm.photos')}>
      <FormSwitch
        control={control}
        name="moderationOn"
        label={t('weddingForm.moderation')}
        hint={t(isOn ? 'weddingForm.moderationOnHint' : 'weddingForm.moderationOffHint')}
      />
    </FormSection>
  );
}
