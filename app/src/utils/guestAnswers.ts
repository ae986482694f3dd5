import type { RsvpStatus } from '@wedding/contract/choices';
import { countMeals, mealsThatFit } from '@wedding/contract/rules/rsvp';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Rsvp } from '@wedding/contract/schemas/rsvps';

export type Answer = Pick<Rsvp, 'status' | 'headcount' | 'meals'>;
export type Party = Omit<Answer, 'status'>;

export const isComing = (answer: Answer | null | undefined): answer is Answer & { status: 'attending' | 'maybe' } =>
  Boolean(answer) && answer?.status !== 'declined';

export const resized = ({ meals }: Party, headcount: number): Party => ({
  headcount,
  meals: mealsThatFit(meals, headcount),
});

/** Who came in the guest's latest answer, and what they last chose to eat. At first, the whole party. */
export function usualParty(events: WeddingEvent[], partySizeMax: number): Party {
  const latestFirst = events
    .flatMap(({ rsvp }) => (isComing(rsvp) ? [rsvp] : []))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const headcount = Math.min(latestFirst[0]?.headcount ?? partySizeMax, partySizeMax);
  const meals = latestFirst.find((rsvp) => countMeals(rsvp.meals) > 0)?.meals ?? {};
  return { headcount, meals: mealsThatFit(meals, headcount) };
}

export function withStatus(status: RsvpStatus, current: Answer | null, usual: Party): Answer {
  if (status === 'declined') return { status, headcount: 0, meals: {} };
  const { headcount, meals } = isComing(current) ? current : usual;
  return { status, headcount, meals };
}

export const isSameAnswer = (a: Answer, b: Answer): boolean =>
  a.status === b.status &&
  a.headcount === b.headcount &&
  Object.keys({ ...a.meals, ...b.meals }).every((id) => a.meals[id] === b.meals[id]);
