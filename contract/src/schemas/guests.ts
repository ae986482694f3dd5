import { z } from 'zod';
import { inviteStatuses, languages, sides } from '../choices';
import { limits } from '../limits';
import { id, phoneInput, requiredText, venueTime } from './common';
import { trackedRsvp } from './rsvps';

export const newGuest = z.object({
  name: requiredText(limits.name),
  side: z.enum(sides),
  partySizeMax: z.int().min(1).max(limits.partySize),
  /** Without a country code it is an Indian number. Empty or null: no phone. */
  phone: phoneInput.nullable().optional(),
  /** Every event that the guest is invited to. Left out of a new guest: those for everyone. */
  eventIds: z.array(id).max(limits.eventsPerWedding).optional(),
  /** Of the card and message. Null: the wedding's. */
  language: z.enum(languages).nullable().optional(),
});
export type NewGuest = z.input<typeof newGuest>;

export const guestChange = newGuest.partial();
export type GuestChange = z.input<typeof guestChange>;

export const guestListQuery = z.object({
  cursor: z.string().max(200).optional(),
  /** Comma-separated: only these guests. One that is missing from the reply was removed. */
  ids: z
    .string()
    .max(limits.idsPerRead * 37)
    .optional(),
});

/** What a guest sees of their own invite. */
export const ownInvite = z.object({
  id,
  weddingId: id,
  name: z.string(),
  side: z.enum(sides),
  partySizeMax: z.int(),
  qrToken: z.string(),
  language: z.enum(languages).nullable(),
  note: z.string(),
});
export type OwnInvite = z.infer<typeof ownInvite>;

export const guest = ownInvite.extend({
  phone: z.string().nullable(),
  /** The phone spaced for reading. */
  phoneDisplay: z.string().nullable(),
  inviteCode: z.string(),
  inviteUrl: z.string(),
  codeStatus: z.enum(['active', 'revoked']),
  inviteStatus: z.enum(inviteStatuses),
  eventIds: z.array(id),
  invitedAt: venueTime.nullable(),
  remindedAt: venueTime.nullable(),
  lastSeenAt: venueTime.nullable(),
  /** Only for events in `eventIds`. */
  rsvps: z.array(trackedRsvp),
  checkIns: z.array(z.object({ eventId: id, checkedInAt: venueTime })),
});
export type Guest = z.infer<typeof guest>;
