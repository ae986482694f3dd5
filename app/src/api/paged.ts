import type { InfiniteData } from '@tanstack/react-query';
import type { List } from '@wedding/contract/schemas/common';
import { read } from './client';

/** What `useInfiniteQuery` needs to read a list a page at a time. Its data is all items so far. */
export const pagesOf = <Item>(url: string, params?: object) => ({
  queryFn: ({ pageParam, signal }: { pageParam: string; signal: AbortSignal }) =>
    read<List<Item>>(url, { signal, params: { ...params, cursor: pageParam || undefined } }),
  initialPageParam: '',
  getNextPageParam: (page: List<Item>) => page.nextCursor,
  select: itemsOf<Item>,
});

const itemsOf = <Item>({ pages }: InfiniteData<List<Item>, string>): Item[] => pages.flatMap((page) => page.items);
