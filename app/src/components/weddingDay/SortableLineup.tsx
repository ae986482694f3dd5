import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { LineupItem } from '@wedding/contract/schemas/lineup';
import { useLineupOrder } from '../../api/lineup';
import { announce } from '../../services/screenReader';
import { palette } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';
import { PerformanceRow } from './PerformanceRow';

interface Props {
  eventId: string;
  saved: LineupItem[];
  /** Scrolled when a drag nears its edge. */
  scrollRef: AnimatedRef<ScrollView>;
  onEdit: (itemId: string) => void;
}

function DragHandle() {
  return (
    <Sortable.Handle>
      <View testID="drag-handle" className="h-11 w-11 items-center justify-center">
        <Icon name="reorder-three-outline" size={28} color={palette.muted} />
      </View>
    </Sortable.Handle>
  );
}

export function SortableLineup({ eventId, saved, scrollRef, onEdit }: Props) {
  const { t } = useTranslation();
  const { items, reorder } = useLineupOrder(eventId, saved);

  function move(item: LineupItem, toIndex: number) {
    const moved = items.filter(({ id }) => id !== item.id);
    moved.splice(toIndex, 0, item);
    reorder(moved);
    announce(t('lineupEditor.moved', { title: item.title, place: toIndex + 1 }));
  }

  function renderItem({ item, index }: { item: LineupItem; index: number }) {
    const { title } = item;
    return (
      <Card flush testID="performance">
        <PerformanceRow item={item} place={index + 1} trailing={<DragHandle />} />
        <View className="flex-row justify-end gap-2 px-4 pb-3">
          <RoundButton
            icon="arrow-up"
            label={t('lineupEditor.moveUp', { title })}
            disabled={index === 0}
            onPress={() => move(item, index - 1)}
          />
          <RoundButton
            icon="arrow-down"
            label={t('lineupEditor.moveDown', { title })}
            disabled={index === items.length - 1}
            onPress={() => move(item, index + 1)}
          />
          <RoundButton
            icon="create-outline"
            label={t('lineupEditor.edit', { title })}
            onPress={() => onEdit(item.id)}
          />
        </View>
      </Card>
    );
  }

  const minutes = items.reduce((sum, { durationMin }) => sum + durationMin, 0);
  return (
    <>
      <Txt variant="secondary">{t('lineupEditor.hint', { minutes })}</Txt>
      <Sortable.Grid
        data={items}
        renderItem={renderItem}
        rowGap={12}
        customHandle
        dragActivationDelay={0}
        // A drag starts a frame after the touch, and a quick finger on a slow phone has moved far by then.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        overDrag="vertical"
        scrollableRef={scrollRef}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && reorder(data)}
      />
    </>
  );
}
