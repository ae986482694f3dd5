import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { List } from '@wedding/contract/schemas/common';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { AttendAll, Rsvp } from '@wedding/contract/schemas/rsvps';
import type { GuestView } from '@wedding/contract/schemas/sessions';
import type { Answer } from '../utils/guestAnswers';
import { send } from './client';
import { eventsQuery, guestViewQuery, withClock } from './wedding';

export const putAnswer = (eventId: string, answer: Answer, sequence?: number): Promise<Rsvp> =>
  send('PUT', `/events/${eventId}/rsvp`, { ...answer, sequence });

/** Puts answers that the server has confirmed into the schedule, and so onto the device. */
export async function keepAnswers(
  client: QueryClient,
  answerTo: (event: WeddingEvent) => WeddingEvent['rsvp'],
): Promise<void> {
  // A read that is under way may have begun before the write, and would bring the old answer back.
  await client.cancelQueries(eventsQuery);
  client.setQueryData(eventsQuery.queryKey, (events) => events?.map((event) => ({ ...event, rsvp: answerTo(event) })));
  void client.invalidateQueries(eventsQuery);
}

/** After a refusal: the event, the party size or the time is not what this phone thought. */
export function rereadInvitation(client: QueryClient): void {
  void client.invalidateQueries(eventsQuery);
  void client.invalidateQueries(guestViewQuery);
}

export function useAttendAll() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: AttendAll) => send<List<WeddingEvent>>('POST', '/rsvps/attend-all', body),
    onSuccess: ({ items }) => keepAnswers(client, ({ id, rsvp }) => rsvp ?? items.find((item) => item.id === id)?.rsvp),
    onError: () => rereadInvitation(client),
  });
}

export function useSaveNote() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (note: string) => send<GuestView>('PUT', '/me/note', { note }),
    onSuccess: (view) => client.setQueryData(guestViewQuery.queryKey, withClock(view)),
  });
}
