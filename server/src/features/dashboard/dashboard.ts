import { sides, type Side } from '@wedding/contract/choices';
import type { Dashboard, EventTally, Tally } from '@wedding/contract/schemas/dashboard';
import type { Db } from '../../db/database';
import type { EventRow } from '../../db/tables/core';
import { toVenueTime } from '../../lib/venue-time';
import { inviteStatusOf } from '../guests/present';
import { readMeals } from '../rsvps/present';
import type { WeddingSnapshot } from '../weddings/snapshot';
import { answerTotals, checkInTotals, exceptionTotals, guestSummaries, waitingCounts } from './queries';

const emptyTally = (): Tally => ({
  attending: 0,
  maybe: 0,
  attendingInvites: 0,
  maybeInvites: 0,
  declined: 0,
  noReply: 0,
  checkedIn: 0,
});

export async function dashboardOf(db: Db, { wedding, events }: WeddingSnapshot, now: number): Promise<Dashboard> {
  const [guests, exceptions, answers, checkIns, waiting] = await Promise.all([
    guestSummaries(db, wedding.id),
    exceptionTotals(db, wedding.id),
    answerTotals(db, wedding.id),
    checkInTotals(db, wedding.id),
    waitingCounts(db, wedding.id),
  ]);

  const invites = { not_sent: 0, sent: 0, opened: 0, replied: 0 };
  const guestsBySide = { bride: 0, groom: 0, both: 0 };
  let peopleInvited = 0;
  for (const guest of guests) {
    invites[inviteStatusOf(guest, guest.answered !== null)] += 1;
    guestsBySide[guest.side] += 1;
    peopleInvited += guest.partySizeMax;
  }

  function tallyOf(event: EventRow): EventTally {
    const bySide = { bride: emptyTally(), groom: emptyTally(), both: emptyTally() };
    const tally: EventTally = { eventId: event.id, ...emptyTally(), bySide, meals: {} };
    const add = (side: Side, figure: keyof Tally, amount: number) => {
      tally[figure] += amount;
      bySide[side][figure] += amount;
    };
    const ofEvent = ({ eventId }: { eventId: string }) => eventId === event.id;

    // Everyone invited starts under "no reply", and each answer moves its invite out.
    const byDefault = Number(event.audience === 'everyone');
    for (const side of sides) add(side, 'noReply', byDefault * guestsBySide[side]);
    for (const group of exceptions.filter(ofEvent))
      add(group.side, 'noReply', (group.invited - byDefault) * group.invites);

    const meals = new Map<string, number>();
    for (const group of answers.filter(({ sortOrder }) => sortOrder === event.sortOrder)) {
      const { side, status } = group;
      add(side, 'noReply', -group.invites);
      add(side, status, status === 'declined' ? group.invites : group.people);
      if (status !== 'declined') add(side, `${status}Invites`, group.invites);
      if (status !== 'attending' || !event.mealsOn) continue;
      for (const [id, people] of Object.entries(readMeals(group.meals, wedding))) {
        meals.set(id, (meals.get(id) ?? 0) + people * group.invites);
      }
    }
    for (const group of checkIns.filter(ofEvent)) add(group.side, 'checkedIn', group.invites);
    return { ...tally, meals: Object.fromEntries(meals) };
  }

  return {
    guestCount: guests.length,
    peopleInvited,
    invites,
    events: events.map(tallyOf),
    ...waiting,
    serverTime: toVenueTime(now, wedding.timeZone),
  };
}
