import { languages } from '@wedding/contract/choices';
import { z } from 'zod';
import type { Feature } from '../../context';
import { route } from '../../http/route';
import { eventsVisibleTo, visibleEvent } from '../events/invitations';
import { calendarOf } from './calendar';

export const calendarRoutes: Feature = (app, { db }) => {
  route(app, {
    method: 'GET',
    url: '/calendar.ics',
    summary: "The caller's events, or one of them, as text/calendar",
    access: 'member',
    query: z.object({ eventId: z.string().optional(), language: z.enum(languages).default('en') }),
    async handler({ caller, query: { eventId, language }, reply }) {
      const events = eventId ? [await visibleEvent(db.read, caller, eventId)] : await eventsVisibleTo(db.read, caller);
      reply.type('text/calendar; charset=utf-8').header('content-disposition', 'attachment; filename="wedding.ics"');
      return calendarOf(caller.wedding, events, language);
    },
  });
};
