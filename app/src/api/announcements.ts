import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Announcement, NewAnnouncement } from '@wedding/contract/schemas/announcements';
import { create, readAll, send } from './client';
import { redrawOnResultOnly } from './queryClient';
import { useRefreshAfter } from './refreshAfter';

const announcementsQuery = queryOptions({
  ...redrawOnResultOnly,
  queryKey: ['announcements'],
  queryFn: ({ signal }) => readAll<Announcement>('/announcements', { signal }),
  meta: { saved: true, refreshOn: ['announcement.new', 'announcement.deleted', 'wedding.changed'] },
});

/** Newest first. */
export const useAnnouncements = () => useQuery(announcementsQuery);

export function useAnnouncementWrites() {
  const refreshAfter = useRefreshAfter(announcementsQuery.queryKey);
  return {
    broadcast: (announcement: NewAnnouncement) => refreshAfter(create<Announcement>('/announcements', announcement)),
    withdraw: (id: string) => refreshAfter(send('DELETE', `/announcements/${id}`)),
  };
}
