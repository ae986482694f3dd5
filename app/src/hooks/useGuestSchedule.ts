import { useMemo } from 'react';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { GuestView } from '@wedding/contract/schemas/sessions';
import { useEvents, useGuestView } from '../api/wedding';
import { venueDayAt } from '../i18n/dates';
import { awaitsReply } from '../utils/guestSchedule';
import { useNow } from './useNow';

export interface GuestSchedule extends Pick<GuestView, 'wedding' | 'guest'> {
  events: WeddingEvent[];
  /** The events that have no answer and can still take one. */
  waiting: WeddingEvent[];
  now: number;
  /** At the venue. */
  today: string;
}

/** The guest, their wedding and their events as one query. */
export function useGuestSchedule() {
  const view = useGuestView();
  const events = useEvents();
  const now = useNow();
  const data = useMemo(
    (): GuestSchedule | undefined =>
      view.data &&
      events.data && {
        wedding: view.data.wedding,
        guest: view.data.guest,
        events: events.data,
        waiting: events.data.filter((event) => awaitsReply(event, now)),
        now,
        today: venueDayAt(now, view.data.serverTime),
      },
    [view.data, events.data, now],
  );
  return { data, error: view.error ?? events.error, refetch: () => Promise.all([view.refetch(), events.refetch()]) };
}
