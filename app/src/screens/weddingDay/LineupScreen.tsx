import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import { useLineup } from '../../api/lineup';
import { useEvents } from '../../api/wedding';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState, Loaded } from '../../components/ui/States';
import { EventPicker } from '../../components/weddingDay/EventPicker';
import { SortableLineup } from '../../components/weddingDay/SortableLineup';
import type { ScreenProps } from '../../navigation/types';

interface EditorProps {
  eventId: string;
  picker: ReactNode;
  /** Without an id: a new performance. */
  onEdit: (itemId?: string) => void;
}

function LineupEditor({ eventId, picker, onEdit }: EditorProps) {
  const { t } = useTranslation();
  const lineup = useLineup(eventId);
  const scrollRef = useAnimatedRef<ScrollView>();
  const add = <Button icon="add" label={t('lineupEditor.add')} onPress={() => onEdit()} />;
  return (
    <GestureHandlerRootView>
      <Screen title={t('lineupEditor.title')} scrollRef={scrollRef} footer={add}>
        {picker}
        <Loaded query={lineup}>
          {(items) =>
            items.length === 0 ? (
              <EmptyState icon="musical-notes-outline" message={t('lineupEditor.empty')} />
            ) : (
              <SortableLineup eventId={eventId} saved={items} scrollRef={scrollRef} onEdit={onEdit} />
            )
          }
        </Loaded>
      </Screen>
    </GestureHandlerRootView>
  );
}

export default function LineupScreen({ navigation, route }: ScreenProps<'Lineup'>) {
  const { t } = useTranslation();
  const events = useEvents();
  const sangeets = events.data?.filter(({ type }) => type === 'sangeet') ?? [];
  const sangeet = sangeets.find(({ id }) => id === route.params?.eventId) ?? sangeets[0];

  if (sangeet) {
    const pick = (eventId: string) => navigation.setParams({ eventId });
    return (
      <LineupEditor
        key={sangeet.id}
        eventId={sangeet.id}
        picker={<EventPicker title={t('lineupEditor.event')} events={sangeets} picked={sangeet} onPick={pick} />}
        onEdit={(itemId) => navigation.navigate('Performance', { eventId: sangeet.id, ...(itemId && { itemId }) })}
      />
    );
  }
  const action = {
    label: t('lineupEditor.addSangeet'),
    onPress: () => navigation.popTo('HostTabs', { screen: 'Events' }),
  };
  return (
    <Screen title={t('lineupEditor.title')}>
      <Loaded query={events}>
        {() => <EmptyState icon="musical-notes-outline" message={t('lineupEditor.noSangeet')} action={action} />}
      </Loaded>
    </Screen>
  );
}
