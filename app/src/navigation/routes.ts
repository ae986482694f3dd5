import { entryRoutes, type EntryParams } from '../screens/entry/routes';
import { scheduleRoutes, type ScheduleParams } from '../screens/schedule/routes';
import { updatesRoutes, type UpdatesParams } from '../screens/updates/routes';
import { hostRoutes, type HostParams } from '../screens/host/routes';
import { guestsRoutes, type GuestsParams } from '../screens/guests/routes';
import { invitesRoutes, type InvitesParams } from '../screens/invites/routes';
import { importRoutes, type ImportParams } from '../screens/import/routes';
import { weddingDayRoutes, type WeddingDayParams } from '../screens/weddingDay/routes';
import { momentsRoutes, type MomentsParams } from '../screens/moments/routes';
import type { RouteTable } from './types';

export type PushedParams = EntryParams &
  ScheduleParams &
  UpdatesParams &
  HostParams &
  GuestsParams &
  InvitesParams &
  ImportParams &
  WeddingDayParams &
  MomentsParams;

/** Every screen that opens on top of the tabs. */
export const pushedRoutes: RouteTable<PushedParams> = {
  ...entryRoutes,
  ...scheduleRoutes,
  ...updatesRoutes,
  ...hostRoutes,
  ...guestsRoutes,
  ...invitesRoutes,
  ...importRoutes,
  ...weddingDayRoutes,
  ...momentsRoutes,
};
