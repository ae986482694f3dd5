import { dashboard } from '@wedding/contract/schemas/dashboard';
import type { Feature } from '../../context';
import { route } from '../../http/route';
import { dashboardOf } from './dashboard';

export const dashboardRoutes: Feature = (app, { db, clock }) => {
  route(app, {
    method: 'GET',
    url: '/dashboard',
    summary: 'Invitation progress, totals for each event, and what waits for a decision',
    access: 'host',
    response: dashboard,
    handler: ({ caller }) => dashboardOf(db.read, caller, clock.now()),
  });
};
