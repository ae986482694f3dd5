import { z } from 'zod';
import { sides } from '../choices';
import { limits } from '../limits';
import { mediaKinds, mediaStatuses } from '../rules/media';
import { id, optionalText, orEmpty, pageQuery, venueTime } from './common';

/** The text fields of an upload. Its files are `file` and, for a video, `poster`. */
export const newMedia = z.object({
  kind: z.enum(mediaKinds),
  caption: optionalText(limits.caption),
  circleId: orEmpty(id),
});
export type NewMedia = z.infer<typeof newMedia>;

export const mediaQuery = pageQuery.extend({
  side: orEmpty(z.enum(['all', 'bride', 'groom'])),
  circleId: orEmpty(id),
  /** For a host, and without `circleId`, this takes in the items of every circle too. */
  status: orEmpty(z.enum(mediaStatuses)),
});
export type MediaQuery = z.infer<typeof mediaQuery>;

export const mediaChange = z.object({ status: z.enum(['visible', 'hidden']) });
export type MediaChange = z.infer<typeof mediaChange>;

export const media = z.object({
  id,
  weddingId: id,
  circleId: id.nullable(),
  circleName: z.string().nullable(),
  uploaderGuestId: id.nullable(),
  uploaderHostId: z.string().nullable(),
  /** Null for a host. */
  uploaderName: z.string().nullable(),
  canDelete: z.boolean(),
  side: z.enum([...sides, 'host']),
  kind: z.enum(mediaKinds),
  storageKey: z.string(),
  thumbKey: z.string(),
  caption: z.string(),
  status: z.enum(mediaStatuses),
  createdAt: venueTime,
  /** These two need no token, and work for as long as the session that was given them may see the item. */
  url: z.string(),
  thumbUrl: z.string(),
});
export type Media = z.infer<typeof media>;
