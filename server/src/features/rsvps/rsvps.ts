import { countMeals, headcountProblem, isRsvpOpen, mealsThatFit } from '@wedding/contract/rules/rsvp';
import type { AttendAll, RsvpAnswer } from '@wedding/contract/schemas/rsvps';
import type { Context } from '../../context';
import { lockRow, type Tx } from '../../db/database';
import type { WeddingRow } from '../../db/tables/core';
import type { GuestCaller, HostCaller } from '../../http/gate';
import { found, Refusal } from '../../lib/refusal';
import { updateGuest } from '../guests/guests';
import { readGuest } from '../guests/queries';
import { mealsOnOffer, NO_MEALS, readMeals } from './present';
import { answersOf, deleteAnswer, findInvitation, saveAnswer, type Answer, type Invitation } from './queries';

/** The guest's place at one event as it is now. Lock the guest first. */
async function invitationTo(tx: Tx, weddingId: string, guestId: string, eventId: string): Promise<Invitation> {
  return found((await findInvitation(tx, { weddingId, guestId, eventId }))[0]);
}

/** The code may have been revoked while the request waited for its turn to write. */
async function ownInvitationTo(tx: Tx, { wedding, guest }: GuestCaller, eventId: string): Promise<Invitation> {
  const invitation = await invitationTo(tx, wedding.id, guest.id, eventId);
  if (invitation.codeStatus !== 'active' || invitation.inviteCode !== guest.inviteCode) {
    throw new Refusal('invite_revoked');
  }
  return invitation;
}

function checkedAnswer(wedding: WeddingRow, invitation: Invitation, given: RsvpAnswer) {
  const { status } = given;
  const headcount = status === 'declined' ? 0 : (given.headcount ?? 1);
  const problem = headcountProblem(status, headcount, invitation.partySizeMax);
  if (problem) throw new Refusal(problem, { field: 'headcount', limit: invitation.partySizeMax });

  const meals =
    given.meals && invitation.mealsOn && status !== 'declined'
      ? mealsOnOffer(given.meals, wedding)
      : mealsThatFit(readMeals(invitation.meals ?? NO_MEALS, wedding), headcount);
  if (countMeals(meals) > headcount) throw new Refusal('meals_exceed_headcount', { field: 'meals', limit: headcount });
  return { status, headcount, meals: JSON.stringify(meals) };
}

export const answerAsGuest = ({ db, clock, live }: Context, caller: GuestCaller, eventId: string, given: RsvpAnswer) =>
  db.write(async (tx): Promise<Answer> => {
    const { wedding, guest, sessionId } = caller;
    const guestId = guest.id;
    await lockRow(tx, 'guests', guestId);
    const invitation = await ownInvitationTo(tx, caller, eventId);
    const now = clock.now();
    if (!isRsvpOpen(invitation.startsAt, now)) throw new Refusal('rsvp_closed');

    const { sequence = null } = given;
    const isOvertaken =
      sequence !== null && invitation.tapSession === sessionId && sequence < (invitation.tapSequence ?? 0);
    if (isOvertaken) return found((await answersOf(tx, { guestId })).find((answer) => answer.eventId === eventId));

    const { status, headcount, meals } = checkedAnswer(wedding, invitation, given);
    const tapSession = sequence === null ? null : sessionId;
    const row = {
      guestId,
      eventId,
      status,
      headcount,
      meals,
      updatedAt: now,
      recordedBy: null,
      tapSession,
      tapSequence: sequence,
    };
    await saveAnswer(tx, row);
    live.answersChanged(tx, wedding.id, guestId);
    return row;
  });

const noTap = { tapSession: null, tapSequence: null };

/** Passes over events that have an answer or have started. */
export const attendUnanswered = ({ db, clock, live }: Context, caller: GuestCaller, { answers }: AttendAll) =>
  db.write(async (tx) => {
    const { wedding, guest } = caller;
    await lockRow(tx, 'guests', guest.id);
    const now = clock.now();
    for (const { eventId, ...given } of answers) {
      const invitation = await ownInvitationTo(tx, caller, eventId);
      if (invitation.status !== null || !isRsvpOpen(invitation.startsAt, now)) continue;
      const answer = checkedAnswer(wedding, invitation, { ...given, status: 'attending' });
      await saveAnswer(tx, { guestId: guest.id, eventId, ...answer, updatedAt: now, recordedBy: null, ...noTap });
    }
    live.answersChanged(tx, wedding.id, guest.id);
  });

interface GuestAtEvent {
  guestId: string;
  eventId: string;
}

/** A host may record an answer at any time. */
export const answerAsHost = (
  { db, clock, live }: Context,
  host: HostCaller,
  { guestId, eventId }: GuestAtEvent,
  given: RsvpAnswer,
) =>
  db.write(async (tx) => {
    const { wedding, userId } = host;
    await updateGuest(tx, wedding.id, guestId, { codeRenewed: 0 });
    const answer = checkedAnswer(wedding, await invitationTo(tx, wedding.id, guestId, eventId), given);
    await saveAnswer(tx, { guestId, eventId, ...answer, updatedAt: clock.now(), recordedBy: userId, ...noTap });
    live.answersChanged(tx, wedding.id, guestId);
  });

export const clearAnswer = (
  { db, live }: Context,
  { wedding, events }: HostCaller,
  { guestId, eventId }: GuestAtEvent,
) =>
  db.write(async (tx) => {
    found(events.find(({ id }) => id === eventId));
    await readGuest(tx, wedding.id, guestId);
    await deleteAnswer(tx, guestId, eventId);
    live.answersChanged(tx, wedding.id, guestId);
  });
