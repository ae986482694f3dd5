import type { RouteTable } from '../../navigation/types';
import { EventDetailScreen } from './EventDetailScreen';
import { MyQrScreen } from './MyQrScreen';

export type ScheduleParams = {
  EventDetail: { eventId: string };
  MyQr: undefined;
};

export const scheduleRoutes: RouteTable<ScheduleParams> = {
  EventDetail: { for: 'guest', path: 'event/:eventId', screen: EventDetailScreen },
  MyQr: { for: 'guest', path: 'my-qr', screen: MyQrScreen },
};
