import { confirmQuery, listOf } from '@wedding/contract/schemas/common';
import { eventChange, invitationChange, newEvent, weddingEvent } from '@wedding/contract/schemas/events';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { route } from '../../http/route';
import { changeEvent, changeInvitations, createEvent, deleteEvent, readEvent } from './events';
import { toEvent } from './present';
import { scheduleOf } from './schedule';

export const eventRoutes: Feature = (app, context) => {
  const { db } = context;

  route(app, {
    method: 'GET',
    url: '/events',
    summary: 'Events in order. A guest gets only theirs, each with their answer',
    access: 'member',
    response: listOf(weddingEvent),
    handler: ({ caller }) =>
      caller.kind === 'guest'
        ? scheduleOf(db.read, caller)
        : { items: caller.events.map((event) => toEvent(event, caller.wedding.timeZone)) },
  });

  route(app, {
    method: 'POST',
    url: '/events',
    summary: 'Add an event',
    access: 'host',
    body: newEvent,
    response: weddingEvent,
    async handler({ caller: { wedding }, body, request }) {
      const id = await createOnce(context, request, (tx) => createEvent(context, tx, wedding.id, body));
      return toEvent(await readEvent(db.read, wedding.id, id), wedding.timeZone);
    },
  });

  route(app, {
    method: 'PATCH',
    url: '/events/:id',
    summary: 'Edit an event. Its answers stay',
    access: 'host',
    body: eventChange,
    response: weddingEvent,
    handler: async ({ caller: { wedding }, params, body }) =>
      toEvent(await changeEvent(context, wedding.id, params.id, body), wedding.timeZone),
  });

  route(app, {
    method: 'DELETE',
    url: '/events/:id',
    summary: 'Delete an event. One with answers needs confirming',
    access: 'host',
    query: confirmQuery,
    handler: ({ caller, params, query }) => deleteEvent(context, caller.wedding.id, params.id, query.confirm ?? false),
  });

  route(app, {
    method: 'POST',
    url: '/events/:id/invitations',
    summary: 'Invite guests to an event, or leave them out',
    access: 'host',
    body: invitationChange,
    handler: ({ caller, params, body }) => changeInvitations(context, caller.wedding.id, params.id, body),
  });
};
