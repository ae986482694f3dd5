import { listOf } from '@wedding/contract/schemas/common';
import { hostedWedding, newWedding, weddingChange } from '@wedding/contract/schemas/weddings';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { route } from '../../http/route';
import { toWedding } from './present';
import { readWedding } from './snapshot';
import { changeWedding, createWedding, deleteWedding, weddingsHostedBy } from './weddings';

export const weddingRoutes: Feature = (app, context) => {
  const { db, clock } = context;

  route(app, {
    method: 'GET',
    url: '/weddings',
    summary: 'The weddings that this account hosts',
    access: 'account',
    response: listOf(hostedWedding),
    async handler({ caller }) {
      const rows = await weddingsHostedBy(db.read, caller.userId);
      return { items: rows.map(({ role, ...row }) => ({ ...toWedding(context, row), role })) };
    },
  });

  route(app, {
    method: 'POST',
    url: '/weddings',
    summary: 'Create a wedding and become its owner',
    access: 'account',
    body: newWedding,
    response: hostedWedding,
    async handler({ caller, body, request }) {
      const id = await createOnce(context, request, (tx) => createWedding(tx, caller.userId, body, clock.now()));
      return { ...toWedding(context, await readWedding(db.read, id)), role: 'owner' as const };
    },
  });

  route(app, {
    method: 'GET',
    url: '/wedding',
    summary: "The caller's wedding, with their role if they host it",
    access: 'member',
    response: hostedWedding.partial({ role: true }),
    handler: ({ caller }) => ({
      ...toWedding(context, caller.wedding),
      ...(caller.kind === 'host' && { role: caller.role }),
    }),
  });

  route(app, {
    method: 'PATCH',
    url: '/weddings/:weddingId',
    summary: "Edit the wedding. A new time zone keeps the events' wall-clock times",
    access: 'host',
    body: weddingChange,
    response: hostedWedding,
    handler: async ({ caller, body }) => ({
      ...toWedding(context, await changeWedding(context, caller.wedding.id, body)),
      role: caller.role,
    }),
  });

  route(app, {
    method: 'DELETE',
    url: '/weddings/:weddingId',
    summary: 'Delete the wedding with all its data and files',
    access: 'owner',
    handler: ({ caller }) => deleteWedding(context, caller.wedding.id),
  });
};
