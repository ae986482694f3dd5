import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useWedding } from '../../api/wedding';
import { useLanguage } from '../../i18n';
import type { GuestFilter } from '../../store/guestFilter';
import { ListCell } from '../ui/ListCell';
import { GuestRow } from './GuestRow';

const idOf = ({ id }: Guest) => id;
// Anchoring to the first row in view would scroll the search field away as the results change.
const unanchored = { disabled: true };

interface Props {
  guests: readonly Guest[];
  /** What chose `guests`. A new one scrolls back to the top. */
  filter: GuestFilter;
  events: readonly WeddingEvent[];
  header: ReactElement;
  empty: ReactElement;
  wide?: boolean;
  /** Makes the rows checkboxes. */
  checkedIds?: ReadonlySet<string> | null;
  onPress: (guest: Guest) => void;
  onLongPress?: (guest: Guest) => void;
  onRefresh: () => Promise<unknown>;
}

export function GuestList(props: Props) {
  const { guests, filter, events, header, empty, wide, checkedIds, onPress, onLongPress, onRefresh } = props;
  const language = useLanguage();
  const mealChoices = useWedding()?.mealChoices;
  const list = useRef<FlashListRef<Guest>>(null);
  const [refreshing, setRefreshing] = useState(false);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [filter]);

  const renderItem = useCallback(
    ({ item }: { item: Guest }) => (
      <GuestRow
        guest={item}
        checked={checkedIds?.has(item.id)}
        {...{ events, mealChoices, language, wide, onPress, onLongPress }}
      />
    ),
    [checkedIds, events, mealChoices, language, wide, onPress, onLongPress],
  );
  const refresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };

  return (
    <FlashList
      ref={list}
      testID="guest-list"
      data={guests}
      keyExtractor={idOf}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={unanchored}
      keyboardShouldPersistTaps="handled"
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}
