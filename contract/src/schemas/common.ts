import { z } from 'zod';

// PostgreSQL cannot store NUL, so both databases refuse it.
const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !value.includes('\0'));

export const requiredText = (max: number) => text(max).min(1);
/** May be left out of a request; stored and returned as an empty string. */
export const optionalText = (max: number) => text(max).optional();

export const id = z.uuid();
export const calendarDate = z.iso.date();
/** Without an offset, a time is venue time. */
export const timeInput = z.iso.datetime({ offset: true, local: true });
/** ISO 8601 with the wedding's offset. */
export const venueTime = z.string();
export const phoneInput = text(40);

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

/** `?confirm=true` goes ahead with a change that was first refused for what it would lose. */
export const confirmQuery = z.object({ confirm: z.stringbool().optional() });
