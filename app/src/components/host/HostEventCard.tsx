import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Tally } from '@wedding/contract/schemas/dashboard';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useLanguage } from '../../i18n';
import { eventName } from '../../i18n/names';
import { dotted } from '../../i18n/scheduleText';
import { invitesIn } from '../../utils/hostProgress';
import { EventSummary, Fact } from '../schedule/EventSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';

export function HostEventCard({ event, tally }: { event: WeddingEvent; tally?: Tally }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { navigate } = useNavigation();
  const name = eventName(event, language);
  const eventId = event.id;
  const invites = tally && invitesIn(tally);
  const audience = dotted(
    t(`events.audience.${event.audience}`),
    invites ? t('dashboard.invites', { count: invites }) : undefined,
  );
  const hasNobody = event.audience === 'selected' && invites === 0;
  const action = (label: string, onPress: () => void) => (
    <Button compact kind="text" className="grow" label={label} spokenLabel={`${label}: ${name}`} onPress={onPress} />
  );

  return (
    <Card flush testID="host-event">
      <Pressable
        role="button"
        onPress={() => navigate('EventEditor', { eventId })}
        className="p-4 pb-3 active:bg-gulalTint"
      >
        <EventSummary
          event={event}
          cue="create-outline"
          pills={hasNobody && <Pill look="warning" label={t('events.nobodyInvited')} />}
        >
          <Fact icon="people-outline" text={audience} />
        </EventSummary>
      </Pressable>
      <View className="flex-row flex-wrap border-t border-line p-1">
        {action(t('events.chooseGuests'), () => navigate('EventGuests', { eventId }))}
        {event.type === 'sangeet' && action(t('events.lineup'), () => navigate('Lineup', { eventId }))}
        {action(t('events.duplicate'), () => navigate('EventEditor', { copyOf: eventId }))}
      </View>
    </Card>
  );
}
