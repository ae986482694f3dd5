import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Tally } from '@wedding/contract/schemas/dashboard';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useCramped } from '../../hooks/useCramped';
import { useLanguage } from '../../i18n';
import { formatTimeSpan } from '../../i18n/dates';
import { eventName } from '../../i18n/names';
import { palette } from '../../theme/tokens';
import { invitesIn } from '../../utils/hostProgress';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { EventDisc } from '../ui/IconDisc';
import { Pill } from '../ui/Pill';
import { Txt } from '../ui/Txt';

export function HostEventCard({ event, tally }: { event: WeddingEvent; tally?: Tally }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { navigate } = useNavigation();
  const cramped = useCramped();
  const name = eventName(event, language);
  const eventId = event.id;
  const invites = tally && invitesIn(tally);
  const audience = [t(`events.audience.${event.audience}`), invites && t('dashboard.invites', { count: invites })];
  const facts: [IconName, string][] = [
    ['time-outline', formatTimeSpan(event, language)],
    ['location-outline', event.venue],
    ['shirt-outline', event.dressCode],
    ['people-outline', audience.filter(Boolean).join(' · ')],
  ];
  const action = (label: string, onPress: () => void) => (
    <Button compact kind="text" className="grow" label={label} spokenLabel={`${label}: ${name}`} onPress={onPress} />
  );

  return (
    <Card flush testID="host-event">
      <Pressable
        role="button"
        onPress={() => navigate('EventEditor', { eventId })}
        className="flex-row items-start gap-3 p-4 pb-3 active:bg-gulalTint"
      >
        {!cramped && <EventDisc type={event.type} />}
        <View className="flex-1 items-start gap-1">
          <Txt variant="section" className="max-w-full">
            {name}
          </Txt>
          {facts.map(([icon, fact]) =>
            fact ? (
              <View key={icon} className="flex-row items-center gap-2 self-stretch">
                <Icon name={icon} size={16} />
                <Txt variant="secondary" className="flex-1">
                  {fact}
                </Txt>
              </View>
            ) : null,
          )}
          {event.audience === 'selected' && invites === 0 && <Pill look="warning" label={t('events.nobodyInvited')} />}
        </View>
        <Icon name="create-outline" color={palette.muted} />
      </Pressable>
      <View className="flex-row flex-wrap border-t border-line p-1">
        {action(t('events.chooseGuests'), () => navigate('EventGuests', { eventId }))}
        {event.type === 'sangeet' && action(t('events.lineup'), () => navigate('Lineup', { eventId }))}
        {action(t('events.duplicate'), () => navigate('EventEditor', { copyOf: eventId }))}
      </View>
    </Card>
  );
}
