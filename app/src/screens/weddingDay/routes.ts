import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';

export type WeddingDayParams = {
  ScanInvite: undefined;
  SongRequest: undefined;
  SongQueue: undefined;
  Lineup: { eventId?: string } | undefined;
  Performance: { eventId: string; itemId?: string };
  CoHosts: undefined;
};

export const weddingDayRoutes: RouteTable<WeddingDayParams> = {
  ScanInvite: { for: 'anyone', path: 'scan-invite', screen: deferred(() => import('./ScanInviteScreen')) },
  SongRequest: { for: 'guest', path: 'songs', screen: deferred(() => import('./SongRequestScreen')) },
  SongQueue: { for: 'host', path: 'song-queue', screen: deferred(() => import('./SongQueueScreen')) },
  Lineup: { for: 'host', path: 'lineup', screen: deferred(() => import('./LineupScreen')) },
  Performance: {
    for: 'host',
    path: 'lineup/:eventId/performance',
    screen: deferred(() => import('./PerformanceScreen')),
  },
  CoHosts: { for: 'host', path: 'co-hosts', screen: deferred(() => import('./CoHostsScreen')) },
};
