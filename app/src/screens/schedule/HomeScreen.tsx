import { useGuestView } from '../../api/wedding';
import { Screen } from '../../components/layout/Screen';
import { HomeGreeting } from '../../components/schedule/HomeGreeting';
import { HomeReminders } from '../../components/schedule/HomeReminders';
import { HomeTiles } from '../../components/schedule/HomeTiles';
import { MyQrButton } from '../../components/schedule/MyQrButton';
import { NextUpCard } from '../../components/schedule/NextUpCard';
import { useReplyFlow } from '../../components/schedule/useReplyFlow';
import { Loaded } from '../../components/ui/States';
import { LatestAnnouncement } from '../../components/updates/LatestAnnouncement';
import { useGuestSchedule } from '../../hooks/useGuestSchedule';

export function HomeScreen() {
  const view = useGuestView().data;
  const query = useGuestSchedule();
  const reply = useReplyFlow(query.data);
  return (
    <Screen right={<MyQrButton />} onRefresh={query.refetch}>
      {view && <HomeGreeting view={view} />}
      <Loaded query={query}>
        {(schedule) => (
          <>
            <NextUpCard schedule={schedule} />
            <HomeReminders schedule={schedule} onReply={reply.open} />
            <LatestAnnouncement />
            <HomeTiles wedding={schedule.wedding} />
          </>
        )}
      </Loaded>
      {reply.dialog}
    </Screen>
  );
}
