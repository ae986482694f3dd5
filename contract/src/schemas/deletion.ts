import { z } from 'zod';
import { id, venueTime } from './common';

export const deletionRequest = z.object({
  id,
  requesterId: z.string(),
  status: z.enum(['open', 'done']),
  createdAt: z.string(),
});
export type DeletionRequest = z.infer<typeof deletionRequest>;

/** Tells the hosts that a guest deleted their data. The name goes after `departureNameDays`. */
export const departure = z.object({ id, name: z.string().nullable(), leftAt: venueTime });
export type Departure = z.infer<typeof departure>;
