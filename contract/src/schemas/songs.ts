import { z } from 'zod';
import { limits } from '../limits';
import { id, optionalText, requiredText, venueTime } from './common';

export const newSongRequest = z.object({
  title: requiredText(limits.songText),
  artist: optionalText(limits.songText),
  dedication: optionalText(limits.dedication),
});
export type NewSongRequest = z.input<typeof newSongRequest>;

const status = z.enum(['open', 'played', 'rejected']);

/** A request never reopens, since its guest may have used the free place. */
export const songDecision = z.object({ status: status.exclude(['open']) });
export type SongDecision = z.input<typeof songDecision>;

export const songRequest = z.object({
  id,
  weddingId: id,
  guestId: id,
  guestName: z.string(),
  title: z.string(),
  artist: z.string(),
  dedication: z.string(),
  status,
  createdAt: venueTime,
});
export type SongRequest = z.infer<typeof songRequest>;
