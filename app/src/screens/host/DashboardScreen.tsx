import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '@wedding/contract/schemas/dashboard';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useDashboard } from '../../api/dashboard';
import { useEvents, useHostedWedding } from '../../api/wedding';
import { EventTallyCard } from '../../components/host/EventTallyCard';
import { InviteProgress } from '../../components/host/InviteProgress';
import { NextStep } from '../../components/host/NextStep';
import { WaitingTiles } from '../../components/host/WaitingTiles';
import { WeddingHero } from '../../components/host/WeddingHero';
import { Screen } from '../../components/layout/Screen';
import { Unhurried } from '../../components/layout/Unhurried';
import { DepartureNotices } from '../../components/moments/DepartureNotices';
import { Button } from '../../components/ui/Button';
import { RoundButton } from '../../components/ui/RoundButton';
import { SectionTitle } from '../../components/ui/Rows';
import { Loaded } from '../../components/ui/States';
import { useGuestShortcuts } from '../../hooks/useGuestShortcuts';
import { allQueries } from '../../utils/allQueries';
import { isWorthReminding } from '../../utils/hostProgress';

function Overview({ wedding, events, dashboard }: { wedding: Wedding; events: WeddingEvent[]; dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { showGuests, sendToAll } = useGuestShortcuts();
  const hasGuests = dashboard.guestCount > 0;
  return (
    <>
      <WeddingHero wedding={wedding} dashboard={dashboard} />
      <DepartureNotices />
      <NextStep wedding={wedding} dashboard={dashboard} />
      {hasGuests && (
        <InviteProgress
          counts={dashboard.invites}
          onSendNext={() => sendToAll('invite')}
          onPickStatus={(inviteStatus) => showGuests({ inviteStatus })}
        >
          {isWorthReminding(dashboard, events) && (
            <Button
              compact
              kind="outline"
              icon="notifications-outline"
              className="mb-2"
              label={t('dashboard.remind')}
              onPress={() => sendToAll('remind')}
            />
          )}
        </InviteProgress>
      )}
      <WaitingTiles dashboard={dashboard} />
      {hasGuests && events.length > 0 && <SectionTitle>{t('dashboard.replies')}</SectionTitle>}
      <Unhurried>
        {hasGuests &&
          events.map((event) => {
            const tally = dashboard.events.find(({ eventId }) => eventId === event.id);
            return (
              tally && <EventTallyCard key={event.id} event={event} tally={tally} mealChoices={wedding.mealChoices} />
            );
          })}
      </Unhurried>
    </>
  );
}

export default function DashboardScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const overview = allQueries({ wedding: useHostedWedding(), events: useEvents(), dashboard: useDashboard() });
  return (
    <Screen
      onRefresh={overview.refetch}
      left={
        <RoundButton icon="swap-horizontal-outline" label={t('more.Weddings')} onPress={() => navigate('Weddings')} />
      }
      right={
        <RoundButton
          icon="create-outline"
          label={t('more.WeddingDetails')}
          onPress={() => navigate('WeddingDetails')}
        />
      }
    >
      <Loaded query={overview}>{(data) => <Overview {...data} />}</Loaded>
    </Screen>
  );
}
