import { listOf } from '@wedding/contract/schemas/common';
import { lineupItem, lineupItemChange, lineupOrder, newLineupItem } from '@wedding/contract/schemas/lineup';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { route } from '../../http/route';
import { visibleEvent } from '../events/invitations';
import {
  addPerformance,
  changePerformance,
  deletePerformance,
  readLineup,
  readPerformance,
  reorderLineup,
} from './lineup';

export const lineupRoutes: Feature = (app, context) => {
  const { db } = context;

  route(app, {
    method: 'GET',
    url: '/events/:id/lineup',
    summary: "A Sangeet's performances in order",
    access: 'member',
    response: listOf(lineupItem),
    async handler({ caller, params }) {
      const event = await visibleEvent(db.read, caller, params.id);
      return { items: await readLineup(db.read, event.id) };
    },
  });

  route(app, {
    method: 'POST',
    url: '/events/:id/lineup',
    summary: 'Add a performance at the end of a Sangeet',
    access: 'host',
    body: newLineupItem,
    response: lineupItem,
    async handler({ caller, params, body, request }) {
      const event = await visibleEvent(db.read, caller, params.id);
      const id = await createOnce(context, request, (tx) => addPerformance(context, tx, event, body));
      return readPerformance(db.read, caller.wedding.id, id);
    },
  });

  route(app, {
    method: 'PUT',
    url: '/events/:id/lineup/order',
    summary: 'Put the performances in a new order',
    access: 'host',
    body: lineupOrder,
    response: listOf(lineupItem),
    handler: async ({ caller, params, body }) => ({
      items: await reorderLineup(context, await visibleEvent(db.read, caller, params.id), body.ids),
    }),
  });

  route(app, {
    method: 'PATCH',
    url: '/lineup/:id',
    summary: 'Edit a performance',
    access: 'host',
    body: lineupItemChange,
    response: lineupItem,
    handler: ({ caller, params, body }) => changePerformance(context, caller.wedding.id, params.id, body),
  });

  route(app, {
    method: 'DELETE',
    url: '/lineup/:id',
    summary: 'Delete a performance',
    access: 'host',
    handler: ({ caller, params }) => deletePerformance(context, caller.wedding.id, params.id),
  });
};
