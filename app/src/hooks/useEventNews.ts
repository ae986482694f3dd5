import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { redrawOnResultOnly } from '../api/queryClient';
import { asSeen, moveOf, withUnmetEvents, type SeenEvents } from '../utils/eventNews';
import { awaitsReply, phaseOf } from '../utils/guestSchedule';
import type { GuestSchedule } from './useGuestSchedule';

// Never fetched. As a saved query it is kept for each identity, and restored together with the schedule.
const queryKey = ['seenEvents'];

/** What has moved or been added since this phone last showed it. */
export function useEventNews({ events, now }: GuestSchedule) {
  const client = useQueryClient();
  const seen = useQuery<SeenEvents>({
    ...redrawOnResultOnly,
    queryKey,
    queryFn: skipToken,
    meta: { saved: true },
  }).data;

  useEffect(() => {
    client.setQueryData<SeenEvents>(queryKey, (before) => withUnmetEvents(before, events));
  }, [client, events]);

  return {
    moveOf: (event: WeddingEvent) => (phaseOf(event, now) === 'ended' ? undefined : moveOf(event, seen?.[event.id])),
    isAdded: (event: WeddingEvent) => Boolean(seen?.[event.id]?.added) && awaitsReply(event, now),
    markSeen: (event: WeddingEvent) =>
      void client.setQueryData<SeenEvents>(queryKey, (before) => ({ ...before, [event.id]: asSeen(event) })),
  };
}

export type EventNews = ReturnType<typeof useEventNews>;
