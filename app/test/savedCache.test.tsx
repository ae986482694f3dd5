import AsyncStorage from '@react-native-async-storage/async-storage';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { QueryScope } from '../src/api/QueryScope';
import { beginGuestSession } from '../src/store/session';

const identity = 'guest:asha:';

const useLongFeed = () =>
  useInfiniteQuery({
    queryKey: ['feed'],
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_last, pages) => pages.length + 1,
    meta: { saved: true },
  });

test('only the start of a long feed is kept on the device', async () => {
  beginGuestSession({ token: 'asha-token', guestId: 'asha', weddingId: 'w1', code: 'K7PM2XQD' });
  const { result } = renderHook(useLongFeed, { wrapper: QueryScope });
  await waitFor(() => expect(result.current?.data?.pages).toHaveLength(1));
  for (let page = 2; page <= 6; page++) await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(result.current.data?.pages).toHaveLength(6));

  await waitFor(
    async () => {
      const saved = JSON.parse((await AsyncStorage.getItem(`${identity}cache`))!) as PersistedClient;
      const { data, dataUpdateCount } = saved.clientState.queries[0]!.state;
      expect(dataUpdateCount).toBe(6);
      expect(data).toEqual<InfiniteData<string>>({
        pages: ['page 1', 'page 2', 'page 3', 'page 4'],
        pageParams: [1, 2, 3, 4],
      });
    },
    { timeout: 30_000 },
  );
});
