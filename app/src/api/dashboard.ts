import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Dashboard } from '@wedding/contract/schemas/dashboard';
import { read } from './client';
import { redrawOnResultOnly } from './queryClient';

const dashboardQuery = queryOptions({
  ...redrawOnResultOnly,
  queryKey: ['dashboard'],
  queryFn: ({ signal }) => read<Dashboard>('/dashboard', { signal }),
  meta: {
    saved: true,
    refreshOn: [
      'guests.changed',
      'guests.progressed',
      'events.changed',
      'wedding.changed',
      'media.status',
      'circle.status',
      'song.status',
    ],
  },
});

export const useDashboard = () => useQuery(dashboardQuery);
