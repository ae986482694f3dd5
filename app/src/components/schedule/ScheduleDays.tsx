import { memo, useDeferredValue, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useEventNews } from '../../hooks/useEventNews';
import type { GuestSchedule } from '../../hooks/useGuestSchedule';
import { useLanguage } from '../../i18n';
import { daysBetween, formatDay } from '../../i18n/dates';
import { groupByDay, openingDay } from '../../utils/guestSchedule';
import { Pill } from '../ui/Pill';
import { Txt } from '../ui/Txt';
import { ScheduleCard } from './ScheduleCard';

interface Props {
  schedule: GuestSchedule;
  /** Scrolled once, to where today starts. */
  scroll: RefObject<ScrollView | null>;
}

const Days = memo(function Days({ schedule, scroll }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const news = useEventNews(schedule);
  const { events, today, now } = schedule;
  const dayToOpen = useRef(openingDay(events, today, now));

  return groupByDay(events).map(([day, eventsOfDay], index) => (
    <View
      key={day}
      className="gap-2.5 pt-1"
      onLayout={({ nativeEvent }) => {
        if (day !== dayToOpen.current) return;
        dayToOpen.current = undefined;
        if (index > 0) scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
      }}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Txt variant="strong" role="heading" aria-level={2} className="max-w-full">
          {formatDay(day, 'long', language)}
        </Txt>
        {day === today && <Pill look="solid" label={t('schedule.today')} />}
        {daysBetween(today, day) === 1 && <Pill label={t('schedule.tomorrow')} />}
      </View>
      {eventsOfDay.map((event) => (
        <ScheduleCard key={event.id} event={event} schedule={schedule} news={news} />
      ))}
    </View>
  ));
});

/** Redrawing every card, as the clock ticks or an answer is saved, gives way to the next tap. */
export function ScheduleDays({ schedule, scroll }: Props) {
  return <Days schedule={useDeferredValue(schedule)} scroll={scroll} />;
}
