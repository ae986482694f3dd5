import { queryOptions, useQuery } from '@tanstack/react-query';
import type { HostMember } from '@wedding/contract/schemas/co-hosts';
import { create, readAll, send } from './client';
import { useRefreshAfter } from './refreshAfter';

const hostsQuery = queryOptions({
  queryKey: ['co-hosts'],
  queryFn: ({ signal }) => readAll<HostMember>('/co-hosts', { signal }),
  meta: { refreshOn: ['wedding.changed'] },
});

/** The owner, then the co-hosts. */
export const useHosts = () => useQuery(hostsQuery);

export function useCoHostWrites() {
  const refreshAfter = useRefreshAfter(hostsQuery.queryKey);
  return {
    add: (coHost: { phone: string }) => refreshAfter(create<HostMember>('/co-hosts', coHost)),
    remove: (userId: string) => refreshAfter(send('DELETE', `/co-hosts/${userId}`)),
  };
}
