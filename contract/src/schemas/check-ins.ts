import { z } from 'zod';
import { rsvpStatuses } from '../choices';
import { id, requiredText, venueTime } from './common';

/** The most that any QR can hold, so that a foreign one is told apart from a malformed request. */
const qrCapacity = 7089;

/** Names the guest by exactly one of `qrToken` and `guestId`. */
export const newCheckIn = z
  .object({ eventId: id, qrToken: requiredText(qrCapacity).optional(), guestId: id.optional() })
  .refine(({ qrToken, guestId }) => (qrToken === undefined) !== (guestId === undefined), { path: ['qrToken'] });
export type NewCheckIn = z.input<typeof newCheckIn>;

export const checkIn = z.object({
  guestId: id,
  eventId: id,
  checkedInAt: venueTime,
  byUserId: z.string().nullable(),
  guestName: z.string(),
  /** Null: the guest never answered. They are let in whatever it is. */
  rsvp: z.object({ status: z.enum(rsvpStatuses), headcount: z.int() }).nullable(),
});
export type CheckIn = z.infer<typeof checkIn>;
