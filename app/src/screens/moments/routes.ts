import type { Feed } from '../../api/media';
import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';

export type MomentsParams = {
  /** An item, and the feed in which it was opened. */
  Moment: Feed & { id: string };
  Circles: undefined;
  CircleWall: { circleId: string };
  CircleAdmin: { circleId: string };
  Wishes: undefined;
  HostMoments: undefined;
  Moderation: undefined;
  CirclesAdmin: undefined;
  WishesInbox: undefined;
  DeleteData: undefined;
};

export const momentsRoutes: RouteTable<MomentsParams> = {
  Circles: { for: 'guest', path: 'circles', screen: deferred('CirclesScreen') },
  Moment: { for: 'signedIn', path: 'moment/:id', screen: deferred('MomentScreen') },
  CircleWall: { for: 'signedIn', path: 'circle/:circleId', screen: deferred('CircleWallScreen') },
  CircleAdmin: { for: 'host', path: 'manage-circles/:circleId', screen: deferred('CircleAdminScreen') },
  Wishes: { for: 'guest', path: 'wishes', screen: deferred('WishesScreen') },
  HostMoments: { for: 'host', path: 'all-moments', screen: deferred('MomentsScreen') },
  Moderation: { for: 'host', path: 'moderation', screen: deferred('ModerationScreen') },
  CirclesAdmin: { for: 'host', path: 'manage-circles', screen: deferred('CirclesAdminScreen') },
  WishesInbox: { for: 'host', path: 'wishes-inbox', screen: deferred('WishesInboxScreen') },
  DeleteData: { for: 'signedIn', path: 'delete-my-data', screen: deferred('DeleteDataScreen') },
};
