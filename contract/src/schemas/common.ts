import { z } from 'zod';

// PostgreSQL cannot store NUL, so both databases refuse it.
const text = (max: number) =>
  z
    .string()
    .trim()
    // Half an emoji, as left by a client that cuts text short, would be stored as broken UTF-8.
    .overwrite((value) => value.replace(/\p{Surrogate}/gu, '\ufffd'))
    .max(max)
    .refine((value) => !value.includes('\0'));

export const isInvisible = (value: string): boolean => !/[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u.test(value);

export const requiredText = (max: number) =>
  text(max)
    .overwrite((value) => (isInvisible(value) ? '' : value))
    .min(1);
/** May be left out of a request, or null; stored and returned as an empty string. */
export const optionalText = (max: number) => z.preprocess((value: string) => value ?? '', text(max)).optional();

export const id = z.uuid();
export const calendarDate = z.iso.date();
// Catches a slip such as the year 0027, which a Date would read as 1927.
const thisMillennium = /^2/;
export const dateInput = calendarDate.refine((date) => thisMillennium.test(date));
/** ISO 8601, with or without seconds. Without an offset, a time is venue time. */
export const timeInput = z.preprocess(
  (time: string) => (typeof time === 'string' ? time.replace(/(?<=T\d\d:\d\d)(?=[Z+-])/, ':00') : time),
  z.iso.datetime({ offset: true, local: true }).refine((time) => thisMillennium.test(time)),
);
/** ISO 8601 with the wedding's offset. */
export const venueTime = z.string();
export const phoneInput = text(40);

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

/** Forms and query strings send an empty value for "none". */
export const orEmpty = <Value extends z.ZodType>(value: Value) => z.union([value, z.literal('')]).optional();

/** For lists in order of time. */
export const pageQuery = z.object({ cursor: orEmpty(z.string().regex(/^\d{1,15}_[\w-]+$/)) });

/** `?confirm=true` goes ahead with a change that was first refused for what it would lose. */
export const confirmQuery = z.object({ confirm: z.stringbool().optional() });
