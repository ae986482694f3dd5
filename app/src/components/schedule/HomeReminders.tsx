import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEventNews } from '../../hooks/useEventNews';
import type { GuestSchedule } from '../../hooks/useGuestSchedule';
import { useLanguage } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { eventName } from '../../i18n/names';
import { describeMoved, dotted } from '../../i18n/scheduleText';
import { palette } from '../../theme/tokens';
import { nowAndNext } from '../../utils/guestSchedule';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/IconDisc';
import { RowCard } from './RowCard';

/** What has moved, and what still needs a reply. */
export function HomeReminders({ schedule, onReply }: { schedule: GuestSchedule; onReply: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const news = useEventNews(schedule);
  const { events, waiting, wedding, today, now } = schedule;

  function replyHint() {
    const added = waiting.filter(news.isAdded).map((event) => eventName(event, language));
    if (added.length > 0) return t('rsvp.newlyAdded', { names: added.join(', ') });
    if (!wedding.replyBy) return t('rsvp.replySoon');
    const date = formatDay(wedding.replyBy, 'date', language);
    return t(today > wedding.replyBy ? 'rsvp.replyLate' : 'rsvp.replyBy', { date });
  }

  return (
    <>
      {events.map((event) => {
        const move = news.moveOf(event);
        return (
          move && (
            <RowCard
              key={event.id}
              leading={<IconDisc icon="swap-horizontal" color={palette.warning} tint={palette.warningTint} />}
              title={dotted(eventName(event, language), t(`eventChange.${move.what}`))}
              description={t('eventChange.now', { value: describeMoved(move.what, event, language) })}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
            />
          )
        );
      })}
      {waiting.length > 0 ? (
        <RowCard
          icon="mail-open-outline"
          title={t('rsvp.waiting', { count: waiting.length })}
          description={replyHint()}
          onPress={() => navigation.navigate('GuestTabs', { screen: 'Schedule' })}
        >
          <Button compact icon="checkmark-done" label={t('rsvp.attendAll')} onPress={onReply} />
        </RowCard>
      ) : (
        nowAndNext(events, now).next && (
          <RowCard
            leading={<IconDisc icon="checkmark-done" color={palette.success} tint={palette.successTint} />}
            title={t('rsvp.allAnswered')}
            description={t('rsvp.seeAnswers')}
            onPress={onReply}
          />
        )
      )}
    </>
  );
}
