import { useTranslation } from 'react-i18next';
import { Txt } from '../ui/Txt';

export function Wordmark({ large }: { large?: boolean }) {
  const { t } = useTranslation();
  const variant = large ? 'title' : 'wordmark';
  // Like a logo, it keeps its size under large text, which leaves the room to what must be read.
  const size = large ? { fontSize: 30, lineHeight: 42 } : { fontSize: 20, lineHeight: 28 };
  return (
    <Txt variant={variant} allowFontScaling={false} style={size}>
      {t('common.brandFirst')}{' '}
      <Txt variant={variant} tone="accent" allowFontScaling={false} style={size}>
        {t('common.brandSecond')}
      </Txt>
    </Txt>
  );
}
