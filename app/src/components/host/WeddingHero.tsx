import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Dashboard } from '@wedding/contract/schemas/dashboard';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useGuestShortcuts } from '../../hooks/useGuestShortcuts';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import { daysBetween, formatDateRange, venueDayAt } from '../../i18n/dates';
import { cityName } from '../../i18n/names';
import { dotted } from '../../i18n/scheduleText';
import { palette } from '../../theme/tokens';
import { CoupleNames } from '../schedule/CoupleNames';
import { HeroCard } from '../schedule/HeroCard';
import { Txt } from '../ui/Txt';

export function WeddingHero({ wedding, dashboard }: { wedding: Wedding; dashboard: Dashboard }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { navigate } = useNavigation();
  const { showGuests } = useGuestShortcuts();
  const { startDate, endDate } = wedding;
  const today = venueDayAt(useNow(60_000), dashboard.serverTime);
  const place = cityName(wedding, language);

  function stage() {
    if (today < startDate) return t('dashboard.daysToGo', { count: daysBetween(today, startDate) });
    if (today > endDate) return t('dashboard.justMarried');
    return t('dashboard.dayOf', { day: daysBetween(startDate, today) + 1, days: daysBetween(startDate, endDate) + 1 });
  }
  const figures = [
    ['invites', dashboard.guestCount, () => showGuests({})],
    ['peopleInvited', dashboard.peopleInvited, () => showGuests({})],
    ['events', dashboard.events.length, () => navigate('HostTabs', { screen: 'Events' })],
  ] as const;

  return (
    <HeroCard>
      <View>
        <Txt variant="label" tone="light">
          {stage()}
        </Txt>
        <CoupleNames wedding={wedding} color={palette.gold} inset={40} />
        <Txt variant="secondary" tone="light">
          {dotted(formatDateRange(startDate, endDate, 'long', language), place)}
        </Txt>
      </View>
      <View className="mt-3 flex-row flex-wrap gap-2">
        {figures.map(([unit, count, onPress]) => (
          <Pressable
            key={unit}
            role="button"
            aria-label={`${count} ${t(`dashboard.unit.${unit}`, { count })}`}
            onPress={onPress}
            className="min-w-16 max-w-full grow items-center rounded-card bg-ink/25 p-2 active:bg-ink/50"
          >
            <Txt variant="figure" tone="light">
              {count}
            </Txt>
            <Txt variant="caption" tone="light">
              {t(`dashboard.unit.${unit}`, { count })}
            </Txt>
          </Pressable>
        ))}
      </View>
    </HeroCard>
  );
}
