import { isRsvpOpen } from '@wedding/contract/rules/rsvp';
import type { Dashboard, EventTally, Tally } from '@wedding/contract/schemas/dashboard';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { MealChoice, Wedding } from '@wedding/contract/schemas/weddings';

export const invitesIn = (tally: Tally): number =>
  tally.attendingInvites + tally.maybeInvites + tally.declined + tally.noReply;

/** Attending people with no meal, or with one that the hosts have since removed. */
export const peopleWithoutMeal = ({ attending, meals }: EventTally, choices: MealChoice[]): number =>
  choices.reduce((left, { id }) => left - (meals[id] ?? 0), attending);

/** An event that still takes answers is missing some from guests whose invite is out. */
export function isWorthReminding({ invites, events: tallies, serverTime }: Dashboard, events: WeddingEvent[]): boolean {
  // Unless someone has an invite and no answer at all, unsent invites may account for every missing one.
  const excused = invites.sent + invites.opened > 0 ? 0 : invites.not_sent;
  return events.some(
    ({ id, startsAt }) =>
      isRsvpOpen(Date.parse(startsAt), Date.parse(serverTime)) &&
      tallies.some(({ eventId, noReply }) => eventId === id && noReply > excused),
  );
}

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
