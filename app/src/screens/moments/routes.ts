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
  Circles: { for: 'guest', path: 'circles', screen: deferred(() => import('./CirclesScreen')) },
  Moment: { for: 'signedIn', path: 'moment/:id', screen: deferred(() => import('./MomentScreen')) },
  CircleWall: { for: 'signedIn', path: 'circle/:circleId', screen: deferred(() => import('./CircleWallScreen')) },
  CircleAdmin: { for: 'host', path: 'manage-circles/:circleId', screen: deferred(() => import('./CircleAdminScreen')) },
  Wishes: { for: 'guest', path: 'wishes', screen: deferred(() => import('./WishesScreen')) },
  HostMoments: { for: 'host', path: 'all-moments', screen: deferred(() => import('./MomentsScreen')) },
  Moderation: { for: 'host', path: 'moderation', screen: deferred(() => import('./ModerationScreen')) },
  CirclesAdmin: { for: 'host', path: 'manage-circles', screen: deferred(() => import('./CirclesAdminScreen')) },
  WishesInbox: { for: 'host', path: 'wishes-inbox', screen: deferred(() => import('./WishesInboxScreen')) },
  DeleteData: { for: 'signedIn', path: 'delete-my-data', screen: deferred(() => import('./DeleteDataScreen')) },
};
