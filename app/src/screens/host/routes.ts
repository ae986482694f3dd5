import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';

export type HostParams = {
  EventEditor: { eventId?: string; copyOf?: string } | undefined;
  CreateWedding: undefined;
  Weddings: undefined;
  WeddingDetails: undefined;
};

export const hostRoutes: RouteTable<HostParams> = {
  EventEditor: { for: 'host', path: 'edit-event', screen: deferred(() => import('./EventEditorScreen')) },
  CreateWedding: { for: 'account', path: 'new-wedding', screen: deferred(() => import('./CreateWeddingScreen')) },
  Weddings: { for: 'account', path: 'weddings', screen: deferred(() => import('./WeddingsScreen')) },
  WeddingDetails: { for: 'host', path: 'wedding-details', screen: deferred(() => import('./WeddingDetailsScreen')) },
};
