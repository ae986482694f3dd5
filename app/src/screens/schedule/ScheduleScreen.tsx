import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useCalendarFile } from '../../api/calendar';
import { Screen } from '../../components/layout/Screen';
import { HostNote } from '../../components/schedule/HostNote';
import { ScheduleDays } from '../../components/schedule/ScheduleDays';
import { useReplyFlow } from '../../components/schedule/useReplyFlow';
import { Button } from '../../components/ui/Button';
import { RoundButton } from '../../components/ui/RoundButton';
import { EmptyState, Loaded } from '../../components/ui/States';
import { useGuestSchedule } from '../../hooks/useGuestSchedule';
import { dotted } from '../../i18n/scheduleText';
import { notify, notifyFailure } from '../../store/feedback';

function AddAllToCalendar() {
  const { t } = useTranslation();
  const file = useCalendarFile();
  const add = () => file.mutateAsync().then(() => notify(t('addToCalendar.openIt')), notifyFailure);
  return (
    <RoundButton
      icon="calendar-number-outline"
      label={t('addToCalendar.all')}
      disabled={file.isPending}
      onPress={add}
    />
  );
}

export function ScheduleScreen() {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const query = useGuestSchedule();
  const reply = useReplyFlow(query.data);
  const { events = [], waiting = [], wedding } = query.data ?? {};
  const hasEvents = events.length > 0;

  const progress = t('schedule.progress', { answered: events.filter(({ rsvp }) => rsvp).length, total: events.length });
  // It stays after the last answer, so that the card under the guest's finger doesn't jump.
  const action = hasEvents && (
    <Button
      kind="outline"
      compact
      className="!rounded-full px-4"
      icon="checkmark-done"
      label={t(waiting.length > 0 ? 'rsvp.attendAll' : 'rsvp.myAnswers')}
      onPress={reply.open}
    />
  );

  return (
    <Screen
      title={t('tabs.Schedule')}
      subtitle={hasEvents ? dotted(t('time.venueTime', { zone: wedding?.timeZoneLabel }), progress) : undefined}
      titleAction={action}
      right={hasEvents && <AddAllToCalendar />}
      footer={reply.footer}
      onRefresh={query.refetch}
      scrollRef={scroll}
    >
      <Loaded query={query}>
        {(schedule) =>
          hasEvents ? (
            <>
              <ScheduleDays schedule={schedule} scroll={scroll} />
              <HostNote note={schedule.guest.note} />
            </>
          ) : (
            <EmptyState icon="calendar-outline" message={t('schedule.empty')} />
          )
        }
      </Loaded>
      {reply.dialog}
    </Screen>
  );
}
