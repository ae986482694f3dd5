import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { isPassingFailure } from '../../api/failure';
import { ListCell } from '../ui/ListCell';
import { FailedState, LoadingState } from '../ui/States';

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Scrolls with the list, and stays whatever the list's state. */
  header?: ReactNode;
  empty: ReactElement;
  columns?: number;
  children: (item: Item) => ReactElement;
}

/** What the server has since refused to show is not shown from memory either. */
export const shownItems = <Item,>({ data, error }: UseInfiniteQueryResult<Item[]>): Item[] | undefined =>
  error && !isPassingFailure(error) ? undefined : data;

/** A list that reads its next page near the end, with the loading, empty, failed and offline states. */
export function PagedList<Item extends { id: string }>({ query, header, empty, columns = 1, children }: Props<Item>) {
  const [refreshing, setRefreshing] = useState(false);
  const items = shownItems(query);
  const padding = columns > 1 ? 2 : 6;
  const pending = query.error ? <FailedState error={query.error} onRetry={() => query.refetch()} /> : <LoadingState />;
  return (
    <FlashList
      data={items}
      numColumns={columns}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={{ padding }}>{children(item)}</View>}
      keyboardShouldPersistTaps="handled"
      // New items come at the top, and should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20 - padding, paddingBottom: 24 }}
      ListHeaderComponent={
        header ? (
          <View className="gap-3" style={{ padding, paddingBottom: 10 }}>
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={items ? empty : pending}
      ListFooterComponent={query.isFetchingNextPage || query.isFetchNextPageError ? pending : null}
      onEndReachedThreshold={1}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void query.refetch().finally(() => setRefreshing(false));
      }}
    />
  );
}
