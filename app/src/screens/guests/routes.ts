import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';

export type GuestsParams = {
  GuestDetail: { guestId: string };
  GuestEditor: { guestId?: string } | undefined;
  EventGuests: { eventId: string };
};

export const guestsRoutes: RouteTable<GuestsParams> = {
  GuestDetail: { for: 'host', path: 'guest/:guestId', screen: deferred(() => import('./GuestDetailScreen')) },
  GuestEditor: { for: 'host', path: 'edit-guest', screen: deferred(() => import('./GuestEditorScreen')) },
  EventGuests: { for: 'host', path: 'event-guests/:eventId', screen: deferred(() => import('./EventGuestsScreen')) },
};
