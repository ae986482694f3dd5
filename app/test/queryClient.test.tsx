import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createClient } from '../src/api/queryClient';

test('a screen hears of data that arrives before its deferred content has asked for any', async () => {
  const client = createClient();
  let reply: (data: string) => void = () => undefined;
  const request = new Promise<string>((resolve) => (reply = resolve));
  function useScreen() {
    const query = useQuery({ queryKey: ['circles'], queryFn: () => request });
    return { onRefresh: query.refetch, content: () => query.data };
  }
  const { result } = renderHook(useScreen, { wrapper: (props) => <QueryClientProvider client={client} {...props} /> });

  await act(async () => {
    reply('Cousins');
    await client.getQueryCache().find({ queryKey: ['circles'] })?.promise;
  });
  await waitFor(() => expect(result.current.content()).toBe('Cousins'), { timeout: 10_000 });
});
