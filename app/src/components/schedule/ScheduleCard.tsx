import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useCramped } from '../../hooks/useCramped';
import type { EventNews } from '../../hooks/useEventNews';
import type { GuestSchedule } from '../../hooks/useGuestSchedule';
import { useLanguage } from '../../i18n';
import { formatTimeSpan } from '../../i18n/dates';
import { eventName } from '../../i18n/names';
import { palette } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { EventDisc } from '../ui/IconDisc';
import { Txt } from '../ui/Txt';
import { EventPills, MoveNotice } from './EventMarks';
import { RsvpControl } from './RsvpControl';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={15} />
      <Txt variant="secondary" className="flex-1">
        {text}
      </Txt>
    </View>
  );
}

interface Props {
  event: WeddingEvent;
  schedule: GuestSchedule;
  news: EventNews;
}

export function ScheduleCard({ event, schedule, news }: Props) {
  const navigation = useNavigation();
  const language = useLanguage();
  const cramped = useCramped();
  const name = eventName(event, language);
  return (
    <View role="group" aria-label={name}>
      <Card className="gap-3">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          className="flex-row gap-3 active:opacity-60"
        >
          {!cramped && <EventDisc type={event.type} />}
          <View className="flex-1 gap-0.5">
            <View className="flex-row items-center gap-1">
              <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
                <Txt variant="section" className="max-w-full">
                  {name}
                </Txt>
                <EventPills event={event} news={news} now={schedule.now} />
              </View>
              <Icon name="chevron-forward" color={palette.muted} />
            </View>
            <Fact icon="time-outline" text={formatTimeSpan(event, language)} />
            <Fact icon="location-outline" text={event.venue} />
            <Fact icon="shirt-outline" text={event.dressCode} />
          </View>
        </Pressable>
        <MoveNotice event={event} news={news} />
        <RsvpControl event={event} schedule={schedule} />
      </Card>
    </View>
  );
}
