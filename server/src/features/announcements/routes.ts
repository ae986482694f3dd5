import { announcement, newAnnouncement } from '@wedding/contract/schemas/announcements';
import { listOf } from '@wedding/contract/schemas/common';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { route } from '../../http/route';
import { deleteAnnouncement, listAnnouncements, readAnnouncement, sendAnnouncement } from './announcements';

export const announcementRoutes: Feature = (app, context) => {
  const { db } = context;

  route(app, {
    method: 'GET',
    url: '/announcements',
    summary: 'Announcements, newest first',
    access: 'member',
    response: listOf(announcement),
    handler: async ({ caller }) => ({ items: await listAnnouncements(db.read, caller.wedding) }),
  });

  route(app, {
    method: 'POST',
    url: '/announcements',
    summary: 'Send an announcement to all guests. It cannot be edited afterwards',
    access: 'host',
    body: newAnnouncement,
    response: announcement,
    async handler({ caller: { wedding, userId }, body, request }) {
      const id = await createOnce(context, request, (tx) => sendAnnouncement(context, tx, wedding.id, userId, body));
      return readAnnouncement(db.read, wedding, id);
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/announcements/:id',
    summary: 'Delete an announcement for everyone',
    access: 'host',
    handler: ({ caller, params }) => deleteAnnouncement(context, caller.wedding.id, params.id),
  });
};
