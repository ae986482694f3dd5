import { z } from 'zod';
import { rsvpStatuses } from '../choices';
import { limits } from '../limits';
import { id, venueTime } from './common';

/** People for each meal choice id. */
const meals = z.record(z.string().max(40), z.int().min(0).max(limits.partySize));
export type Meals = z.infer<typeof meals>;

export const rsvpAnswer = z.object({
  status: z.enum(rsvpStatuses),
  /** Includes the guest. Ignored for `declined`. */
  headcount: z.int().min(0).optional(),
  /** Left out: the stored split stays for as long as it fits the headcount. */
  meals: meals.optional(),
  /** Grows with each tap of one session, so that a late request cannot undo a newer one. */
  sequence: z.int().min(0).optional(),
});
export type RsvpAnswer = z.input<typeof rsvpAnswer>;

/** Answers "attending" only where there is no answer yet. */
export const attendAll = z.object({
  answers: z
    .array(z.object({ eventId: id, headcount: z.int().min(0), meals: meals.optional() }))
    .max(limits.eventsPerWedding),
});
export type AttendAll = z.input<typeof attendAll>;

export const rsvp = z.object({
  guestId: id,
  eventId: id,
  status: z.enum(rsvpStatuses),
  headcount: z.int(),
  meals,
  updatedAt: venueTime,
  recordedByHost: z.boolean(),
});
export type Rsvp = z.infer<typeof rsvp>;

/** As hosts see it within a guest. A list holds thousands, so what is empty or false is left out. */
export const trackedRsvp = rsvp
  .omit({ guestId: true })
  .partial({ meals: true, recordedByHost: true })
  /** The phone of the host who recorded it, for as long as they are one. */
  .extend({ recordedBy: z.string().optional() });
export type TrackedRsvp = z.infer<typeof trackedRsvp>;
