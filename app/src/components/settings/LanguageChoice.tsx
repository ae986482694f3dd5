import { useTranslation } from 'react-i18next';
import { languages } from '@wedding/contract/choices';
import { pickLanguage, useLanguage } from '../../i18n';
import { Card } from '../ui/Card';
import { ChipChoice } from '../ui/Chips';
import { Txt } from '../ui/Txt';

export function LanguageChoice() {
  const { t } = useTranslation();
  const choices = languages.map((value) => ({ value, label: t(`languages.${value}`) }));
  return (
    <Card className="gap-2">
      <Txt variant="strong">{t('settings.language')}</Txt>
      <ChipChoice label={t('settings.language')} choices={choices} value={useLanguage()} onChange={pickLanguage} />
    </Card>
  );
}
