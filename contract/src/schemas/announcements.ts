import { z } from 'zod';
import { limits } from '../limits';
import { id, requiredText, venueTime } from './common';

export const newAnnouncement = z.object({
  title: requiredText(limits.announcementTitle),
  body: requiredText(limits.announcementBody),
  urgent: z.boolean().default(false),
});
export type NewAnnouncement = z.output<typeof newAnnouncement>;

export const announcement = z.object({
  id,
  weddingId: id,
  title: z.string(),
  body: z.string(),
  urgent: z.boolean(),
  sentAt: venueTime,
  byUserId: z.string().nullable(),
});
export type Announcement = z.infer<typeof announcement>;
