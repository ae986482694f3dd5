import { z } from 'zod';
import { limits } from '../limits';
import { id, optionalText, requiredText } from './common';

export const performancesPerLineup = 100;

export const newLineupItem = z.object({
  title: requiredText(limits.title),
  performers: optionalText(200),
  song: optionalText(limits.songText),
  durationMin: z.int().min(1).max(240),
});
export type NewLineupItem = z.input<typeof newLineupItem>;

export const lineupItemChange = newLineupItem.partial();
export type LineupItemChange = z.input<typeof lineupItemChange>;

/** Every performance of the lineup, first to last. */
export const lineupOrder = z.object({ ids: z.array(id).max(performancesPerLineup) });

export const lineupItem = z.object({
  id,
  eventId: id,
  title: z.string(),
  performers: z.string(),
  song: z.string(),
  durationMin: z.int(),
  position: z.int(),
});
export type LineupItem = z.infer<typeof lineupItem>;
