import type { Meals, Rsvp } from '@wedding/contract/schemas/rsvps';
import type { WeddingRow } from '../../db/tables/core';
import { toVenueTime } from '../../lib/venue-time';
import { mealChoicesOf } from '../weddings/present';
import type { Answer } from './queries';

export const NO_MEALS = '{}';

/** Leaves out choices that nobody takes or that the hosts have removed. */
export const mealsOnOffer = (meals: Meals, wedding: WeddingRow): Meals =>
  Object.fromEntries(
    Object.entries(meals).filter(
      ([id, people]) => people > 0 && mealChoicesOf(wedding).some((choice) => choice.id === id),
    ),
  );

export const readMeals = (stored: string, wedding: WeddingRow): Meals =>
  stored === NO_MEALS ? {} : mealsOnOffer(JSON.parse(stored) as Meals, wedding);

export const toRsvp = (guestId: string, answer: Answer, wedding: WeddingRow): Rsvp => ({
  guestId,
  eventId: answer.eventId,
  status: answer.status,
  headcount: answer.headcount,
  meals: readMeals(answer.meals, wedding),
  updatedAt: toVenueTime(answer.updatedAt, wedding.timeZone),
  recordedByHost: answer.recordedBy !== null,
});
