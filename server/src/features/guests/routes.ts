import { confirmQuery, id as uuid, listOf } from '@wedding/contract/schemas/common';
import { guest, guestChange, guestListQuery, newGuest } from '@wedding/contract/schemas/guests';
import { guestView, noteForHosts } from '@wedding/contract/schemas/sessions';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { route } from '../../http/route';
import { addGuest, changeGuest, regenerateCode, removeGuest, revokeCode, updateGuest } from './guests';
import { guestById, guestPageJson } from './list';
import { toGuestView } from './present';
import { readGuest } from './queries';
import { noteVisit } from './visits';

const codeActions = [
  { url: '/guests/:id/revoke', summary: "End a guest's code, sessions and QR", act: revokeCode },
  { url: '/guests/:id/regenerate', summary: 'Replace the code and QR. Answers stay', act: regenerateCode },
] as const;

export const guestRoutes: Feature = (app, context) => {
  const { db, live } = context;

  route(app, {
    method: 'GET',
    url: '/guests',
    summary: 'The guest list, a page at a time',
    access: 'host',
    query: guestListQuery,
    response: listOf(guest),
    handler({ caller, query }) {
      const ids = query.ids?.split(',').filter((id) => uuid.safeParse(id).success);
      return guestPageJson(context, caller, { cursor: query.cursor, ids });
    },
  });

  route(app, {
    method: 'POST',
    url: '/guests',
    summary: 'Add a guest with a new invite code',
    access: 'host',
    body: newGuest,
    response: guest,
    async handler({ caller, body, request }) {
      const id = await createOnce(context, request, (tx) => addGuest(context, tx, caller.wedding.id, body));
      return guestById(context, caller, id);
    },
  });

  route(app, {
    method: 'PATCH',
    url: '/guests/:id',
    summary: 'Edit a guest. A party size below an answer needs confirming',
    access: 'host',
    query: confirmQuery,
    body: guestChange,
    response: guest,
    async handler({ caller, params, query, body }) {
      await changeGuest(context, caller.wedding.id, params.id, body, query.confirm ?? false);
      return guestById(context, caller, params.id);
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/guests/:id',
    summary: 'Remove a guest with their answers and all that they shared',
    access: 'host',
    handler: ({ caller, params }) => removeGuest(context, caller.wedding.id, params.id),
  });

  for (const { url, summary, act } of codeActions) {
    route(app, {
      method: 'POST',
      url,
      summary,
      access: 'host',
      response: guest,
      async handler({ caller, params }) {
        await act(context, caller.wedding.id, params.id);
        return guestById(context, caller, params.id);
      },
    });
  }

  route(app, {
    method: 'GET',
    url: '/me',
    summary: "The guest's own invite and wedding",
    access: 'guest',
    response: guestView,
    async handler({ caller }) {
      const invite = await readGuest(db.read, caller.wedding.id, caller.guest.id);
      await noteVisit(context, invite);
      return toGuestView(context, caller.wedding, invite);
    },
  });

  route(app, {
    method: 'PUT',
    url: '/me/note',
    summary: 'Leave the hosts a note',
    access: 'guest',
    body: noteForHosts,
    response: guestView,
    handler: ({ caller: { wedding, guest }, body }) =>
      db.write(async (tx) => {
        live.guestChanged(tx, wedding.id, guest.id);
        return toGuestView(context, wedding, await updateGuest(tx, wedding.id, guest.id, body));
      }),
  });
};
