import { z } from 'zod';
import { limits } from '../limits';
import { circleStatuses } from '../rules/media';
import { id, requiredText, venueTime } from './common';

export const newCircle = z.object({ name: requiredText(limits.name), requestable: z.boolean() });
export type NewCircle = z.infer<typeof newCircle>;

export const circleCodeEntry = z.object({ code: requiredText(limits.name) });

const circle = z.object({ id, weddingId: id, name: z.string(), requestable: z.boolean() });

export const guestCircle = circle.extend({
  status: z.enum(circleStatuses).nullable(),
  /** After a denial. */
  mayRequestAt: venueTime.nullable(),
});
export type GuestCircle = z.infer<typeof guestCircle>;

export const hostCircle = circle.extend({ code: z.string(), memberCount: z.int(), requestCount: z.int() });
export type HostCircle = z.infer<typeof hostCircle>;

export const circleMember = z.object({
  circleId: id,
  guestId: id,
  name: z.string(),
  status: z.enum(circleStatuses),
  updatedAt: venueTime,
});
export type CircleMember = z.infer<typeof circleMember>;

export const requestDecision = z.object({ status: z.enum(['member', 'denied']) });
