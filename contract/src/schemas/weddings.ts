import { z } from 'zod';
import { cardDesigns, hostRoles, languages } from '../choices';
import { limits } from '../limits';
import { calendarDate, dateInput, id, optionalText, phoneInput, requiredText } from './common';

const mealChoice = z.object({ id: z.string().regex(/^[\w-]{1,40}$/), name: requiredText(limits.mealName) });
export type MealChoice = z.infer<typeof mealChoice>;

export const newWedding = z.object({
  partnerA: requiredText(limits.name),
  partnerB: requiredText(limits.name),
  startDate: dateInput,
  endDate: dateInput,
  moderationOn: z.boolean(),
  /** Empty: the title follows the couple's names. */
  title: optionalText(limits.title),
  timeZone: requiredText(limits.name).optional(),
});
export type NewWedding = z.input<typeof newWedding>;

export const weddingChange = newWedding
  .extend({
    partnerAHindi: optionalText(limits.name),
    partnerBHindi: optionalText(limits.name),
    city: optionalText(limits.name),
    cityHindi: optionalText(limits.name),
    replyBy: dateInput.nullable(),
    contactName: optionalText(limits.name),
    contactPhone: phoneInput.nullable(),
    cardDesign: z.enum(cardDesigns),
    cardLanguage: z.enum(languages),
    cardLine: optionalText(limits.cardLine),
    inviteMessage: optionalText(limits.inviteMessage),
    mealChoices: z.array(mealChoice).max(limits.mealChoices),
  })
  .partial();
export type WeddingChange = z.input<typeof weddingChange>;

export const wedding = z.object({
  id,
  title: z.string(),
  /** False while the title is made from the couple's names. */
  hasOwnTitle: z.boolean(),
  partnerA: z.string(),
  partnerB: z.string(),
  partnerAHindi: z.string(),
  partnerBHindi: z.string(),
  startDate: calendarDate,
  endDate: calendarDate,
  timeZone: z.string(),
  /** Short and readable, such as IST. */
  timeZoneLabel: z.string(),
  moderationOn: z.boolean(),
  city: z.string(),
  cityHindi: z.string(),
  replyBy: calendarDate.nullable(),
  contactName: z.string(),
  contactPhone: z.string().nullable(),
  cardDesign: z.enum(cardDesigns),
  cardLanguage: z.enum(languages),
  cardLine: z.string(),
  /** Empty: the app's own wording. */
  inviteMessage: z.string(),
  mealChoices: z.array(mealChoice),
  /** False while PUBLIC_URL is a loopback address, which no guest's phone could open. */
  linksReachable: z.boolean(),
  createdBy: z.string(),
  createdAt: z.string(),
});
export type Wedding = z.infer<typeof wedding>;

export const hostedWedding = wedding.extend({ role: z.enum(hostRoles) });
export type HostedWedding = z.infer<typeof hostedWedding>;
