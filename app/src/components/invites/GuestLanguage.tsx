import { useTranslation } from 'react-i18next';
import { languages, type Language } from '@wedding/contract/choices';
import { useUpdateGuest } from '../../api/guests';
import { notifyFailure } from '../../store/feedback';
import { Field } from '../forms/Field';
import { ChipChoice } from '../ui/Chips';

interface Props {
  guestId: string;
  language: Language;
  weddingLanguage: Language;
}

export function GuestLanguage({ guestId, language, weddingLanguage }: Props) {
  const { t } = useTranslation();
  const update = useUpdateGuest();
  const label = t('sending.guestLanguage');
  const choose = (chosen: Language) =>
    update.mutate(
      { guestId, change: { language: chosen === weddingLanguage ? null : chosen } },
      { onError: notifyFailure },
    );
  return (
    <Field label={label}>
      <ChipChoice
        label={label}
        choices={languages.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={language}
        onChange={choose}
      />
    </Field>
  );
}
