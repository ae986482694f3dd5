import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GuestView } from '@wedding/contract/schemas/sessions';
import { useLanguage } from '../../i18n';
import { formatDateRange } from '../../i18n/dates';
import { cityName } from '../../i18n/names';
import { dotted } from '../../i18n/scheduleText';
import { palette } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import { CoupleNames } from './CoupleNames';

export function HomeGreeting({ view: { guest, wedding } }: { view: GuestView }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = formatDateRange(wedding.startDate, wedding.endDate, 'short', language);
  return (
    <View>
      <Txt variant="secondary" className="text-center">
        {t('home.greeting', { name: guest.name })}
      </Txt>
      <CoupleNames wedding={wedding} color={palette.sindoor} inset={20} className="text-center" />
      <Txt variant="secondary" className="text-center">
        {/* Without a title of its own, the wedding's title is the couple's names. */}
        {dotted(wedding.hasOwnTitle && wedding.title, dates.replace(/ /g, '\u00a0'), cityName(wedding, language))}
      </Txt>
    </View>
  );
}
