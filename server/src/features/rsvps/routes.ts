import { listOf } from '@wedding/contract/schemas/common';
import { weddingEvent } from '@wedding/contract/schemas/events';
import { guest } from '@wedding/contract/schemas/guests';
import { attendAll, rsvp, rsvpAnswer } from '@wedding/contract/schemas/rsvps';
import type { Feature } from '../../context';
import { JsonText, route } from '../../http/route';
import { scheduleOf } from '../events/schedule';
import { guestById } from '../guests/list';
import { toRsvp } from './present';
import { answerAsGuest, answerAsHost, attendUnanswered, clearAnswer } from './rsvps';

export const rsvpRoutes: Feature = (app, context) => {
  route(app, {
    method: 'PUT',
    url: '/events/:id/rsvp',
    summary: 'Answer an event, until it starts',
    access: 'guest',
    body: rsvpAnswer,
    response: rsvp,
    handler: async ({ caller, params, body }) =>
      JsonText.of(toRsvp(caller.guest.id, await answerAsGuest(context, caller, params.id, body), caller.wedding)),
  });

  route(app, {
    method: 'POST',
    url: '/rsvps/attend-all',
    summary: "Answer attending where there is no answer yet, and get the guest's events",
    access: 'guest',
    body: attendAll,
    response: listOf(weddingEvent),
    async handler({ caller, body }) {
      await attendUnanswered(context, caller, body);
      return scheduleOf(context.db.read, caller);
    },
  });

  route(app, {
    method: 'PUT',
    url: '/guests/:guestId/rsvps/:eventId',
    summary: "Record a guest's answer for them",
    access: 'host',
    body: rsvpAnswer,
    response: guest,
    async handler({ caller, params, body }) {
      await answerAsHost(context, caller, params, body);
      return guestById(context, caller, params.guestId);
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/guests/:guestId/rsvps/:eventId',
    summary: "Set a guest's answer back to no reply",
    access: 'host',
    response: guest,
    async handler({ caller, params }) {
      await clearAnswer(context, caller, params);
      return guestById(context, caller, params.guestId);
    },
  });
};
