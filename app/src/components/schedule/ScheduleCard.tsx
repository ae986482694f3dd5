import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { EventNews } from '../../hooks/useEventNews';
import type { GuestSchedule } from '../../hooks/useGuestSchedule';
import { useLanguage } from '../../i18n';
import { eventName } from '../../i18n/names';
import { Card } from '../ui/Card';
import { EventPills, MoveNotice } from './EventMarks';
import { EventSummary } from './EventSummary';
import { RsvpControl } from './RsvpControl';

interface Props {
  event: WeddingEvent;
  schedule: GuestSchedule;
  news: EventNews;
}

export function ScheduleCard({ event, schedule, news }: Props) {
  const navigation = useNavigation();
  const language = useLanguage();
  const name = eventName(event, language);
  return (
    <View role="group" aria-label={name}>
      <Card className="gap-3">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          className="active:opacity-60"
        >
          <EventSummary
            event={event}
            cue="chevron-forward"
            pills={<EventPills event={event} news={news} now={schedule.now} />}
          />
        </Pressable>
        <MoveNotice event={event} news={news} />
        <RsvpControl event={event} schedule={schedule} />
      </Card>
    </View>
  );
}
