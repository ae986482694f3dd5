import type { Meals, Rsvp, TrackedRsvp } from '@wedding/contract/schemas/rsvps';
import type { WeddingRow } from '../../db/tables/core';
import { toVenueTime } from '../../lib/venue-time';
import type { ListSetting } from '../guests/records';
import { mealChoicesOf, type Menu } from '../weddings/present';
import type { Answer } from './queries';

export const NO_MEALS = '{}';

/** Leaves out choices that nobody takes or that the hosts have removed. */
export function mealsOnOffer(meals: Meals, wedding: Menu): Meals {
  const choices = mealChoicesOf(wedding);
  return Object.fromEntries(
    Object.entries(meals).filter(([id, people]) => people > 0 && choices.some((choice) => choice.id === id)),
  );
}

export const readMeals = (stored: string, wedding: Menu): Meals =>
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

export function toTrackedRsvp(answer: Answer, setting: ListSetting): TrackedRsvp {
  const { eventId, status, headcount, meals, updatedAt, recordedBy } = answer;
  const rsvp: TrackedRsvp = { eventId, status, headcount, updatedAt: toVenueTime(updatedAt, setting.timeZone) };
  if (meals !== NO_MEALS) rsvp.meals = readMeals(meals, setting);
  if (recordedBy !== null) Object.assign(rsvp, { recordedByHost: true, recordedBy: setting.hostPhones[recordedBy] });
  return rsvp;
}
