import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';

export type MomentsParams = {
  Circles: undefined;
  Wishes: undefined;
  HostMoments: undefined;
  Moderation: undefined;
  CirclesAdmin: undefined;
  WishesInbox: undefined;
  DeleteData: undefined;
};

export const momentsRoutes: RouteTable<MomentsParams> = {
  Circles: { for: 'guest', path: 'circles', screen: deferred('CirclesScreen') },
  Wishes: { for: 'guest', path: 'wishes', screen: deferred('WishesScreen') },
  HostMoments: { for: 'host', path: 'all-moments', screen: deferred('HostMomentsScreen') },
  Moderation: { for: 'host', path: 'moderation', screen: deferred('ModerationScreen') },
  CirclesAdmin: { for: 'host', path: 'manage-circles', screen: deferred('CirclesAdminScreen') },
  WishesInbox: { for: 'host', path: 'wishes-inbox', screen: deferred('WishesInboxScreen') },
  DeleteData: { for: 'signedIn', path: 'delete-my-data', screen: deferred('DeleteDataScreen') },
};
