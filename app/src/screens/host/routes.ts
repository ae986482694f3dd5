import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';

export type HostParams = {
  EventEditor: { eventId?: string; copyOf?: string } | undefined;
  CreateWedding: undefined;
  Weddings: undefined;
  WeddingDetails: undefined;
};

export const hostRoutes: RouteTable<HostParams> = {
  EventEditor: { for: 'host', path: 'edit-event', screen: deferred('EventEditorScreen') },
  CreateWedding: { for: 'account', path: 'new-wedding', screen: deferred('CreateWeddingScreen') },
  Weddings: { for: 'account', path: 'weddings', screen: deferred('WeddingsScreen') },
  WeddingDetails: { for: 'host', path: 'wedding-details', screen: deferred('WeddingDetailsScreen') },
};
