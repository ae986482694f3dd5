import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';
import { EventDetailScreen } from './EventDetailScreen';

export type ScheduleParams = {
  EventDetail: { eventId: string };
  MyQr: undefined;
};

export const scheduleRoutes: RouteTable<ScheduleParams> = {
  EventDetail: { for: 'guest', path: 'event/:eventId', screen: EventDetailScreen },
  MyQr: { for: 'guest', path: 'my-qr', screen: deferred(() => import('./MyQrScreen')) },
};
