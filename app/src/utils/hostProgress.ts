import { isRsvpOpen } from '@wedding/contract/rules/rsvp';
import type { Dashboard, EventTally, Tally } from '@wedding/contract/schemas/dashboard';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { MealChoice, Wedding } from '@wedding/contract/schemas/weddings';

export const invitesIn = (tally: Tally): number =>
  tally.attendingInvites + tally.maybeInvites + tally.declined + tally.noReply;

/** Attending people with no meal, or with one that the hosts have since removed. */
export const peopleWithoutMeal = ({ attending, meals }: EventTally, choices: MealChoice[]): number =>
  choices.reduce((left, { id }) => left - (meals[id] ?? 0), attending);

const hasSentAny = ({ invites, guestCount }: Dashboard) => invites.not_sent < guestCount;

/** Some invites are out, and an event that still takes answers is missing some. */
export const isWorthReminding = (dashboard: Dashboard, events: WeddingEvent[]): boolean =>
  hasSentAny(dashboard) &&
  events.some(
    ({ id, startsAt }) =>
      isRsvpOpen(Date.parse(startsAt), Date.parse(dashboard.serverTime)) &&
      dashboard.events.some(({ eventId, noReply }) => eventId === id && noReply > 0),
  );

export type SetupStep = 'events' | 'guests' | 'card' | 'send';

/** What a new wedding has done, in the order in which it is suggested. */
export function setupProgress(wedding: Wedding, dashboard: Dashboard): { step: SetupStep; done: boolean }[] {
  const { cardDesign, cardLanguage, cardLine, inviteMessage } = wedding;
  const hasOwnCard = cardDesign !== 'sindoor' || cardLanguage !== 'en' || cardLine !== '' || inviteMessage !== '';
  const hasSent = hasSentAny(dashboard);
  return [
    { step: 'events', done: dashboard.events.length > 0 },
    { step: 'guests', done: dashboard.guestCount > 0 },
    { step: 'card', done: hasOwnCard || hasSent },
    { step: 'send', done: hasSent },
  ];
}
