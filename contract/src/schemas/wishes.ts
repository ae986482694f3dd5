import { z } from 'zod';
import { limits } from '../limits';
import { id, requiredText, venueTime } from './common';

export const newWish = z.object({ text: requiredText(limits.wish) });

export const wish = z.object({
  id,
  weddingId: id,
  guestId: id,
  guestName: z.string(),
  text: z.string(),
  photoKey: z.string().nullable(),
  /** Signed for the session that reads the wish. */
  photoUrl: z.string().nullable(),
  createdAt: venueTime,
});
export type Wish = z.infer<typeof wish>;
