import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { Screen } from '../../components/layout/Screen';
import { EventBanner } from '../../components/schedule/EventBanner';
import { EventFacts } from '../../components/schedule/EventFacts';
import { EventPills, MoveNotice } from '../../components/schedule/EventMarks';
import { RowCard } from '../../components/schedule/RowCard';
import { RsvpControl } from '../../components/schedule/RsvpControl';
import { useReplyFlow } from '../../components/schedule/useReplyFlow';
import { Card } from '../../components/ui/Card';
import { EmptyState, Loaded } from '../../components/ui/States';
import { Txt } from '../../components/ui/Txt';
import { GuestLineup } from '../../components/weddingDay/GuestLineup';
import { useEventNews } from '../../hooks/useEventNews';
import { useGuestSchedule, type GuestSchedule } from '../../hooks/useGuestSchedule';
import type { ScreenProps } from '../../navigation/types';
import { phaseOf } from '../../utils/guestSchedule';

function EventInFull({ event, schedule }: { event: WeddingEvent; schedule: GuestSchedule }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const news = useEventNews(schedule);
  const zone = schedule.wedding.timeZoneLabel;
  // A change counts as seen once the guest leaves this screen.
  const markSeen = useEffectEvent(() => news.markSeen(event));
  useEffect(() => () => markSeen(), []);

  return (
    <>
      <EventBanner event={event} zone={zone}>
        <EventPills event={event} news={news} now={schedule.now} />
      </EventBanner>
      <MoveNotice event={event} news={news} />
      <Card className="gap-3">
        <Txt variant="section" role="heading" aria-level={2}>
          {t(phaseOf(event, schedule.now) === 'upcoming' ? 'rsvp.question' : 'rsvp.yourAnswer')}
        </Txt>
        <RsvpControl event={event} schedule={schedule} />
      </Card>
      <RowCard
        icon="qr-code-outline"
        title={t('myQr.title')}
        description={t('eventDetail.showAtDoor')}
        onPress={() => navigate('MyQr')}
      />
      <EventFacts event={event} zone={zone} />
      <GuestLineup event={event} />
    </>
  );
}

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const query = useGuestSchedule();
  const reply = useReplyFlow(query.data);
  const toSchedule = {
    label: t('eventDetail.seeSchedule'),
    onPress: () => navigation.popTo('GuestTabs', { screen: 'Schedule' }),
  };
  return (
    <Screen footer={reply.footer} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(schedule) => {
          const event = schedule.events.find(({ id }) => id === route.params.eventId);
          return event ? (
            <EventInFull key={event.id} event={event} schedule={schedule} />
          ) : (
            <EmptyState icon="calendar-outline" message={t('eventDetail.gone')} action={toSchedule} />
          );
        }}
      </Loaded>
      {reply.dialog}
    </Screen>
  );
}
