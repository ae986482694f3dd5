import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import type { GuestSchedule } from '../../hooks/useGuestSchedule';
import { useLanguage } from '../../i18n';
import { daysBetween, formatClock, formatDateRange, formatMoment } from '../../i18n/dates';
import { eventName } from '../../i18n/names';
import { dotted } from '../../i18n/scheduleText';
import { nowAndNext, timeUntil } from '../../utils/guestSchedule';
import { Txt } from '../ui/Txt';
import { HeroCard } from './HeroCard';

function Headline({ above, title, below }: { above?: string; title: string; below: string }) {
  return (
    <>
      {above && (
        <Txt variant="secondary" tone="light">
          {above}
        </Txt>
      )}
      <Txt variant={useCramped() ? 'heading' : 'title'} tone="light">
        {title}
      </Txt>
      <Txt variant="secondary" tone="light">
        {below}
      </Txt>
    </>
  );
}

function Countdown({ to, now }: { to: string; now: number }) {
  const { t } = useTranslation();
  const left = timeUntil(to, now);
  return (
    <View role="timer" className="mt-3 flex-row flex-wrap gap-2">
      {(['days', 'hours', 'minutes'] as const).map((unit) => (
        <View key={unit} className="min-w-16 items-center rounded-card bg-ink/30 px-2 py-1.5">
          <Txt variant="figure" tone="light">
            {String(left[unit]).padStart(2, '0')}
          </Txt>
          <Txt variant="caption" tone="light">
            {t(`home.${unit}`, { count: left[unit] })}
          </Txt>
        </View>
      ))}
    </View>
  );
}

/** The top of Home: the next event before the wedding, the present one during it, and thanks after it. */
export function NextUpCard({ schedule: { events, wedding, now, today } }: { schedule: GuestSchedule }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { happening, next } = nowAndNext(events, now);
  const zoned = (time: string) => `${time} ${wedding.timeZoneLabel}`;

  if (happening) {
    const format = daysBetween(today, happening.endsAt) > 1 ? formatMoment : formatClock;
    const until = t('home.until', { time: zoned(format(happening.endsAt, language)) });
    return (
      <HeroCard onPress={() => navigation.navigate('EventDetail', { eventId: happening.id })}>
        <View className="mb-1 flex-row items-center gap-2 self-start rounded-full bg-surface px-3 py-0.5">
          <View className="h-2 w-2 rounded-full bg-success" />
          <Txt variant="tag" tone="success" className="shrink">
            {t('home.happening')}
          </Txt>
        </View>
        <Headline title={eventName(happening, language)} below={dotted(until, happening.venue)} />
        {next && (
          <Txt variant="secondary" tone="light" className="mt-3 rounded-card bg-ink/30 px-3 py-2">
            {dotted(t('home.upNext', { name: eventName(next, language) }), formatMoment(next.startsAt, language))}
          </Txt>
        )}
      </HeroCard>
    );
  }
  if (next) {
    const when = zoned(formatMoment(next.startsAt, language));
    return (
      <HeroCard onPress={() => navigation.navigate('EventDetail', { eventId: next.id })}>
        <Headline above={t('home.next')} title={eventName(next, language)} below={dotted(when, next.venue)} />
        <Countdown to={next.startsAt} now={now} />
      </HeroCard>
    );
  }
  return events.length > 0 || today > wedding.endDate ? (
    <HeroCard onPress={() => navigation.navigate('GuestTabs', { screen: 'Moments' })}>
      <Headline title={t('home.thanks')} below={t('home.thanksMore')} />
    </HeroCard>
  ) : (
    <HeroCard onPress={() => navigation.navigate('GuestTabs', { screen: 'Schedule' })}>
      <Headline
        above={t('home.saveTheDate')}
        title={formatDateRange(wedding.startDate, wedding.endDate, 'long', language)}
        below={t('schedule.empty')}
      />
    </HeroCard>
  );
}
