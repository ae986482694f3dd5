import type { Feature } from '../context';
import { announcementRoutes } from './announcements/routes';
import { checkInRoutes } from './check-ins/routes';
import { coHostRoutes } from './co-hosts/routes';
import { deviceRoutes } from './devices/routes';
import { lineupRoutes } from './lineup/routes';
import { songRoutes } from './songs/routes';

export const weddingDayFeatures: Feature = async (app, context) => {
  for (const feature of [checkInRoutes, announcementRoutes, deviceRoutes, songRoutes, lineupRoutes, coHostRoutes]) {
    await feature(app, context);
  }
};
