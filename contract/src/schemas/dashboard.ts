import { z } from 'zod';
import { id, venueTime } from './common';

/** `attending` and `maybe` count people; the rest count invites. */
const tally = z.object({
  attending: z.int(),
  maybe: z.int(),
  attendingInvites: z.int(),
  maybeInvites: z.int(),
  declined: z.int(),
  noReply: z.int(),
  checkedIn: z.int(),
});
export type Tally = z.infer<typeof tally>;

const eventTally = tally.extend({
  eventId: id,
  bySide: z.object({ bride: tally, groom: tally, both: tally }),
  /** Attending people for each meal choice id. */
  meals: z.record(z.string(), z.int()),
});
export type EventTally = z.infer<typeof eventTally>;

/** Revoked guests count nowhere. */
export const dashboard = z.object({
  guestCount: z.int(),
  /** The sum of all party sizes. */
  peopleInvited: z.int(),
  /** Each invite stands under one status only. */
  invites: z.object({ not_sent: z.int(), sent: z.int(), opened: z.int(), replied: z.int() }),
  events: z.array(eventTally),
  pendingPhotos: z.int(),
  pendingCircleRequests: z.int(),
  openSongRequests: z.int(),
  serverTime: venueTime,
});
export type Dashboard = z.infer<typeof dashboard>;
