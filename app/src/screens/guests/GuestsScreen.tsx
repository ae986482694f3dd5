import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useGuests } from '../../api/guests';
import { useEvents } from '../../api/wedding';
import { FilterBar } from '../../components/guests/FilterBar';
import { GuestList } from '../../components/guests/GuestList';
import { filterParts } from '../../components/guests/guestText';
import { NoGuests } from '../../components/guests/NoGuests';
import { NoMatch } from '../../components/guests/NoMatch';
import { SelectionBar } from '../../components/guests/SelectionBar';
import { SendingProgress } from '../../components/guests/SendingProgress';
import { TickShown } from '../../components/guests/TickShown';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { RoundButton } from '../../components/ui/RoundButton';
import { Loaded } from '../../components/ui/States';
import { useGuestSelection } from '../../hooks/useGuestSelection';
import { useLanguage } from '../../i18n';
import { setGuestFilter, useGuestFilter } from '../../store/guestFilter';
import { filterGuests } from '../../utils/filterGuests';

const wideFrom = 900;
/** In a shorter window the title scrolls away, to leave the room to the rows. */
const tallFrom = 660;
const noEvents: WeddingEvent[] = [];

export default function GuestsScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const wide = width >= wideFrom;
  const query = useGuests();
  const events = useEvents().data ?? noEvents;
  const filter = useGuestFilter();
  const { ids: selectedIds, mark, start, stop } = useGuestSelection();

  const guests = useMemo(() => query.data ?? [], [query.data]);
  const shown = useMemo(() => filterGuests(guests, filter), [guests, filter]);
  const active = useMemo(() => guests.filter(({ codeStatus }) => codeStatus === 'active'), [guests]);
  const selected = useMemo(() => selectedIds && guests.filter(({ id }) => selectedIds.has(id)), [guests, selectedIds]);

  const press = useCallback(
    (guest: Guest) =>
      selectedIds
        ? mark([guest], !selectedIds.has(guest.id))
        : navigation.navigate('GuestDetail', { guestId: guest.id }),
    [selectedIds, mark, navigation],
  );
  const hold = useCallback((guest: Guest) => mark([guest], true), [mark]);

  function summary(): string {
    const parts = filterParts(filter, events, language).map(({ label }) => label);
    if (parts.length > 0 || filter.search) return [t('guestList.shown', { shown: shown.length }), ...parts].join(' · ');
    const people = t('guestList.people', { count: active.reduce((sum, guest) => sum + guest.partySizeMax, 0) });
    const revoked = guests.length - active.length;
    return revoked > 0 ? `${people} · ${t('guestList.revokedCount', { revoked })}` : people;
  }

  const titleAction = (
    <View className="-mr-3 max-w-full flex-row flex-wrap">
      {!selected && (
        <Button kind="text" compact label={t('guestList.export')} onPress={() => navigation.navigate('ExportGuests')} />
      )}
      <Button
        kind="text"
        compact
        label={t(selected ? 'common.done' : 'guestList.select')}
        onPress={selected ? stop : start}
      />
    </View>
  );
  const hasGuests = guests.length > 0;
  const title = {
    title: selected ? t('guestList.selected') : t('tabs.Guests'),
    ...(hasGuests && { count: (selected ?? active).length, subtitle: summary(), titleAction }),
  };
  const titleScrolls = hasGuests && height < tallFrom;

  const brief = !wide && Boolean(filter.search);
  const progress = <SendingProgress {...{ guests, shown, events, filter, brief }} />;
  const header = (
    <View className="gap-3 px-5 pb-2.5 pt-1">
      {titleScrolls && <PageTitle {...title} />}
      <View className={wide ? 'flex-row-reverse items-end gap-5' : 'gap-2.5'}>
        {!brief && <View className={wide ? 'flex-1' : ''}>{progress}</View>}
        <View className={`gap-2.5 ${wide ? 'flex-1' : ''}`}>
          <FilterBar filter={filter} events={events} shownCount={shown.length} onChange={setGuestFilter} />
          {brief && progress}
        </View>
      </View>
    </View>
  );
  const footer = hasGuests && selected && (
    <>
      <TickShown count={shown.length} onTick={(ticked) => mark(shown, ticked)} />
      <SelectionBar selected={selected} events={events} />
    </>
  );

  return (
    <Screen
      list
      wide
      {...(!titleScrolls && title)}
      left={
        <RoundButton
          icon="download-outline"
          label={t('guestList.import')}
          onPress={() => navigation.navigate('ImportGuests')}
        />
      }
      right={
        <RoundButton
          icon="person-add-outline"
          label={t('guestEditor.addTitle')}
          onPress={() => navigation.navigate('GuestEditor')}
        />
      }
      footer={footer}
    >
      <Loaded query={query}>
        {(all) =>
          all.length === 0 ? (
            <NoGuests />
          ) : (
            <GuestList
              {...{ filter, events, header, wide }}
              guests={shown}
              empty={<NoMatch onClear={() => setGuestFilter({})} />}
              checkedIds={selectedIds}
              onPress={press}
              onLongPress={hold}
              onRefresh={query.refetch}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
