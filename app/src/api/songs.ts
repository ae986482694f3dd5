import { queryOptions, useQuery } from '@tanstack/react-query';
import type { NewSongRequest, SongDecision, SongRequest } from '@wedding/contract/schemas/songs';
import { create, readAll, send } from './client';
import { useRefreshAfter } from './refreshAfter';

const songsQuery = queryOptions({
  queryKey: ['song-requests'],
  queryFn: ({ signal }) => readAll<SongRequest>('/song-requests', { signal }),
  meta: { refreshOn: ['song.status', 'guests.changed'] },
});

/** Oldest first. A guest gets only their own. */
export const useSongRequests = () => useQuery(songsQuery);

export function useSongWrites() {
  const refreshAfter = useRefreshAfter(songsQuery.queryKey);
  return {
    request: (song: NewSongRequest) => refreshAfter(create<SongRequest>('/song-requests', song)),
    decide: (id: string, decision: SongDecision) => refreshAfter(send('PATCH', `/song-requests/${id}`, decision)),
  };
}
