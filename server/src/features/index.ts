import type { Feature } from '../context';
import { appLinks } from './app-links';
import { authRoutes } from './auth/routes';
import { calendarRoutes } from './calendar/routes';
import { dashboardRoutes } from './dashboard/routes';
import { eventRoutes } from './events/routes';
import { guestImportRoutes } from './guest-import/routes';
import { guestRoutes } from './guests/routes';
import { inviteRoutes } from './invites/routes';
import { liveRoutes } from './live/routes';
import { momentsFeatures } from './moments';
import { rsvpRoutes } from './rsvps/routes';
import { upkeep } from './upkeep';
import { webRoutes } from './web/routes';
import { weddingDayFeatures } from './wedding-day';
import { weddingRoutes } from './weddings/routes';

export const features: Feature[] = [
  upkeep,
  authRoutes,
  weddingRoutes,
  eventRoutes,
  guestRoutes,
  rsvpRoutes,
  calendarRoutes,
  dashboardRoutes,
  guestImportRoutes,
  inviteRoutes,
  liveRoutes,
  weddingDayFeatures,
  momentsFeatures,
  appLinks,
  webRoutes,
];
