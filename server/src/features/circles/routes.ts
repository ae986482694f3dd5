import {
  circleCodeEntry,
  circleMember,
  guestCircle,
  hostCircle,
  newCircle,
  requestDecision,
} from '@wedding/contract/schemas/circles';
import { listOf } from '@wedding/contract/schemas/common';
import { z } from 'zod';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { JsonText, route } from '../../http/route';
import { createCircle, deleteCircle, regenerateCircleCode } from './circles';
import { decideMembership, joinByCode, requestAccess } from './membership';
import { circlesListedTo, hostCircleById, hostCircles, membersOf, toGuestCircle } from './queries';

export const circleRoutes: Feature = (app, context) => {
  const { db } = context;

  route(app, {
    method: 'GET',
    url: '/circles',
    summary: 'For a host, all circles with their codes. For a guest, theirs and those that can be requested',
    access: 'member',
    response: listOf(z.union([hostCircle, guestCircle])),
    handler: async ({ caller }) => ({
      items:
        caller.kind === 'host'
          ? await hostCircles(db.read, caller.wedding.id)
          : (await circlesListedTo(db.read, caller).execute()).map((circle) => toGuestCircle(circle, caller.wedding)),
    }),
  });

  route(app, {
    method: 'POST',
    url: '/circles',
    summary: 'Create a circle with a new code',
    access: 'host',
    body: newCircle,
    response: hostCircle,
    async handler({ caller: { wedding }, body, request }) {
      const id = await createOnce(context, request, (tx) => createCircle(context, tx, wedding.id, body));
      return hostCircleById(db.read, wedding.id, id);
    },
  });

  route(app, {
    method: 'POST',
    url: '/circles/:id/regenerate',
    summary: "Replace a circle's code. Its members stay",
    access: 'host',
    response: hostCircle,
    async handler({ caller: { wedding }, params }) {
      await regenerateCircleCode(context, wedding.id, params.id);
      return hostCircleById(db.read, wedding.id, params.id);
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/circles/:id',
    summary: 'Delete a circle with everything on its wall',
    access: 'host',
    handler: ({ caller, params }) => deleteCircle(context, caller.wedding.id, params.id),
  });

  route(app, {
    method: 'POST',
    url: '/circles/join',
    summary: 'Join by code. For a guest who was removed, this makes a request',
    access: 'guest',
    body: circleCodeEntry,
    response: guestCircle,
    handler: async ({ caller, body }) => toGuestCircle(await joinByCode(context, caller, body.code), caller.wedding),
  });

  route(app, {
    method: 'POST',
    url: '/circles/:id/request',
    summary: 'Ask the hosts for access',
    access: 'guest',
    response: guestCircle,
    handler: async ({ caller, params }) =>
      toGuestCircle(await requestAccess(context, caller, params.id), caller.wedding),
  });

  route(app, {
    method: 'GET',
    url: '/circles/:id/members',
    summary: "A circle's members and waiting requests",
    access: 'host',
    response: listOf(circleMember),
    handler: async ({ caller, params }) => JsonText.of({ items: await membersOf(db.read, caller.wedding, params.id) }),
  });

  route(app, {
    method: 'PATCH',
    url: '/circles/:id/members/:guestId',
    summary: 'Approve or deny a request',
    access: 'host',
    body: requestDecision,
    handler: ({ caller, params: { id, guestId }, body }) =>
      decideMembership(context, { weddingId: caller.wedding.id, circleId: id, guestId }, body.status),
  });

  route(app, {
    method: 'DELETE',
    url: '/circles/:id/members/:guestId',
    summary: 'Remove a member, who then needs approval to return',
    access: 'host',
    handler: ({ caller, params: { id, guestId } }) =>
      decideMembership(context, { weddingId: caller.wedding.id, circleId: id, guestId }, 'removed'),
  });
};
