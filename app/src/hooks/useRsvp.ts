import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { RsvpStatus } from '@wedding/contract/choices';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { OwnInvite } from '@wedding/contract/schemas/guests';
import { eventsQuery } from '../api/wedding';
import { tick } from '../services/haptics';
import { markSaved, tapAnswer, useLatestTap } from '../store/rsvpTaps';
import { isSameAnswer, usualParty, withStatus, type Answer } from '../utils/guestAnswers';

/** One event's answer as the guest should see it: their tap while it is in flight, else what the server holds. */
export function useRsvp(event: WeddingEvent, guest: OwnInvite) {
  const client = useQueryClient();
  const seat = { guestId: guest.id, eventId: event.id };
  const tap = useLatestTap(seat);
  // Not `event.rsvp`: when a tap settles, this renders before the parent does.
  const stored =
    useQuery({ ...eventsQuery, select: (events) => events.find(({ id }) => id === event.id)?.rsvp }).data ?? null;

  const saving = tap?.state === 'saving';
  const answer = saving ? tap.answer : stored;
  // A request whose reply was lost may have been saved all the same.
  const gotThrough = tap?.state === 'failed' && stored !== null && isSameAnswer(stored, tap.answer);
  const failed = tap?.state === 'failed' && !gotThrough ? tap : undefined;
  useEffect(() => {
    if (gotThrough) markSaved(seat, tap);
  });

  function save(next: Answer) {
    tick();
    void tapAnswer(client, seat, next);
  }

  function choose(status: RsvpStatus) {
    const { headcount, meals } = usualParty(client.getQueryData(eventsQuery.queryKey) ?? [], guest.partySizeMax);
    save(withStatus(status, answer, { headcount, meals: event.mealsOn ? meals : {} }));
  }

  return { answer, saving, failed, recordedByHost: stored?.recordedByHost ?? false, save, choose };
}
