import { listOf } from '@wedding/contract/schemas/common';
import { deletionRequest, departure } from '@wedding/contract/schemas/deletion';
import type { Feature } from '../../context';
import { route } from '../../http/route';
import { departuresFrom, dismissDeparture, requestDeletion } from './requests';

export const deletionRoutes: Feature = (app, context) => {
  route(app, {
    method: 'POST',
    url: '/deletion-requests',
    summary: "End the caller's access and erase their data. An owner deletes their weddings first",
    access: 'signedIn',
    response: deletionRequest,
    handler: ({ caller }) => requestDeletion(context, caller),
  });

  route(app, {
    method: 'GET',
    url: '/departures',
    summary: 'Notices of guests who deleted their data',
    access: 'host',
    response: listOf(departure),
    handler: async ({ caller }) => ({ items: await departuresFrom(context.db.read, caller.wedding) }),
  });

  route(app, {
    method: 'DELETE',
    url: '/departures/:id',
    summary: 'Dismiss a notice, and with it the name',
    access: 'host',
    handler: ({ caller, params }) => dismissDeparture(context, caller.wedding.id, params.id),
  });
};
