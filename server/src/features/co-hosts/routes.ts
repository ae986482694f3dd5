import { hostMember, newCoHost } from '@wedding/contract/schemas/co-hosts';
import { listOf } from '@wedding/contract/schemas/common';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { route } from '../../http/route';
import { addCoHost, listHosts, readHost, removeCoHost } from './co-hosts';

export const coHostRoutes: Feature = (app, context) => {
  const { db } = context;

  route(app, {
    method: 'GET',
    url: '/co-hosts',
    summary: "The wedding's owner, then its co-hosts",
    access: 'host',
    response: listOf(hostMember),
    handler: async ({ caller }) => ({ items: await listHosts(db.read, caller.wedding.id) }),
  });

  route(app, {
    method: 'POST',
    url: '/co-hosts',
    summary: 'Add a co-host by phone. They need not have signed in before',
    access: 'owner',
    body: newCoHost,
    response: hostMember,
    async handler({ caller: { wedding }, body, request }) {
      const userId = await createOnce(context, request, (tx) => addCoHost(context, tx, wedding.id, body.phone));
      return readHost(db.read, wedding.id, userId);
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/co-hosts/:userId',
    summary: 'Remove a co-host, who loses access at once',
    access: 'owner',
    handler: ({ caller, params }) => removeCoHost(context, caller.wedding.id, params.userId),
  });
};
