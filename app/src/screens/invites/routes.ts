import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';

export type InvitesParams = {
  SendInvite: { guestId: string };
  SendQueue: { purpose: 'invite' | 'remind' };
  CardDesign: undefined;
};

export const invitesRoutes: RouteTable<InvitesParams> = {
  SendInvite: { for: 'host', path: 'send/:guestId', screen: deferred(() => import('./SendInviteScreen')) },
  SendQueue: { for: 'host', path: 'send-next/:purpose', screen: deferred(() => import('./SendQueueScreen')) },
  CardDesign: { for: 'host', path: 'card', screen: deferred(() => import('./CardDesignScreen')) },
};
