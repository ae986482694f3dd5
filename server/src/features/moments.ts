import type { Feature } from '../context';
import { circleRoutes } from './circles/routes';
import { erasure } from './deletion/erasure';
import { deletionRoutes } from './deletion/routes';
import { mediaRoutes } from './media/routes';
import { wishRoutes } from './wishes/routes';

export const momentsFeatures: Feature = async (app, context) => {
  for (const feature of [mediaRoutes, circleRoutes, wishRoutes, deletionRoutes, erasure]) await feature(app, context);
};
