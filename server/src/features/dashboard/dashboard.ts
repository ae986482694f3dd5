import type { RsvpStatus, Side } from '@wedding/contract/choices';
import type { Dashboard, EventTally, Tally } from '@wedding/contract/schemas/dashboard';
import type { Meals } from '@wedding/contract/schemas/rsvps';
import type { Db } from '../../db/database';
import { unpack } from '../../db/packed';
import type { EventRow, WeddingRow } from '../../db/tables/core';
import { toVenueTime } from '../../lib/venue-time';
import { plansOf } from '../guests/plans';
import { inviteStatusOf } from '../guests/present';
import { readMeals } from '../rsvps/present';
import type { WeddingSnapshot } from '../weddings/snapshot';
import { guestSummaries, waitingCounts } from './queries';

const emptyTally = (): Tally => ({
  attending: 0,
  maybe: 0,
  attendingInvites: 0,
  maybeInvites: 0,
  declined: 0,
  noReply: 0,
  checkedIn: 0,
});

type AnswerCells = [eventId: string, status: RsvpStatus, headcount: number, meals: string];

function countAnswer(tally: Tally, status: RsvpStatus, headcount: number): void {
  if (status === 'attending') {
    tally.attending += headcount;
    tally.attendingInvites += 1;
  } else if (status === 'maybe') {
    tally.maybe += headcount;
    tally.maybeInvites += 1;
  } else tally.declined += 1;
}

/** From the number of invites with each stored split. */
function mealTotals(splits: Map<string, number>, wedding: WeddingRow): Meals {
  const meals = new Map<string, number>();
  for (const [split, invites] of splits) {
    for (const [id, people] of Object.entries(readMeals(split, wedding))) {
      meals.set(id, (meals.get(id) ?? 0) + people * invites);
    }
  }
  return Object.fromEntries(meals);
}

/** An event, with its totals so far. */
function counterFor({ id, audience, mealsOn }: EventRow, wedding: WeddingRow) {
  const bySide = { bride: emptyTally(), groom: emptyTally(), both: emptyTally() };
  const all = emptyTally();
  const splits = new Map<string, number>();
  return {
    id,
    audience,
    addAnswer(side: Side, [, status, headcount, split]: AnswerCells): void {
      countAnswer(all, status, headcount);
      countAnswer(bySide[side], status, headcount);
      if (mealsOn && status === 'attending') splits.set(split, (splits.get(split) ?? 0) + 1);
    },
    addInvite(side: Side, figure: 'noReply' | 'checkedIn'): void {
      all[figure] += 1;
      bySide[side][figure] += 1;
    },
    totals: (): EventTally => ({ eventId: id, ...all, bySide, meals: mealTotals(splits, wedding) }),
  };
}

type Plans = { event: ReturnType<typeof counterFor>; answer: AnswerCells | undefined }[];

/** Counted here, since the database would first sort every answer in order to group them. */
export async function dashboardOf(db: Db, { wedding, events }: WeddingSnapshot, now: number): Promise<Dashboard> {
  const [guests, waiting] = await Promise.all([guestSummaries(db, wedding.id), waitingCounts(db, wedding.id)]);
  const counters = events.map((event) => counterFor(event, wedding));
  const invites = { not_sent: 0, sent: 0, opened: 0, replied: 0 };
  let peopleInvited = 0;

  // Many guests answer alike, above all with "Attending all". Their answers are unpacked once.
  const knownPlans = new Map<string, Plans>();

  for (const guest of guests) {
    const [side, partySizeMax, codeRenewed, lastSeenAt, invitedAt] = unpack(guest.details);
    const key = guest.exceptions + guest.answers;
    let plans = knownPlans.get(key);
    if (!plans) knownPlans.set(key, (plans = plansOf(counters, guest)));
    for (const { event, answer } of plans) {
      if (answer) event.addAnswer(side, answer);
      else event.addInvite(side, 'noReply');
    }
    for (const [eventId] of unpack(guest.checkIns))
      counters.find(({ id }) => id === eventId)?.addInvite(side, 'checkedIn');
    const hasAnswered = plans.some(({ answer }) => answer);
    invites[inviteStatusOf({ codeRenewed, lastSeenAt, invitedAt }, hasAnswered)] += 1;
    peopleInvited += partySizeMax;
  }

  return {
    guestCount: guests.length,
    peopleInvited,
    invites,
    events: counters.map(({ totals }) => totals()),
    ...waiting,
    serverTime: toVenueTime(now, wedding.timeZone),
  };
}
