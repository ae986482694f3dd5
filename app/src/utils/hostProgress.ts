import type { Dashboard, EventTally, Tally } from '@wedding/contract/schemas/dashboard';
import type { MealChoice, Wedding } from '@wedding/contract/schemas/weddings';

export const invitesIn = (tally: Tally): number =>
  tally.attendingInvites + tally.maybeInvites + tally.declined + tally.noReply;

/** Attending people with no meal, or with one that the hosts have since removed. */
export const peopleWithoutMeal = ({ attending, meals }: EventTally, choices: MealChoice[]): number =>
  choices.reduce((left, { id }) => left - (meals[id] ?? 0), attending);

export type SetupStep = 'events' | 'guests' | 'card' | 'send';

/** What a new wedding has done, in the order in which it is suggested. */
export function setupProgress(wedding: Wedding, dashboard: Dashboard): { step: SetupStep; done: boolean }[] {
  const { cardDesign, cardLanguage, cardLine, inviteMessage } = wedding;
  const hasOwnCard = cardDesign !== 'sindoor' || cardLanguage !== 'en' || cardLine !== '' || inviteMessage !== '';
  const hasSent = dashboard.invites.not_sent < dashboard.guestCount;
  return [
    { step: 'events', done: dashboard.events.length > 0 },
    { step: 'guests', done: dashboard.guestCount > 0 },
    { step: 'card', done: hasOwnCard || hasSent },
    { step: 'send', done: hasSent },
  ];
}
