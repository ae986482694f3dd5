import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useGuests } from '../../api/guests';
import { useEvents } from '../../api/wedding';
import { FormSubmit } from '../../components/forms/FormControls';
import { FilterBar } from '../../components/guests/FilterBar';
import { GuestList } from '../../components/guests/GuestList';
import { NoGuests } from '../../components/guests/NoGuests';
import { NoMatch } from '../../components/guests/NoMatch';
import { TickShown } from '../../components/guests/TickShown';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, Loaded } from '../../components/ui/States';
import { useInvitationChange } from '../../hooks/useInvitationChange';
import { useServerForm } from '../../hooks/useServerForm';
import { useLanguage } from '../../i18n';
import { eventName } from '../../i18n/names';
import type { ScreenProps } from '../../navigation/types';
import { notify } from '../../store/feedback';
import type { GuestFilter } from '../../store/guestFilter';
import { filterGuests } from '../../utils/filterGuests';

/** Ticks that differ from what is saved, by guest id. Only these are sent, so a co-host's changes stand. */
type Draft = { ticks: Record<string, boolean> };

interface Props {
  event: WeddingEvent;
  events: WeddingEvent[];
  guests: Guest[];
  onRefresh: () => Promise<unknown>;
}

function EventGuests({ event, events, guests, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitations = useInvitationChange();
  const [filter, setFilter] = useState<GuestFilter>({});
  const shown = useMemo(() => filterGuests(guests, filter), [guests, filter]);
  const onlyThisEvent = useMemo(() => [event], [event]);

  const form = useServerForm<Draft>({
    initial: { ticks: {} },
    async save({ ticks }) {
      const ticked = (invited: boolean) => guests.filter(({ id }) => ticks[id] === invited);
      if (!(await invitations.agreesToLeaveOut(event, ticked(false)))) return false;
      await invitations.save(event, ticked(true), true);
      await invitations.save(event, ticked(false), false);
    },
    onSaved() {
      notify(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control, getValues, setValue } = form;
  const ticks = useWatch({ control, name: 'ticks' });
  const invitedIds = useMemo(
    () => new Set(guests.filter(({ id, eventIds }) => ticks[id] ?? eventIds.includes(event.id)).map(({ id }) => id)),
    [guests, ticks, event.id],
  );

  const tick = useCallback(
    (some: readonly Guest[], invited: boolean) => {
      const next = { ...getValues('ticks') };
      for (const { id, eventIds } of some) {
        if (eventIds.includes(event.id) === invited) delete next[id];
        else next[id] = invited;
      }
      setValue('ticks', next, { shouldDirty: true });
    },
    [event.id, getValues, setValue],
  );
  const toggle = useCallback(
    (guest: Guest) => tick([guest], !(getValues('ticks')[guest.id] ?? guest.eventIds.includes(event.id))),
    [event.id, getValues, tick],
  );

  return (
    <Screen
      list
      title={eventName(event, useLanguage())}
      subtitle={t('invitations.invitedOf', { invited: invitedIds.size, total: guests.length })}
      footer={guests.length > 0 && <FormSubmit label={t('common.save')} form={form} />}
    >
      {guests.length === 0 ? (
        <NoGuests />
      ) : (
        <GuestList
          guests={shown}
          filter={filter}
          events={onlyThisEvent}
          checkedIds={invitedIds}
          onPress={toggle}
          onRefresh={onRefresh}
          empty={<NoMatch onClear={() => setFilter({})} />}
          header={
            <View className="gap-2.5 px-5 pb-2.5 pt-1">
              <FilterBar filter={filter} events={events} shownCount={shown.length} onChange={setFilter} />
              <TickShown count={shown.length} onTick={(invited) => tick(shown, invited)} />
            </View>
          }
        />
      )}
    </Screen>
  );
}

export default function EventGuestsScreen({ route }: ScreenProps<'EventGuests'>) {
  const { t } = useTranslation();
  const events = useEvents();
  const guests = useGuests();
  const event = events.data?.find(({ id }) => id === route.params.eventId);
  if (event && events.data && guests.data) {
    return <EventGuests event={event} events={events.data} guests={guests.data} onRefresh={guests.refetch} />;
  }
  return (
    <Screen>
      <Loaded<unknown> query={event ? guests : events}>
        {() => <EmptyState icon="calendar-outline" message={t('errors.not_found')} />}
      </Loaded>
    </Screen>
  );
}
