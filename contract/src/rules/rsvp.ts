import type { RsvpStatus } from '../choices';
import type { Meals } from '../schemas/rsvps';

export function headcountProblem(
  status: RsvpStatus,
  headcount: number,
  partySizeMax: number,
): 'headcount_required' | 'headcount_exceeded' | null {
  if (status === 'declined') return null;
  if (headcount < 1) return 'headcount_required';
  return headcount > partySizeMax ? 'headcount_exceeded' : null;
}

export const isRsvpOpen = (startsAtMs: number, nowMs: number): boolean => nowMs < startsAtMs;

export const countMeals = (meals: Meals): number => Object.values(meals).reduce((sum, people) => sum + people, 0);

/** A split for more people than are coming is dropped, since nothing says whose meal to remove. */
export const mealsThatFit = (meals: Meals, headcount: number): Meals => (countMeals(meals) <= headcount ? meals : {});
