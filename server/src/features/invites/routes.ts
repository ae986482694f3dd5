import { guest } from '@wedding/contract/schemas/guests';
import { sharedCode, undoQuery } from '@wedding/contract/schemas/invites';
import type { Feature } from '../../context';
import { route } from '../../http/route';
import { guestById } from '../guests/list';
import { undoMark, setMark } from './marks';

const marks = [
  { url: '/guests/:id/sent', mark: 'invitedAt', subject: 'the invitation' },
  { url: '/guests/:id/reminded', mark: 'remindedAt', subject: 'a reminder' },
] as const;

export const inviteRoutes: Feature = (app, context) => {
  for (const { url, mark, subject } of marks) {
    route(app, {
      method: 'POST',
      url,
      summary: `Mark ${subject} as sent`,
      access: 'host',
      body: sharedCode,
      response: guest,
      async handler({ caller, params, body }) {
        await setMark(context, caller.wedding.id, params.id, mark, body.inviteCode);
        return guestById(context, caller, params.id);
      },
    });

    route(app, {
      method: 'DELETE',
      url,
      summary: `Undo marking ${subject} as sent`,
      access: 'host',
      query: undoQuery,
      response: guest,
      async handler({ caller, params, query }) {
        await undoMark(context, caller.wedding.id, params.id, mark, query.backTo);
        return guestById(context, caller, params.id);
      },
    });
  }
};
