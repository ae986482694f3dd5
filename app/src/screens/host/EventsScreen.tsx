import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useDashboard } from '../../api/dashboard';
import { useEvents, useHostedWedding } from '../../api/wedding';
import { HostEventCard } from '../../components/host/HostEventCard';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { RoundButton } from '../../components/ui/RoundButton';
import { SectionTitle } from '../../components/ui/Rows';
import { EmptyState, Loaded } from '../../components/ui/States';
import { useLanguage } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { groupByDay } from '../../utils/guestSchedule';

export default function EventsScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { navigate } = useNavigation();
  const query = useEvents();
  const zone = useHostedWedding().data?.timeZoneLabel;
  const tallies = useDashboard().data?.events;
  const add = { label: t('events.add'), onPress: () => navigate('EventEditor') };

  return (
    <Screen
      title={t('tabs.Events')}
      count={query.data?.length || undefined}
      subtitle={zone && t('time.venueTime', { zone })}
      right={<RoundButton icon="add" {...add} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(events) =>
          events.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              message={t('events.empty')}
              action={{ ...add, label: t('events.addFirst') }}
            />
          ) : (
            <>
              {groupByDay(events).map(([day, eventsOfDay]) => (
                <Fragment key={day}>
                  <SectionTitle>{formatDay(day, 'long', language)}</SectionTitle>
                  {eventsOfDay.map((event) => (
                    <HostEventCard
                      key={event.id}
                      event={event}
                      tally={tallies?.find(({ eventId }) => eventId === event.id)}
                    />
                  ))}
                </Fragment>
              ))}
              <Button kind="outline" icon="add" {...add} label={t('events.addAnother')} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
