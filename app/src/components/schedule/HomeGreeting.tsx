import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GuestView } from '@wedding/contract/schemas/sessions';
import { useLanguage } from '../../i18n';
import { formatDateRange } from '../../i18n/dates';
import { cityName, coupleNames } from '../../i18n/names';
import { dotted } from '../../i18n/scheduleText';
import { Txt } from '../ui/Txt';

const longNames = 22;

export function HomeGreeting({ view: { guest, wedding } }: { view: GuestView }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const couple = coupleNames(wedding, language);
  // The names are large already: under large text they would only break in the middle.
  const size = couple.length > longNames ? { fontSize: 28, lineHeight: 40 } : { fontSize: 38, lineHeight: 54 };
  const dates = formatDateRange(wedding.startDate, wedding.endDate, 'short', language);
  return (
    <View>
      <Txt variant="secondary" className="text-center">
        {t('home.greeting', { name: guest.name })}
      </Txt>
      <Txt
        variant="couple"
        tone="accent"
        role="heading"
        aria-level={1}
        allowFontScaling={false}
        style={size}
        className="text-center"
      >
        {couple}
      </Txt>
      <Txt variant="secondary" className="text-center">
        {/* Without a title of its own, the wedding's title is the couple's names. */}
        {dotted(wedding.hasOwnTitle && wedding.title, dates.replace(/ /g, '\u00a0'), cityName(wedding, language))}
      </Txt>
    </View>
  );
}
