import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';

export type UpdatesParams = {
  Announce: undefined;
};

export const updatesRoutes: RouteTable<UpdatesParams> = {
  Announce: { for: 'host', path: 'announce', screen: deferred(() => import('./AnnounceScreen')) },
};
