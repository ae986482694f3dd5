import { checkIn, newCheckIn } from '@wedding/contract/schemas/check-ins';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { route } from '../../http/route';
import { checkGuestIn, readCheckIn } from './check-ins';

export const checkInRoutes: Feature = (app, context) => {
  route(app, {
    method: 'POST',
    url: '/check-ins',
    summary: 'Check a guest in at an event, by their QR or their id',
    access: 'host',
    body: newCheckIn,
    response: checkIn,
    async handler({ caller, body, request }) {
      const guestId = await createOnce(context, request, (tx) => checkGuestIn(context, tx, caller, body));
      return readCheckIn(context.db.read, caller.wedding, body.eventId, guestId);
    },
  });
};
