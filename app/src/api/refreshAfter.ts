import { useQueryClient, type QueryKey } from '@tanstack/react-query';

/** Wraps a write so that a query is read again when it ends: a refusal too may mean that the screen is out of date. */
export function useRefreshAfter(queryKey: QueryKey) {
  const client = useQueryClient();
  return <Reply>(write: Promise<Reply>): Promise<Reply> =>
    write.finally(() => void client.invalidateQueries({ queryKey }));
}
