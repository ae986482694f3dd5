import { z } from 'zod';
import { audiences, eventTypes } from '../choices';
import { limits } from '../limits';
import { id, optionalText, requiredText, timeInput, venueTime } from './common';
import { rsvp } from './rsvps';

export const newEvent = z.object({
  name: requiredText(limits.name),
  nameHindi: optionalText(limits.name),
  type: z.enum(eventTypes),
  startsAt: timeInput,
  endsAt: timeInput,
  venue: requiredText(limits.venue),
  address: optionalText(limits.address),
  /** "26.91, 75.79" or a full maps link. Empty removes the pin. */
  location: optionalText(2000),
  dressCode: optionalText(limits.dressCode),
  notes: optionalText(limits.eventNotes),
  audience: z.enum(audiences).optional(),
  mealsOn: z.boolean().optional(),
  /** Invites the same guests as this event, for a duplicate. */
  copyGuestsFrom: id.optional(),
});
export type NewEvent = z.input<typeof newEvent>;

export const eventChange = newEvent.omit({ copyGuestsFrom: true }).partial();
export type EventChange = z.input<typeof eventChange>;

/** Invites or leaves out guests, whatever the event's audience. */
export const invitationChange = z.object({
  guestIds: z.array(id).max(limits.guestsPerWedding),
  invited: z.boolean(),
});
export type InvitationChange = z.input<typeof invitationChange>;

export const weddingEvent = z.object({
  id,
  weddingId: id,
  name: z.string(),
  nameHindi: z.string(),
  type: z.enum(eventTypes),
  startsAt: venueTime,
  endsAt: venueTime,
  venue: z.string(),
  address: z.string(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  dressCode: z.string(),
  notes: z.string(),
  audience: z.enum(audiences),
  mealsOn: z.boolean(),
  sortOrder: z.int(),
  /** The calling guest's answer. Hosts get no such field. */
  rsvp: rsvp.nullable().optional(),
});
export type WeddingEvent = z.infer<typeof weddingEvent>;
