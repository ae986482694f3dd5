import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Txt } from '../ui/Txt';

export function Wordmark({ large }: { large?: boolean }) {
  const { t } = useTranslation();
  const variant = large ? 'title' : 'wordmark';
  // Like a logo, it keeps its size under large text, which leaves the room to what must be read.
  const fontSize = (large ? 30 : 20) * Math.min(1, useWindowDimensions().width / 380);
  const size = { fontSize, lineHeight: fontSize * 1.4 };
  return (
    <Txt variant={variant} allowFontScaling={false} style={size}>
      {t('common.brandFirst')}{' '}
      <Txt variant={variant} tone="accent" allowFontScaling={false} style={size}>
        {t('common.brandSecond')}
      </Txt>
    </Txt>
  );
}
